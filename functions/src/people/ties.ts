import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { distinct } from '@/domain/collections';
import { type Block, blockPath, type Follow, followPath } from '@/domain/marks';
import type { Circle } from '@/domain/people/circle';
import { MAX_BLOCKED, MAX_BLOCKED_BY_OTHERS, MAX_FOLLOWING } from '@/domain/people/limits';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import { deleteMatching, readDoc, readDocs } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';
import { syncTally } from '@/functions/src/core/tally';

import { areBlocked } from './circle';

function membership(id: string, on: boolean): FieldValue {
  return on ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id);
}

function hasRoomFor({ following }: Circle, followeeId: string): boolean {
  return following.length < MAX_FOLLOWING || following.includes(followeeId);
}

export const followWritten: Trigger<Follow> = {
  collection: 'follows',
  async run(ctx, { id, path, before, after }) {
    const follow = after ?? before;
    if (!follow) return;
    const { db } = ctx;
    const { followerId, followeeId, createdAt } = follow;
    // There is none once the account has been erased, and it must not come back.
    const circle = await readDoc<Circle>(db, `circles/${followerId}`);

    // The rules judge the cap by the circle, so a burst of follows can get past them.
    if (after && !(circle && hasRoomFor(circle, followeeId) && !(await areBlocked(db, followerId, followeeId)))) {
      await db.doc(path).delete();
    }
    await syncTally<Follow>(
      db,
      path,
      () => [
        { path: `users/${followerId}`, field: 'followingCount' },
        { path: `users/${followeeId}`, field: 'followerCount' },
      ],
      (tx, stored) => {
        if (circle) tx.update(db.doc(`circles/${followerId}`), { following: membership(followeeId, stored !== null) });
      },
    );
    // Following the same person again is a new use, or toggling would be free.
    if (after && circle) await pauseIfOverLimit(ctx, { uid: followerId, act: 'follow', itemId: `${id}@${createdAt}` });
  },
};

/** Brings two people's circles and follows into line with the blocks between them. Resolves to whether there is one. */
export async function syncBlocks(db: Firestore, a: string, b: string): Promise<boolean> {
  // Read outside the transaction, since the app's call and the trigger run together and would deadlock over them.
  const circles = await readDocs<Circle & { id: string }>(db, 'circles', [a, b]);
  return db.runTransaction(async (tx) => {
    const paths = [blockPath(a, b), blockPath(b, a)];
    const blocks = distinct(await Promise.all(paths.map((path) => readDoc<Block>(db, path, tx))));
    const blocked = blocks.length > 0;

    for (const circle of circles) {
      const otherId = circle.id === a ? b : a;
      if (blocked) tx.delete(db.doc(followPath(circle.id, otherId)));
      const cap = blocks.some(({ blockerId }) => blockerId === circle.id) ? MAX_BLOCKED : MAX_BLOCKED_BY_OTHERS;
      if (blocked && circle.blocked.length >= cap) continue;
      tx.update(db.doc(`circles/${circle.id}`), { blocked: membership(otherId, blocked) });
    }
    return blocked;
  });
}

export const blockWritten: Trigger<Block> = {
  collection: 'blocks',
  async run({ db }, { before, after }) {
    const block = after ?? before;
    if (block) await syncBlocks(db, block.blockerId, block.blockedId);
  },
};

/** The triggers on what is deleted here put everyone else's counters and circles right. */
export async function eraseTies({ db }: ServerContext, uid: string): Promise<void> {
  await db.doc(`circles/${uid}`).delete();
  await Promise.all([
    deleteMatching(db.collection('follows').where('followerId', '==', uid)),
    deleteMatching(db.collection('follows').where('followeeId', '==', uid)),
    deleteMatching(db.collection('blocks').where('blockerId', '==', uid)),
    deleteMatching(db.collection('blocks').where('blockedId', '==', uid)),
  ]);
}
