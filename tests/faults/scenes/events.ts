import { bulkLoad } from '@/dev/bench/suite';
import { addLike, submitChirp } from '@/dev/harness/chirps';
import { addEvent, addEventFollow, addVote, articleToLoad, FLOOD } from '@/dev/harness/events';

import { BRISTOL, type Scene } from '../support/scene';

export default {
  async post({ clock, ctx, db }) {
    for (const id of ['surge', 'twin']) {
      await addEvent(ctx, id);
      await Promise.all(['bea', 'cyd'].map((uid) => addEventFollow(ctx, uid, id)));
    }
    await addEvent(ctx, 'vague', { title: 'Statement expected', summary: '' });
    await bulkLoad(db, [articleToLoad({ id: 'first', clusterId: 'twin', publishedAt: clock.now() })]);
    await submitChirp(ctx, { authorId: 'bea', text: 'Worth a read', newsItemId: 'first' });
    await submitChirp(ctx, { id: 'quay', authorId: 'ada', text: 'Flood in the quayside basements', townId: BRISTOL });
  },
  async respond({ clock, ctx, db }) {
    for (const id of ['bea', 'cyd']) {
      await addVote(ctx, id, 'quay', 'confirm');
      await addLike(ctx, id, 'chirp', 'quay');
    }
    await bulkLoad(db, [articleToLoad({ id: 'second', clusterId: 'surge', publishedAt: clock.now() })]);
  },
  async revise({ call, db }) {
    await db.doc('clusters/vague').update({ title: FLOOD.title, summary: FLOOD.summary });
    await db.doc('clusters/twin').update({ mergedInto: 'surge' });
    await db.doc('clusters/surge').update({ formerIds: ['twin'] });
    await call('ada', 'correctChirp', { chirpId: 'quay', text: 'Only the north quay' });
    await call('ada', 'resolveReport', { chirpId: 'quay' });
  },
  leave: ({ db }) => db.doc('newsItems/first').update({ clusterId: 'vague' }),
} satisfies Scene;
