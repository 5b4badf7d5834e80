import type { Transaction } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { correctChirpSchema, resolveReportSchema } from '@/domain/events/calls';
import type { Vote } from '@/domain/events/report';
import { Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { readChirp } from '@/functions/src/chirps/stored';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { type Audience, startFanOut } from '@/functions/src/notifications/fanOut';
import type { Notice } from '@/functions/src/notifications/notify';

const peopleBehind =
  (collection: string, field: string, personField: string) =>
  (chirpId: string): Audience => ({ collection, where: { field, op: '==', value: chirpId }, personField });

const likers = peopleBehind('likes', 'targetId', 'userId');
const repliers = peopleBehind('chirps', 'replyToId', 'authorId');
const reposters = peopleBehind('chirps', 'repostOfId', 'authorId');
const voters = peopleBehind('reportVotes', 'chirpId', 'userId');

function confirmers(chirpId: string): Audience {
  return { ...voters(chirpId), and: { field: 'vote', op: '==', value: 'confirm' satisfies Vote } };
}

/** Its fan-outs share its id, so someone who is in several of their audiences hears once. */
function noticeOf(type: 'correction' | 'resolved', chirp: Chirp): Notice {
  return {
    id: `${type}_${chirp.id}`,
    type,
    actorId: chirp.authorId,
    targetType: 'chirp',
    targetId: chirp.id,
    path: routes.chirp(chirp.id),
    subject: chirpSubject(chirp),
  };
}

async function readOwnChirp({ db }: ServerContext, tx: Transaction, uid: string, id: string): Promise<Chirp> {
  const chirp = await readChirp(db, id, tx);
  if (chirp?.status !== 'visible') throw new Refusal('not-found', 'That Chirp is no longer there.');
  if (chirp.authorId !== uid) throw new Refusal('permission-denied', 'Only its author can do that.');
  return chirp;
}

export const correctChirp: Callable<'correctChirp'> = {
  access: 'writer',
  input: correctChirpSchema,
  run: (ctx, uid, { chirpId, text }) =>
    ctx.db.runTransaction(async (tx) => {
      const chirp = await readOwnChirp(ctx, tx, uid, chirpId);
      // The outbox sends again when an answer is lost.
      if (chirp.correction?.text === text) return { correction: chirp.correction };
      if (chirp.correction) throw new Refusal('already-exists', 'This Chirp already has a correction.');

      const correction = { text, at: ctx.clock.now() };
      tx.update(ctx.db.doc(`chirps/${chirpId}`), { correction: { text, at: new Date(correction.at) }, ...touched() });
      const notice = noticeOf('correction', { ...chirp, correction });
      for (const audienceOf of [likers, repliers, reposters]) startFanOut(ctx, tx, notice, audienceOf(chirpId));
      return { correction };
    }),
};

export const resolveReport: Callable<'resolveReport'> = {
  access: 'writer',
  input: resolveReportSchema,
  run: (ctx, uid, { chirpId }) =>
    ctx.db.runTransaction(async (tx) => {
      const chirp = await readOwnChirp(ctx, tx, uid, chirpId);
      if (!chirp.isReport) throw new Refusal('failed-precondition', 'Only a community report can be resolved.');
      if (chirp.resolvedAt) return { resolvedAt: chirp.resolvedAt };

      const resolvedAt = ctx.clock.now();
      tx.update(ctx.db.doc(`chirps/${chirpId}`), { resolvedAt: new Date(resolvedAt), ...touched() });
      const notice = noticeOf('resolved', chirp);
      for (const audienceOf of [confirmers, reposters]) startFanOut(ctx, tx, notice, audienceOf(chirpId));
      return { resolvedAt };
    }),
};
