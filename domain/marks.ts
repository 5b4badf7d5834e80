/**
 * A mark is a document whose presence is its meaning: a like, repost, follow, block or save. Its id is derived from its
 * owner and target, so making it twice is harmless.
 */
export function markId(ownerId: string, targetId: string): string {
  return `${ownerId}_${targetId}`;
}

export const likePath = (userId: string, targetId: string): string => `likes/${markId(userId, targetId)}`;
export const repostPath = (userId: string, chirpId: string): string => `chirps/${markId(userId, chirpId)}`;
export const followPath = (followerId: string, followeeId: string): string =>
  `follows/${markId(followerId, followeeId)}`;
export const blockPath = (blockerId: string, blockedId: string): string => `blocks/${markId(blockerId, blockedId)}`;
export const savePath = (userId: string, reelId: string): string => `saves/${markId(userId, reelId)}`;

/** What can be liked, and its collection. Each has `authorId`, `status` and `likeCount`. */
export const LIKE_TARGETS = { chirp: 'chirps', reel: 'reels', comment: 'reelComments' } as const;

export type LikeTargetType = keyof typeof LIKE_TARGETS;

export interface Like {
  id: string;
  userId: string;
  targetType: LikeTargetType;
  targetId: string;
  createdAt: number;
}

export interface Follow {
  id: string;
  followerId: string;
  followeeId: string;
  createdAt: number;
}

export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

export interface Save {
  id: string;
  userId: string;
  reelId: string;
  createdAt: number;
}
