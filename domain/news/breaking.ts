import { HOUR_MS } from '@/domain/time';

import type { BreakingBurst, NewsItem } from './news';

/** An event is breaking news when this many publishers carry it within `BREAKING_WINDOW_MS`. */
export const BREAKING_PUBLISHERS = 5;
export const BREAKING_WINDOW_MS = HOUR_MS;
/** How long after its burst an event still counts as breaking, and keeps the banner. */
export const BREAKING_LASTS_MS = 6 * HOUR_MS;

type Published = Pick<NewsItem, 'domain' | 'publishedAt'>;

export function isStillBreaking(burst: Pick<BreakingBurst, 'at'> | null, now: number): boolean {
  return burst !== null && now - burst.at < BREAKING_LASTS_MS;
}

/** A burst, and the articles in its hour: from `start` up to, but not including, `end`. */
export interface BusyHour {
  burst: BreakingBurst;
  start: number;
  end: number;
}

function brokeAt(articles: readonly Published[], start: number): number {
  const domains = new Set<string | undefined>();
  let index = start;
  while (domains.add(articles[index]?.domain).size < BREAKING_PUBLISHERS) index += 1;
  return articles[index]?.publishedAt ?? NaN;
}

/** Every hour in which enough publishers carried an event, earliest first. `articles` are in order of publication. */
export function findBusyHours(articles: readonly Published[]): BusyHour[] {
  const hours: BusyHour[] = [];
  const lastIndexByDomain = new Map<string, number>();
  let end = 0;
  let latestAt = 0;
  articles.forEach((first, start) => {
    const closesAt = first.publishedAt + BREAKING_WINDOW_MS;
    for (let next = articles[end]; next && next.publishedAt <= closesAt; next = articles[++end]) {
      lastIndexByDomain.set(next.domain, end);
      latestAt = next.publishedAt;
    }
    const sourceCount = lastIndexByDomain.size;
    if (sourceCount >= BREAKING_PUBLISHERS) {
      hours.push({
        start,
        end,
        burst: { at: brokeAt(articles, start), sourceCount, spanMs: latestAt - first.publishedAt },
      });
    }
    if (lastIndexByDomain.get(first.domain) === start) lastIndexByDomain.delete(first.domain);
  });
  return hours;
}
