import type { ReactElement } from 'react';

import { ChirpRow } from '@/components/chirps/ChirpRow';
import { NewsCard } from '@/components/news/NewsCard';
import type { FeedRow } from '@/domain/feed/row';

export function FeedItem({ row }: { row: FeedRow }): ReactElement {
  if (row.kind === 'news') return <NewsCard clusterId={row.id} testID="feed-item" />;
  return <ChirpRow chirpId={row.id} repostedById={row.repostedById} testID="feed-item" />;
}
