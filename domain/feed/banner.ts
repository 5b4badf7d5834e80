import type { NewsCluster } from '@/domain/news/news';
import type { Lens } from '@/domain/people/lens';

import { clusterSubject } from './subject';

const brokeAt = ({ breaking }: NewsCluster): number => breaking?.at ?? 0;

/** The story that broke last, of those that the viewer may see. It has the banner for as long as `isStillBreaking`. */
export function newestBreaking(clusters: readonly NewsCluster[], lens: Lens): NewsCluster | undefined {
  return clusters
    .filter((cluster) => cluster.breaking && lens(clusterSubject(cluster)))
    .sort((a, b) => brokeAt(b) - brokeAt(a))[0];
}
