import { followPath } from '@/domain/marks';
import type { User } from '@/domain/people/user';

type Stored = [path: string, fields: object];

/** A public profile with no account behind it, for bulk loads. */
export function storedUser(id: string, fields: Partial<User> = {}): Stored {
  const blank = { photoKey: null, bio: '', badge: null, followerCount: 0, followingCount: 0, deleted: false };
  return [
    `users/${id}`,
    { ...blank, handle: id, displayName: id, interests: ['weather'], ...fields, createdAt: new Date() },
  ];
}

/** `count` people and their follows of one account, for bulk loads. They share one time, as a burst of follows can. */
export function storedFollowers(followeeId: string, count: number): Stored[] {
  const createdAt = new Date();
  return Array.from({ length: count }, (_, i) => `fan${i}`).flatMap((followerId): Stored[] => [
    storedUser(followerId),
    [followPath(followerId, followeeId), { followerId, followeeId, createdAt }],
  ]);
}
