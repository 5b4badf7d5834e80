import { newestFirst, type Posted } from '@/domain/order';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import type { Subject } from '@/domain/people/lens';

/** A row of an event's timeline: an article, or else the Chirp with this id. */
export interface Moment extends Posted {
  article?: NewsItem;
}

/** One of a timeline's lists, newest first, as far as it has been loaded. */
export interface Lane {
  items: readonly Moment[];
  hasMore: boolean;
}

/** The unfinished lane that reaches least far back. Below its end the timeline could have gaps. */
export function shortestLane<Each extends Lane>(lanes: readonly Each[]): { lane: Each; end: Moment } | undefined {
  return lanes
    .flatMap((lane) => lane.items.slice(-1).flatMap((end) => (lane.hasMore ? [{ lane, end }] : [])))
    .sort((a, b) => newestFirst(a.end, b.end))[0];
}

/** The lanes as one list, down to where nothing can be missing, so that a later page only ever adds to its end. */
export function interleave(lanes: readonly Lane[]): Moment[] {
  const end = shortestLane(lanes)?.end;
  return lanes
    .flatMap(({ items }) => items)
    .filter((moment) => !end || newestFirst(moment, end) <= 0)
    .sort(newestFirst);
}

export function articleSubject({ title, domain }: NewsItem): Subject {
  return { text: title, publishers: [domain] };
}

export type Milestone = 'first' | 'broke' | 'beforeTheNews';

/** The rows that mark a turn in an event. */
export function milestonesIn(moments: readonly Moment[], event: NewsCluster): Map<Moment, Milestone> {
  const { firstAt, publishers, breaking } = event;
  const early = moments.filter(({ article, createdAt }) => !article && createdAt < firstAt);
  const milestones = new Map<Moment, Milestone>(early.map((moment) => [moment, 'beforeTheNews']));

  const broke = moments.find(({ article, createdAt }) => article && createdAt === breaking?.at);
  if (broke) milestones.set(broke, 'broke');
  const first = moments.find(({ article, createdAt }) => createdAt === firstAt && article?.domain === publishers[0]);
  if (first) milestones.set(first, 'first');
  return milestones;
}
