import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { tagArticle } from '@/functions/src/news/tagging/tagArticle';

import type { Arrival } from './arrivals';
import { publisherOf } from './identity';

/** What only an article's own document holds. */
export type ArticleBody = Pick<NewsItem, 'summary' | 'url' | 'imageUrl'>;

/** What the desk remembers of an article: enough to cluster it, and to notice an edit. */
export interface FiledArticle
  extends Omit<NewsItem, keyof ArticleBody>, Pick<Arrival, 'sourceKey' | 'fingerprint' | 'timed'> {
  hasImage: boolean;
  /** The place is the feed's own point or is named in the headline, and is not merely where the outlet is. */
  pinpointed: boolean;
}

export type FiledCluster = Pick<NewsCluster, 'id' | 'breaking' | 'formerIds'>;

export const NO_CLUSTER = '';

/** An edit changes an article's wording and tags, and never its times or standing. */
export function toFiled(arrival: Arrival, earlier: FiledArticle | undefined, now: number): FiledArticle {
  const { id, title, sourceKey, fingerprint } = arrival;
  const { topics, place } = tagArticle(arrival, arrival.source);
  return {
    id,
    title,
    sourceKey,
    fingerprint,
    topics,
    place,
    domain: publisherOf(arrival.url),
    hasImage: arrival.imageUrl !== null,
    pinpointed: arrival.point !== null || (!!place?.city && title.includes(place.city)),
    clusterId: earlier?.clusterId ?? NO_CLUSTER,
    publishedAt: (earlier ?? arrival).publishedAt,
    timed: (earlier ?? arrival).timed,
    seenAt: earlier?.seenAt ?? now,
    breaking: earlier?.breaking ?? false,
  };
}
