import { distinct } from '@/domain/collections';
import type { NewsCluster } from '@/domain/news/news';
import type { Topic } from '@/domain/topics';
import { agreedPlace } from '@/functions/src/news/clustering/agreedPlace';

import type { ArticleBody, FiledArticle, FiledCluster } from './filed';

const MAX_TOPICS = 3;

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
