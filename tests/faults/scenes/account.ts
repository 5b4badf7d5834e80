import { addBlock, addFollow } from '@/dev/harness/members';
import { MAX_CHARS } from '@/domain/limits';
import { blockPath, followPath } from '@/domain/marks';
import { LAST_PASS_AFTER_MS } from '@/functions/src/deletion/erasure';

import type { Scene } from '../support/scene';

export default {
  async post({ ctx, db, media }) {
    await db.doc('users/ada').update({ bio: 'x'.repeat(MAX_CHARS.bio + 1), photoKey: media.add('ada', 'avatar') });
    for (const id of ['bea', 'cyd', 'dan', 'mod']) await addFollow(ctx, id, 'ada');
    await addFollow(ctx, 'ada', 'cyd');
  },
  async respond({ ctx, db, media }) {
    await db.doc('users/ada').update({ photoKey: media.add('ada', 'avatar') });
    for (const id of ['ada', 'bea']) await addBlock(ctx, id, 'dan');
  },
  async revise({ db }) {
    await db.doc(blockPath('bea', 'dan')).delete();
    await db.doc(followPath('mod', 'ada')).delete();
  },
  leave: ({ call }) => call('cyd', 'deleteAccount', {}),
  due: {
    async finishDeletions({ call, clock }) {
      await call('ada', 'deleteAccount', {});
      clock.advance(LAST_PASS_AFTER_MS);
    },
  },
} satisfies Scene;
