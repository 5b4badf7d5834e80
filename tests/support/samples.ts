import type { AccountView } from '@/domain/account/account';
import type { Chirp } from '@/domain/chirps/chirp';
import type { NewsCluster } from '@/domain/news/news';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';

export const aUser = (id: string, fields: Partial<User> = {}): User => ({
  id,
  handle: id,
  displayName: id[0].toUpperCase() + id.slice(1),
  photoKey: null,
  bio: '',
  interests: ['weather', 'community', 'science'],
  badge: null,
  followerCount: 0,
  followingCount: 0,
  createdAt: Date.UTC(2026, 0, 1),
  deleted: false,
  ...fields,
});

export const anAccount = (id = 'viewer', fields: Partial<AccountView> = {}): AccountView => ({
  user: aUser(id),
  standing: { state: 'active', pausedUntil: null },
  circle: EMPTY_CIRCLE,
  ...fields,
});

export const aChirp = (id: string, fields: Partial<Chirp> = {}): Chirp => ({
  id,
  authorId: 'ada',
  text: `Chirp ${id}`,
  hashtags: [],
  mentionIds: [],
  topics: [],
  isReport: false,
  place: null,
  replyToId: null,
  repostOfId: null,
  newsRef: null,
  likeCount: 0,
  replyCount: 0,
  repostCount: 0,
  status: 'visible',
  writtenAt: Date.now(),
  createdAt: Date.now(),
  ...fields,
});

export const aCluster = (id: string, fields: Partial<NewsCluster> = {}): NewsCluster => ({
  id,
  leadItemId: id,
  title: `Story ${id}`,
  summary: '',
  url: `https://herald.example/${id}`,
  domain: 'herald.example',
  imageUrl: null,
  place: null,
  topics: [],
  publishers: ['herald.example'],
  itemCount: 1,
  firstAt: Date.now(),
  latestAt: Date.now(),
  breaking: null,
  mergedInto: null,
  formerIds: [],
  ...fields,
});
