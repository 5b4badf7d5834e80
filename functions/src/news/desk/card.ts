import { distinct } from '@/domain/collections';
import type { NewsCluster, NewsPlace } from '@/domain/news/news';
import { distanceKm } from '@/domain/places/geo';
import type { Topic } from '@/domain/topics';
import { SAME_PLACE_KM } from '@/functions/src/news/clustering/similarity';

import type { ArticleBody, FiledArticle, FiledCluster } from './filed';

const MAX_TOPICS = 3;
/** The first reports settle where an event is. */
const PLACE_VOTERS = 25;

/** A cluster's document, but for what must be copied from the documents of its lead and of its picture's article. */
export interface Card extends Omit<NewsCluster, keyof ArticleBody> {
  pictureItemId: string | null;
}

/** The commonest topic, and any that has at least half of its votes. */
function agreedTopics(articles: readonly FiledArticle[]): Topic[] {
  const votes = new Map<Topic, number>();
  for (const topic of articles.flatMap(({ topics }) => topics)) votes.set(topic, (votes.get(topic) ?? 0) + 1);
  const most = Math.max(...votes.values());
  return [...votes]
    .filter(([, count]) => count >= most / 2)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_TOPICS)
    .map(([topic]) => topic);
}

/** The place that most articles agree on. Local papers far apart that all run one national story agree on none. */
function agreedPlace(articles: readonly FiledArticle[]): NewsPlace | null {
  const pinpointed = articles.filter((article) => article.pinpointed);
  const places = (pinpointed.length > 0 ? pinpointed : articles)
    .flatMap(({ place }) => place ?? [])
    .slice(0, PLACE_VOTERS);
  const support = (place: NewsPlace): number =>
    places.filter((other) => distanceKm(place, other) <= SAME_PLACE_KM).length;
  return places.find((place) => support(place) > places.length / 2) ?? null;
}

/** `articles` are in order of publication. The first leads, or the first of the burst once the event is breaking. */
export function toCard(cluster: FiledCluster, articles: readonly FiledArticle[]): Card {
  const [first] = articles;
  if (!first) throw new Error(`Cluster ${cluster.id} has no articles.`);
  const lead = articles.find(({ breaking }) => breaking) ?? first;
  return {
    ...cluster,
    mergedInto: null,
    leadItemId: lead.id,
    pictureItemId: [lead, ...articles].find(({ hasImage }) => hasImage)?.id ?? null,
    title: lead.title,
    domain: lead.domain,
    place: agreedPlace(articles),
    topics: agreedTopics(articles),
    publishers: distinct(articles.map(({ domain }) => domain)),
    itemCount: articles.length,
    firstAt: first.publishedAt,
    latestAt: (articles.at(-1) ?? first).publishedAt,
  };
}
