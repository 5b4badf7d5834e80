import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { type Follow, markId } from '@/domain/marks';
import type { Story } from '@/domain/stories/story';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';

import { readLiveStories } from './stored';

export const FOLLOWERS_PER_STEP = 400;

/** `storyRounds/{authorId}`: the author's followers are being told of a change, and `after` is the last follow done. */
interface Round {
  after: string | null;
}

function writeRing(db: Firestore, tx: Transaction, viewerId: string, authorId: string, live: Story[]): void {
  const ref = db.doc(`storyRings/${markId(viewerId, authorId)}`);
  const stories = live.map(({ id, expiresAt }) => ({ id, expiresAt: new Date(expiresAt) }));
  if (stories.length > 0) tx.set(ref, { viewerId, authorId, stories });
  else tx.delete(ref);
}

/** Call it in the transaction that changes what an author has on show. */
export function refreshRings(db: Firestore, tx: Transaction, authorId: string): void {
  tx.set(db.doc(`storyRounds/${authorId}`), { after: null } satisfies Round);
}

/**
 * Tells one page of followers and moves the round on, which fires this again. So no audience is too large for a
 * function's time limit, and an event that comes twice only does the next page.
 */
export const onRoundMoved: Trigger<Round> = {
  collection: 'storyRounds',
  async run(ctx, { id: authorId, path, after }) {
    if (!after) return;
    const { db } = ctx;
    await db.runTransaction(async (tx) => {
      const round = await readDoc<Round>(db, path, tx);
      if (!round) return;
      const all = db.collection('follows').where('followeeId', '==', authorId).orderBy(FieldPath.documentId());
      const page = (round.after ? all.startAfter(round.after) : all).limit(FOLLOWERS_PER_STEP);
      const follows = await readQuery<Follow>(page, tx);
      const live = await readLiveStories(ctx, authorId, tx);

      if (!round.after) writeRing(db, tx, authorId, authorId, live);
      for (const { followerId } of follows) writeRing(db, tx, followerId, authorId, live);
      const lastOfFullPage = follows[FOLLOWERS_PER_STEP - 1];
      if (lastOfFullPage) tx.set(db.doc(path), { after: lastOfFullPage.id } satisfies Round);
      else tx.delete(db.doc(path));
    });
  },
};

export const ringOnFollow: Trigger<Follow> = {
  collection: 'follows',
  async run(ctx, { path, before, after }) {
    const follow = after ?? before;
    if (!follow) return;
    await ctx.db.runTransaction(async (tx) => {
      const live = (await readDoc(ctx.db, path, tx)) ? await readLiveStories(ctx, follow.followeeId, tx) : [];
      writeRing(ctx.db, tx, follow.followerId, follow.followeeId, live);
    });
  },
};

export const ringsOnStanding: Trigger<Standing> = {
  collection: 'accounts',
  async run({ db }, { id, before, after }) {
    if (before && before.state !== after?.state) await db.runTransaction(async (tx) => refreshRings(db, tx, id));
  },
};
