import type { RankFactors } from './ranking';

export type FeedSection = 'forYou' | 'following';

/** The lists that the device keeps, to show offline and at start, and how many rows of each. */
export const SAVED_LISTS = ['forYou', 'following', 'local'] as const;
export const SAVED_ROWS = 100;

export type SavedList = (typeof SAVED_LISTS)[number];

/** One place in a feed. The item itself travels in a `Bundle`. */
export interface FeedRow {
  kind: 'chirp' | 'news';
  /** A Chirp's id, never a repost's; or a cluster's. */
  id: string;
  /** The person whose repost brings the Chirp here. */
  repostedById?: string;
  /** In For you: what it was ranked by. */
  factors?: RankFactors;
  /** In For you: why it stands above its score's place. The viewer just posted it, or asked for what is new. */
  onTop?: 'own' | 'new';
}

/** Two rows with one key are the same item, which a feed shows once. */
export function rowKey({ kind, id }: Pick<FeedRow, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

export function withoutRepeats(rows: readonly FeedRow[]): FeedRow[] {
  const seen = new Set<string>();
  return rows.filter((row) => !seen.has(rowKey(row)) && seen.add(rowKey(row)));
}
