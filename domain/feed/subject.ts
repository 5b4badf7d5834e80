import type { NewsCluster } from '@/domain/news/news';
import type { Subject } from '@/domain/people/lens';

export function clusterSubject({ title, summary, publishers }: NewsCluster): Subject {
  return { text: `${title}\n${summary}`, publishers };
}
