import { MAX_IN_VALUES } from '@/domain/collections';
import { markId } from '@/domain/marks';
import type { NewsCluster } from '@/domain/news/news';

/** A Chirp can cost four reads (itself, its author and the viewer's two marks), and a page must stay within 60. */
export const COVERAGE_PAGE = { articles: 10, chirps: 9 } as const;

/** How many older Chirps one listener covers. Firestore counts each id once for each of the two statuses asked for. */
export const WITHDRAWALS_PER_LISTENER = MAX_IN_VALUES / 2;

/** `eventFollows/{userId}_{clusterId}`. It keeps the id that the event had then: a merge rewrites nobody's follow. */
export interface EventFollow {
  id: string;
  userId: string;
  clusterId: string;
  createdAt: number;
}

export const eventFollowPath = (userId: string, clusterId: string): string =>
  `eventFollows/${markId(userId, clusterId)}`;

/** Every id under which an event can have been followed or linked to. */
export function idsOfEvent({ id, formerIds }: Pick<NewsCluster, 'id' | 'formerIds'>): string[] {
  return [id, ...formerIds];
}
