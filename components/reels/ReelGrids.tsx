import { reelSubject } from '@/domain/reels/reel';
import type { DatedCursor } from '@/domain/schemas';
import { useLens } from '@/lib/mutes/useLens';
import { selectReel } from '@/lib/store/entities';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RenderItem } from '@/components/ui/list/props';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { chunk } from '@/domain/collections';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { reelsBy, savedReels, selectIsListed, selectIsSaved, selectIsWatchable } from '@/lib/reels/reels';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import { type PageLoader, usePages } from '@/lib/store/usePages';

import { ReelTile } from './ReelTile';

const COLUMNS = [0, 1, 2];
const ROW = 'flex-row gap-2 px-4 py-1';

const SKELETON = (
  <Skeleton>
    <View className={ROW}>
      {COLUMNS.map((column) => (
        <Bone key={column} className="aspect-[9/14] flex-1 rounded-xl" />
      ))}
    </View>
  </Skeleton>
);

const renderTiles: RenderItem<string[]> = ({ item: ids }) => (
  <View className={ROW}>
    {COLUMNS.map((column) => (
      <View key={column} className="flex-1">
        {ids[column] ? <ReelTile reelId={ids[column]} /> : null}
      </View>
    ))}
  </View>
);

interface ReelGridProps {
  loader: PageLoader<string, DatedCursor>;
  shows(state: RootState, id: string): boolean;
  header?: ReactElement;
  empty: ReactElement;
}

function ReelGrid({ loader, shows, header, empty }: ReelGridProps): ReactElement {
  const pages = usePages(loader);
  const ids = useAppSelector((state) => pages.items.filter((id) => shows(state, id)), shallowEqual);

  // Reels are posted and saved on other screens.
  const focused = useIsFocused();
  const catchUp = useEffectEvent(() => pages.activity === 'idle' && pages.refresh());
  useEffect(() => void (focused && catchUp()), [focused]);

  return (
    <PagedList
      pages={pages}
      items={chunk(ids, COLUMNS.length)}
      keyExtractor={([first = '']) => first}
      renderItem={renderTiles}
      rowHeight={190}
      ListHeaderComponent={header}
      skeleton={SKELETON}
      empty={empty}
    />
  );
}

export function AuthorReels({ userId, header }: { userId: string; header?: ReactElement }): ReactElement {
  const own = useAppSelector(selectViewerId) === userId;
  const lens = useLens();
  const shows = (state: RootState, id: string): boolean => {
    const reel = selectReel(state, id);
    return !!reel && selectIsListed(state, id) && lens(reelSubject(reel));
  };
  const empty = (
    <EmptyState
      icon="movie-open-outline"
      title="No Reels yet"
      message={own ? 'Show people what’s happening, in up to a minute.' : 'When they post one, it shows here.'}
    >
      {own && <Button small title="Post a Reel" href={routes.newReel()} />}
    </EmptyState>
  );
  return <ReelGrid loader={useMemo(() => reelsBy(userId), [userId])} shows={shows} header={header} empty={empty} />;
}

const isStillSaved = (state: RootState, id: string): boolean =>
  selectIsWatchable(state, id) && selectIsSaved(state, id);

export function SavedReels({ header }: { header?: ReactElement }): ReactElement {
  const empty = (
    <EmptyState
      icon="bookmark-outline"
      color="alert"
      title="Save Reels to see them here"
      message="Only you can see what you save."
    >
      <Button small title="Watch Reels" href={routes.reels} />
    </EmptyState>
  );
  return <ReelGrid loader={savedReels} shows={isStillSaved} header={header} empty={empty} />;
}
