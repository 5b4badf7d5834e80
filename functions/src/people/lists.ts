import { FieldPath, type Query, Timestamp } from 'firebase-admin/firestore';

import { type Block, blockPath, type Follow } from '@/domain/marks';
import { PAGE_SIZE } from '@/domain/limits';
import { listBlockedSchema, listFollowsSchema, type TieCursor } from '@/domain/people/calls';
import { Refusal } from '@/domain/refusal';
import { fromStored } from '@/domain/stored';
import type { Callable } from '@/functions/src/core/feature';

import { bundlePeople, listable, readPeople } from './readPeople';

const SIDES = {
  followers: { owner: 'followeeId', listed: 'followerId' },
  following: { owner: 'followerId', listed: 'followeeId' },
} as const;

async function newestTies<Tie>(
  query: Query,
  after: TieCursor | null,
): Promise<{ ties: Tie[]; cursor: TieCursor | null }> {
  const ordered = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc').limit(PAGE_SIZE);
  const { docs } = await (
    after ? ordered.startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id) : ordered
  ).get();
  const ties = docs.map((doc) => fromStored<Tie>(doc));
  const last = docs[PAGE_SIZE - 1];
  if (!last) return { ties, cursor: null };
  const { seconds, nanoseconds } = last.get('createdAt') as Timestamp;
  return { ties, cursor: { seconds, nanoseconds, id: last.id } };
}

export const listFollows: Callable<'listFollows'> = {
  access: 'member',
  input: listFollowsSchema,
  async run({ db }, uid, { userId, side, cursor: after }) {
    const { owner, listed } = SIDES[side];
    const { ties, cursor } = await newestTies<Follow>(db.collection('follows').where(owner, '==', userId), after);
    const ids = ties.map((follow) => follow[listed]);
    const seen = await readPeople(db, uid, ids);
    if (seen.circle.blocked.includes(userId)) throw new Refusal('permission-denied', 'This account isn’t available.');
    return { ...bundlePeople(listable(seen)), cursor };
  },
};

export const listBlocked: Callable<'listBlocked'> = {
  access: 'member',
  input: listBlockedSchema,
  async run({ db }, uid, { cursor: after }) {
    const { ties, cursor } = await newestTies<Block>(db.collection('blocks').where('blockerId', '==', uid), after);
    const ids = ties.map(({ blockedId }) => blockedId);
    const { users } = await readPeople(db, uid, ids);
    return { ids, cursor, bundle: { users, marks: Object.fromEntries(ids.map((id) => [blockPath(uid, id), true])) } };
  },
};
