function withQuery(path: string, query: Record<string, string | undefined>): string {
  const pairs = Object.entries(query).flatMap(([key, value]) => (value ? [`${key}=${encodeURIComponent(value)}`] : []));
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}

/** The path of every screen. The server uses them too, for what a push opens. */
export const routes = {
  feed: '/',
  reels: '/reels',
  chats: '/chats',
  notifications: '/notifications',
  ownProfile: '/profile',
  signIn: '/sign-in',
  onboarding: '/onboarding',
  local: '/local',
  search: (q?: string): string => withQuery('/search', { q }),
  compose: (
    about: { replyTo?: string; news?: string; report?: '1'; unsent?: string; tag?: string; topic?: string } = {},
  ): string => withQuery('/compose', about),
  chirp: (id: string): string => `/chirp/${id}`,
  hashtag: (tag: string): string => `/tag/${encodeURIComponent(tag)}`,
  topic: (topic: string): string => `/topic/${topic}`,
  news: (clusterId: string): string => `/news/${clusterId}`,
  profile: (handle: string): string => `/u/${handle}`,
  followers: (handle: string): string => `/u/${handle}/followers`,
  following: (handle: string): string => `/u/${handle}/following`,
  newChat: '/chat/new',
  chat: (id: string): string => `/chat/${id}`,
  chatInfo: (id: string): string => `/chat/${id}/info`,
  newStory: '/story/new',
  stories: (authorId: string): string => `/story/${authorId}`,
  newReel: (retry?: string): string => withQuery('/reel/new', { retry }),
  reel: (id: string): string => `/reel/${id}`,
  settings: '/settings',
  editProfile: '/settings/profile',
  notificationSettings: '/settings/notifications',
  followedEvents: '/settings/events',
  blocked: '/settings/blocked',
  mutes: '/settings/mutes',
  deleteAccount: '/settings/delete-account',
  terms: '/legal/terms',
  privacy: '/legal/privacy',
  guidelines: '/legal/guidelines',
} as const;

/** Whether a path from a link or a push stays inside the app: `//host` and `/\host` would lead out of it. */
export function isAppPath(path: unknown): path is string {
  return typeof path === 'string' && /^\/(?![/\\])/.test(path);
}
