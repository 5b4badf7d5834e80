import type { ReactElement } from 'react';

import { RefreshButton } from '@/components/shell/RefreshButton';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Txt } from '@/components/ui/Txt';
import { WrenMark } from '@/components/ui/WrenMark';
import { routes } from '@/domain/routes';
import type { FeedPages } from '@/lib/feed/useFeedPages';

// Made once, since the header is drawn again with every page.
const NAME = (
  <>
    <WrenMark size={34} />
    <Txt
      variant="title"
      role="heading"
      aria-level={1}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      className="flex-1 pl-2"
    >
      Wrenwire
    </Txt>
  </>
);
const LINKS = (
  <>
    <IconButton icon="map-marker-radius-outline" label="Local" href={routes.local} />
    <IconButton icon="magnify" label="Search" size={24} href={routes.search()} />
  </>
);

/** On wide screens the side navigation has the mark, Local and Search. */
export function FeedHeader({ pages, phone }: { pages: FeedPages; phone: boolean }): ReactElement {
  if (!phone) {
    return (
      <PageHeader tab title="Feed">
        <RefreshButton pages={pages} />
      </PageHeader>
    );
  }
  return (
    <Box className="min-h-14 flex-row items-center pl-4 pr-2">
      {NAME}
      <RefreshButton pages={pages} />
      {LINKS}
    </Box>
  );
}
