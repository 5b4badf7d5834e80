import { type ReactElement, useMemo } from 'react';

import { ChirpRow } from '@/components/chirps/ChirpRow';
import { NewsCard } from '@/components/news/NewsCard';
import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet, type SheetAction } from '@/components/ui/sheets';
import type { FeedRow } from '@/domain/feed/row';

const WhySheet = lazyScreen(async () => (await import('./WhySheet')).WhySheet);

function whyAction(row: FeedRow): SheetAction {
  const title = 'Why am I seeing this?';
  return {
    icon: 'help-circle-outline',
    title,
    onPress: () => openSheet({ title, render: (close) => <WhySheet row={row} onDone={close} /> }),
  };
}

export function FeedItem({ row }: { row: FeedRow }): ReactElement {
  const menuExtras = useMemo(() => (row.factors || row.onTop ? [whyAction(row)] : undefined), [row]);
  if (row.kind === 'news') return <NewsCard clusterId={row.id} menuExtras={menuExtras} testID="feed-item" />;
  return <ChirpRow chirpId={row.id} repostedById={row.repostedById} menuExtras={menuExtras} testID="feed-item" />;
}
