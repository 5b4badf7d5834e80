import { type Block, blockPath, type Follow } from '@/domain/marks';
import { PAGE_SIZE } from '@/domain/limits';
import { listBlockedSchema, listFollowsSchema } from '@/domain/people/calls';
import { Refusal } from '@/domain/refusal';
import type { Callable } from '@/functions/src/core/feature';
import { readNewestFirst } from '@/functions/src/core/newestFirst';

import { bundlePeople, listable, readPeople } from './readPeople';

const SIDES = {
  followers: { owner: 'followeeId', listed: 'followerId' },
  following: { owner: 'followerId', listed: 'followeeId' },
} as const;

export const listFollows: Callable<'listFollows'> = {
  access: 'member',
  input: listFollowsSchema,
  async run({ db }, uid, { userId, side, cursor: after }) {
    const { owner, listed } = SIDES[side];
    const follows = db.collection('follows').where(owner, '==', userId);
    const { docs, cursor } = await readNewestFirst<Follow>(follows, after, PAGE_SIZE);
    const ids = docs.map((follow) => follow[listed]);
    const seen = await readPeople(db, uid, ids);
    if (seen.circle.blocked.includes(userId)) throw new Refusal('permission-denied', 'This account isn’t available.');
    return { ...bundlePeople(listable(seen)), cursor };
  },
};

export const listBlocked: Callable<'listBlocked'> = {
  access: 'member',
  input: listBlockedSchema,
  async run({ db }, uid, { cursor: after }) {
    const blocks = db.collection('blocks').where('blockerId', '==', uid);
    const { docs, cursor } = await readNewestFirst<Block>(blocks, after, PAGE_SIZE);
    const ids = docs.map(({ blockedId }) => blockedId);
    const { users } = await readPeople(db, uid, ids);
    return { ids, cursor, bundle: { users, marks: Object.fromEntries(ids.map((id) => [blockPath(uid, id), true])) } };
  },
};
