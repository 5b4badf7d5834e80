import type { NewsCluster } from '@/domain/news/news';
import type { Lens, Subject } from '@/domain/people/lens';

export function clusterSubject({ title, summary, publishers }: NewsCluster): Subject {
  return { text: `${title}\n${summary}`, publishers };
}

/** The outlet in whose name a viewer gets a story: its lead, or the first to carry it that they have not muted. */
export function tellerOf({ domain, publishers }: NewsCluster, lens: Lens): string {
  return [domain, ...publishers].find((outlet) => lens({ publishers: [outlet] })) ?? domain;
}
