import { BREAKING_WINDOW_MS, findBusyHours, isStillBreaking } from '@/domain/news/breaking';
import { Clusterer } from '@/functions/src/news/clustering/clusterer';

import { type Arrival, NEWS_WINDOW_MS } from './arrivals';
import { type Card, toCard } from './card';
import { type FiledArticle, type FiledCluster, NO_CLUSTER, toFiled } from './filed';
import { digest } from './identity';
import { inheritedClusters } from './succession';

/** Articles are filed, and committed, this many at a time. */
export const BATCH_SIZE = 150;
/** Past this, the quietest events close early, which bounds memory and the size of a commit. */
const MAX_OPEN_ARTICLES = 40_000;

export interface DeskState {
  articles: FiledArticle[];
  clusters: FiledCluster[];
  /** Articles of closed events that a feed still lists, with when that was found out. */
  archived: [id: string, at: number][];
}

/** What must be written for the stored news to match the desk. */
export interface DeskChanges {
  articles: Set<FiledArticle>;
  cards: Card[];
  redirects: { id: string; mergedInto: string }[];
}

type Event = readonly FiledArticle[];

/** The open events and their articles. It does no I/O, and one restored from `state()` carries on exactly alike. */
export class NewsDesk {
  private readonly articles: Map<string, FiledArticle>;
  private readonly clusters: Map<string, FiledCluster>;
  private readonly archived: Map<string, number>;
  private readonly clusterer: Clusterer<FiledArticle>;

  constructor({ articles, clusters, archived }: DeskState = { articles: [], clusters: [], archived: [] }) {
    this.articles = new Map(articles.map((article) => [article.id, article]));
    this.clusters = new Map(clusters.map((cluster) => [cluster.id, cluster]));
    this.archived = new Map(archived);
    this.clusterer = new Clusterer(articles, ({ clusterId }) => clusterId);
  }

  state(): DeskState {
    return {
      articles: [...this.articles.values()],
      clusters: [...this.clusters.values()],
      archived: [...this.archived],
    };
  }

  /** The first arrivals that are new or edited. Two feeds often word one article differently, so only its first may edit it. */
  nextBatch(arrivals: readonly Arrival[]): Arrival[] {
    const isNews = ({ id, sourceKey, fingerprint }: Arrival): boolean => {
      const known = this.articles.get(id);
      return known ? known.sourceKey === sourceKey && known.fingerprint !== fingerprint : !this.archived.has(id);
    };
    return arrivals.filter(isNews).slice(0, BATCH_SIZE);
  }

  isOpen(articleId: string): boolean {
    return this.articles.has(articleId);
  }

  noteArchived(articleId: string, now: number): void {
    this.archived.set(articleId, now);
  }

  file(batch: readonly Arrival[], now: number): DeskChanges {
    this.closeQuietEvents(batch, now);
    const filed = batch.map((arrival) => this.take(arrival, now));
    const changes: DeskChanges = { articles: new Set(filed), cards: [], redirects: [] };
    for (const [event, inherited] of inheritedClusters(this.clusterer.regroup(filed), this.clusters)) {
      const cluster = this.unite(event, inherited, changes, now);
      this.markBreaking(event, cluster, changes, now);
      changes.cards.push(toCard(cluster, event));
    }
    return changes;
  }

  private take(arrival: Arrival, now: number): FiledArticle {
    const earlier = this.articles.get(arrival.id);
    const article = toFiled(arrival, earlier, now);
    // Deleting first keeps the articles in the order in which the clusterer indexed them.
    this.articles.delete(article.id);
    this.articles.set(article.id, article);
    if (earlier) this.clusterer.replace(earlier, article);
    else this.clusterer.add(article);
    return article;
  }

  /** Gives an event one cluster, and points its articles and any other clusters that it took over at that one. */
  private unite(event: Event, [kept, ...merged]: FiledCluster[], changes: DeskChanges, now: number): FiledCluster {
    // An article that leaves a cluster may have founded one before, so its own id is not enough then.
    const founding = event.map(({ id, clusterId }) => (clusterId === NO_CLUSTER ? id : [id, clusterId, now]));
    const cluster = kept ?? { id: digest(founding[0]), breaking: null, formerIds: [] };
    this.clusters.set(cluster.id, cluster);

    for (const id of merged.flatMap((other) => [other.id, ...other.formerIds])) {
      this.clusters.delete(id);
      cluster.formerIds = [...cluster.formerIds, id];
      changes.redirects.push({ id, mergedInto: cluster.id });
    }
    for (const article of event.filter(({ clusterId }) => clusterId !== cluster.id)) {
      article.clusterId = cluster.id;
      changes.articles.add(article);
    }
    return cluster;
  }

  private markBreaking(event: Event, cluster: FiledCluster, changes: DeskChanges, now: number): void {
    const articles = event.filter(({ timed }) => timed);
    let marked = 0;
    for (const { burst, start, end } of findBusyHours(articles)) {
      if (!isStillBreaking(burst, now)) continue;
      // An event breaks once. Publishers that join in that hour raise its count and leave its time alone.
      const first = (cluster.breaking ??= burst);
      if (Math.abs(burst.at - first.at) <= BREAKING_WINDOW_MS && burst.sourceCount > first.sourceCount) {
        cluster.breaking = { ...burst, at: first.at };
      }
      for (const article of articles.slice(Math.max(start, marked), end).filter(({ breaking }) => !breaking)) {
        article.breaking = true;
        changes.articles.add(article);
      }
      marked = end;
    }
  }

  private closeQuietEvents(batch: readonly Arrival[], now: number): void {
    const beingEdited = new Set(batch.map(({ id }) => id));
    const horizon = now - NEWS_WINDOW_MS;
    const latestOf = (event: Event): number => event.at(-1)?.publishedAt ?? 0;
    const mustClose = (event: Event): boolean => latestOf(event) <= horizon || this.articles.size > MAX_OPEN_ARTICLES;
    for (const event of this.clusterer
      .events()
      .filter(mustClose)
      .sort((a, b) => latestOf(a) - latestOf(b))) {
      if (!mustClose(event)) break;
      if (event.some(({ id }) => beingEdited.has(id))) continue;
      for (const article of event) {
        this.clusterer.remove(article);
        this.articles.delete(article.id);
        this.clusters.delete(article.clusterId);
      }
    }
    for (const [id, at] of this.archived) if (at <= horizon) this.archived.delete(id);
  }
}
