export const UPDATE_NOUNS = { allClear: 'all-clear', report: 'community report', article: 'article' } as const;

export type UpdateKind = keyof typeof UPDATE_NOUNS;

/** One new thing in a followed event. */
export interface EventUpdate {
  kind: UpdateKind;
  /** The article's or the report's. */
  id: string;
}

/** What an event's one notification has gathered. */
export interface Digest {
  /** Since the person last read it. */
  counts: Partial<Record<UpdateKind, number>>;
  /** The latest updates, read or not, so that one that is delivered twice counts once. */
  heard: string[];
}

const UPDATES_REMEMBERED = 200;

const keyOf = ({ kind, id }: EventUpdate): string => `${kind}:${id}`;

export function hasHeard(digest: Digest | undefined, update: EventUpdate): boolean {
  return digest?.heard.includes(keyOf(update)) ?? false;
}

export function withUpdate(entry: { digest?: Digest; read: boolean } | undefined, update: EventUpdate): Digest {
  const unread = (entry && !entry.read && entry.digest?.counts) || {};
  return {
    counts: { ...unread, [update.kind]: (unread[update.kind] ?? 0) + 1 },
    heard: [...(entry?.digest?.heard ?? []), keyOf(update)].slice(-UPDATES_REMEMBERED),
  };
}
