import type { Topic } from '@/domain/topics';

export const BADGES = ['journalist', 'organization', 'business', 'official'] as const;

export type Badge = (typeof BADGES)[number];

/** `users/{uid}`: the public profile. */
export interface User {
  id: string;
  handle: string;
  displayName: string;
  /** A MediaStore key; the store turns it into a URL. */
  photoKey: string | null;
  bio: string;
  interests: Topic[];
  badge: Badge | null;
  followerCount: number;
  followingCount: number;
  createdAt: number;
  deleted: boolean;
}

export const DELETED_USER_NAME = 'Deleted user';

export const BADGE_LABELS: Record<Badge, string> = {
  journalist: 'Journalist',
  organization: 'Organization',
  business: 'Business',
  official: 'Official account',
};

export function nameOf(user: Pick<User, 'displayName' | 'deleted'>): string {
  return user.deleted ? DELETED_USER_NAME : user.displayName;
}
