import { distinct } from '@/domain/collections';
import type { NewsCluster } from '@/domain/news/news';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';
import { agreedPlace } from '@/functions/src/news/clustering/agreedPlace';

import type { ArticleBody, FiledArticle, FiledCluster } from './filed';

const MAX_TOPICS = 3;
/** A story moves on, so its card never quotes an article this much older than its newest. */
const LEAD_LASTS_MS = 6 * HOUR_MS;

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

/** `articles` are in order of publication. The first recent one leads, or the first of a recent burst. */
export function toCard(cluster: FiledCluster, articles: readonly FiledArticle[]): Card {
  const [first] = articles;
  if (!first) throw new Error(`Cluster ${cluster.id} has no articles.`);
  const latestAt = (articles.at(-1) ?? first).publishedAt;
  const recent = articles.filter(({ publishedAt }) => latestAt - publishedAt < LEAD_LASTS_MS);
  const lead = recent.find(({ breaking }) => breaking) ?? recent[0] ?? first;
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
    latestAt,
  };
}
