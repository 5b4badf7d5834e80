import type { Firestore } from 'firebase-admin/firestore';

import { distinct } from '@/domain/collections';
import { followPath } from '@/domain/marks';
import type { People } from '@/domain/people/calls';
import { type Circle, EMPTY_CIRCLE } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';
import { fromStored } from '@/domain/stored';

export interface Seen {
  viewerId: string;
  circle: Circle;
  users: User[];
}

/** Reads people with the viewer's circle in one request, so that the circle tells which counts include the viewer. */
export async function readPeople(db: Firestore, viewerId: string, ids: Iterable<string | null>): Promise<Seen> {
  const refs = distinct(ids).map((id) => db.doc(`users/${id}`));
  const [circle, ...users] = await db.getAll(db.doc(`circles/${viewerId}`), ...refs);
  return {
    viewerId,
    circle: { ...EMPTY_CIRCLE, ...(circle && fromStored<Partial<Circle>>(circle)) },
    users: users.filter(({ exists }) => exists).map((user) => fromStored<User>(user)),
  };
}

export function bundlePeople({ viewerId, circle, users }: Seen): People {
  const ids = users.map(({ id }) => id);
  const marks = Object.fromEntries(ids.map((id) => [followPath(viewerId, id), circle.following.includes(id)]));
  return { ids, bundle: { users, marks } };
}

/** Leaves out deleted accounts, and anyone across a block. */
export function listable(seen: Seen): Seen {
  return { ...seen, users: seen.users.filter(({ id, deleted }) => !deleted && !seen.circle.blocked.includes(id)) };
}
