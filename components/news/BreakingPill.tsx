import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';
import { isStillBreaking } from '@/domain/news/breaking';
import type { NewsCluster } from '@/domain/news/news';
import { useNow } from '@/lib/store/useNow';

export function BreakingPill({ cluster }: { cluster: NewsCluster }): ReactElement | null {
  const breaking = useNow((now) => isStillBreaking(cluster.breaking, now));
  return breaking ? <Pill solid color="bad" title="Breaking" /> : null;
}
