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

/** Every hour in which enough publishers carried an event, earliest first. `articles` are in order of publication. */
export function findBursts<Article extends Published>(
  articles: readonly Article[],
): { burst: BreakingBurst; articles: Article[] }[] {
  return articles.flatMap((first, index) => {
    const hour = articles
      .slice(index)
      .filter(({ publishedAt }) => publishedAt - first.publishedAt <= BREAKING_WINDOW_MS);
    const joinedAt = new Map<string, number>();
    for (const { domain, publishedAt } of hour) if (!joinedAt.has(domain)) joinedAt.set(domain, publishedAt);

    const times = [...joinedAt.values()];
    const at = times[BREAKING_PUBLISHERS - 1];
    if (at === undefined) return [];
    return { burst: { at, sourceCount: times.length, spanMs: Math.max(...times) - first.publishedAt }, articles: hour };
  });
}
