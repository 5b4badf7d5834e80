import { mutePath } from '@/domain/mutes/mute';

import type { Scene } from '../support/scene';

export default {
  async post({ db }) {
    for (const value of ['cricket', 'opera'])
      await db.doc(mutePath('ada', value)).set({ userId: 'ada', kind: 'word', value, until: null });
  },
  async revise({ db }) {
    await db.doc(mutePath('ada', 'opera')).delete();
    await db.doc(mutePath('mod', 'cyd')).set({ userId: 'mod', kind: 'person', value: 'cyd', until: null });
  },
} satisfies Scene;
