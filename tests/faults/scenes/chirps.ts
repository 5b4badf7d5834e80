import { addLike, submitChirp } from '@/dev/harness/chirps';
import { addReport } from '@/dev/harness/moderation';
import { likePath, repostPath } from '@/domain/marks';
import { REPORTS_KEPT_DAYS } from '@/domain/moderation/report';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { BRISTOL, later, type Scene } from '../support/scene';

let caseId: string;

export default {
  async post({ ctx }) {
    await submitChirp(ctx, {
      id: 'flood',
      authorId: 'ada',
      text: 'Ford shut @bea #flood',
      topics: ['weather'],
      townId: BRISTOL,
    });
    await submitChirp(ctx, { id: 'typo', authorId: 'ada', text: 'Frod shut #folod' });
    await submitChirp(ctx, { id: 'blank', authorId: 'bea', text: ' ' });
    await submitChirp(ctx, { id: 'rude', authorId: 'dan', text: 'Who cares' });
  },
  async respond({ ctx, db, clock }) {
    for (const id of ['bea', 'cyd']) {
      await addLike(ctx, id, 'chirp', 'flood');
      await submitChirp(ctx, { authorId: id, text: 'How deep, @ada?', replyToId: 'flood' });
      await db
        .doc(repostPath(id, 'flood'))
        .set({ authorId: id, repostOfId: 'flood', createdAt: new Date(clock.now()) });
    }
    caseId = await addReport(ctx, 'cyd', { targetType: 'chirp', targetId: 'rude' });
    await addReport(ctx, 'bea', { targetType: 'chirp', targetId: 'typo' });
  },
  async revise({ call, db }) {
    await db.doc(likePath('bea', 'flood')).delete();
    await db.doc(repostPath('bea', 'flood')).delete();
    await call('ada', 'deleteChirp', { chirpId: 'typo' });
    await call('mod', 'decideCase', { caseId, decision: 'hide', reason: 'abuse', note: '' });
    await call('mod', 'setSuspended', { userId: 'dan', suspended: true, note: '' });
  },
  due: {
    sweepChirps: later(60 * DAY_MS),
    packFeedPool: later(HOUR_MS),
    updateTrends: later(HOUR_MS),
    expireCases: later((REPORTS_KEPT_DAYS + 1) * DAY_MS),
  },
} satisfies Scene;
