export const MEDIA_KINDS = ['avatar', 'reel', 'thumb', 'story', 'chat'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Kinds whose URLs expire, and come only from a function that has checked who is asking. */
export const PRIVATE_MEDIA_KINDS: readonly MediaKind[] = ['story', 'chat'];

/** A key is `uid/kind/random`, so nobody can attach another person's file, or cause its deletion. */
export function isOwnMediaKey(key: string, uid: string, kind: MediaKind): boolean {
  const prefix = `${uid}/${kind}/`;
  return key.startsWith(prefix) && /^[A-Za-z0-9]{1,64}$/.test(key.slice(prefix.length));
}
