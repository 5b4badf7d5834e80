import type { FiledArticle, FiledCluster } from './filed';

interface Claim {
  cluster: FiledCluster;
  event: readonly FiledArticle[];
  /** The cluster's articles that are now in `event`. */
  articles: FiledArticle[];
}

function strongestFirst(a: Claim, b: Claim): number {
  const breaks = ({ articles }: Claim): number => Number(articles.some(({ breaking }) => breaking));
  const since = ({ articles }: Claim): number => Math.min(...articles.map(({ seenAt }) => seenAt));
  return (
    breaks(b) - breaks(a) ||
    b.articles.length - a.articles.length ||
    since(a) - since(b) ||
    a.cluster.id.localeCompare(b.cluster.id)
  );
}

/**
 * After articles were regrouped into `events`, hands each stored cluster to the event that holds its burst, or else
 * most of its articles. An event that gets several keeps the id of the first: one that was announced, or the largest.
 */
export function inheritedClusters(
  events: readonly (readonly FiledArticle[])[],
  stored: ReadonlyMap<string, FiledCluster>,
): Map<readonly FiledArticle[], FiledCluster[]> {
  const claims = events.flatMap((event) =>
    [...new Set(event.map(({ clusterId }) => clusterId))].flatMap((id): Claim[] => {
      const cluster = stored.get(id);
      return cluster ? [{ cluster, event, articles: event.filter(({ clusterId }) => clusterId === id) }] : [];
    }),
  );
  const inherited = new Map(events.map((event) => [event, [] as FiledCluster[]]));
  const taken = new Set<FiledCluster>();
  for (const { cluster, event } of claims.sort(strongestFirst)) {
    if (!taken.has(cluster)) inherited.get(event)?.push(cluster);
    taken.add(cluster);
  }
  return inherited;
}
