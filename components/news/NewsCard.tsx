import type { AppDispatch } from '@/lib/store/store';
import { useRetoldStory } from '@/lib/mutes/useRetoldStory';
import { muteAction } from '@/components/mutes/muteAction';
import { memo, type ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { openMenu, type SheetAction } from '@/components/ui/sheets';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { selectCluster } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

import { NewsFacts } from './NewsFacts';
import { NewsPicture } from './NewsPicture';
import { SourceLine } from './SourceLine';

const NO_TOPIC = { icon: 'newspaper-variant-outline', color: 'soft' } as const;

interface NewsCardProps {
  clusterId: string;
  /** Follows the place, such as "12 km away". */
  note?: string;
  menuExtras?: readonly SheetAction[];
  testID?: string;
}

function openNewsMenu(dispatch: AppDispatch, cluster: NewsCluster, extras: readonly SheetAction[]): void {
  openMenu('News', [
    { icon: 'open-in-new', title: 'Open source', href: cluster.url },
    { icon: 'feather', title: 'Chirp about this', href: routes.compose({ news: cluster.leadItemId }) },
    ...extras,
    dispatch(muteAction({ publishers: [cluster.domain] })),
  ]);
}

/** One event, however many outlets carry it. */
export const NewsCard = memo(function NewsCard({
  clusterId,
  note,
  menuExtras = [],
  testID,
}: NewsCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const cluster = useRetoldStory(useAppSelector((state) => selectCluster(state, clusterId)));
  if (!cluster) return null;
  const [topic] = cluster.topics;
  return (
    <Box role="article" testID={testID} className="border-b border-line">
      <Tap href={routes.news(clusterId)} feel={null} className="flex-row gap-3 px-4 py-3 web:hover:bg-white/[0.03]">
        <IconTile size={40} {...(topic ? TOPIC_LOOK[topic] : NO_TOPIC)} />
        <Box className="flex-1 gap-1.5">
          <SourceLine domain={cluster.domain} time={cluster.latestAt} />
          <Box className="flex-row gap-3">
            <Txt variant="control" directionOf={cluster.title} numberOfLines={5} className="flex-1">
              {cluster.title}
            </Txt>
            <NewsPicture url={cluster.imageUrl} className="mt-1 h-[72px] w-24 rounded-xl" />
          </Box>
          <NewsFacts cluster={cluster} note={note} />
        </Box>
      </Tap>
      <IconButton
        icon="dots-horizontal"
        label="More about this story"
        color="faint"
        size={20}
        className="absolute right-1 top-0"
        onPress={() => openNewsMenu(dispatch, cluster, menuExtras)}
      />
    </Box>
  );
});
