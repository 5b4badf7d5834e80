export const MEDIA_KINDS = ['avatar', 'reel', 'thumb', 'story', 'chat'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Kinds whose URLs expire, and come only from a function that has checked who is asking. */
export const PRIVATE_MEDIA_KINDS: readonly MediaKind[] = ['story', 'chat'];

/** A key is `uid/kind/random`. Anything else gives null. */
export function parseMediaKey(key: string): { ownerId: string; kind: MediaKind } | null {
  const [, ownerId, named] = /^([\w-]+)\/([a-z]+)\/[A-Za-z0-9]{1,64}$/.exec(key) ?? [];
  const kind = MEDIA_KINDS.find((each) => each === named);
  return ownerId && kind ? { ownerId, kind } : null;
}

/** Checked wherever a key comes in, so nobody can attach another person's file, or cause its deletion. */
export function isOwnMediaKey(key: string, uid: string, kind: MediaKind): boolean {
  const parsed = parseMediaKey(key);
  return parsed?.ownerId === uid && parsed.kind === kind;
}

export function isPublicMediaKey(key: string): boolean {
  const parsed = parseMediaKey(key);
  return parsed !== null && !PRIVATE_MEDIA_KINDS.includes(parsed.kind);
}
