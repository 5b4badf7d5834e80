import { selectReel } from '@/lib/store/entities';
import { reelSubject } from '@/domain/reels/reel';
import { MuteGate } from '@/components/mutes/MuteGate';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { passThrough } from '@/components/ui/passThrough';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { goBack } from '@/lib/device/navigation';
import { recommendedReels, reelsStartingAt } from '@/lib/reels/reels';
import { mutedChanged, selectReelsState } from '@/lib/reels/reelsSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { type Pages, usePages } from '@/lib/store/usePages';

import { ReelsPlayer } from './ReelsPlayer';

function TopBar({ tab }: { tab: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const muted = useAppSelector((state) => selectReelsState(state).muted);
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 flex-row items-center gap-1 px-3" style={[passThrough.self, { top: top + 10 }]}>
      {!tab && (
        <IconButton icon="chevron-left" look="glass" label="Back" size={26} onPress={() => goBack(routes.reels)} />
      )}
      <Txt variant="title" color="white" role="heading" aria-level={1} className="mr-auto pl-1">
        Reels
      </Txt>
      <IconButton
        icon={muted ? 'volume-off' : 'volume-high'}
        look="glass"
        label={muted ? 'Unmute' : 'Mute'}
        onPress={() => dispatch(mutedChanged(!muted))}
      />
      <IconButton icon="video-plus-outline" look="glass" label="Record a Reel" href={routes.newReel()} />
    </View>
  );
}

const LOADING = (
  <View className="flex-1 justify-end bg-card p-4">
    <Skeleton>
      <View className="gap-3">
        <Bone className="h-10 w-10 rounded-full" />
        <Bone className="h-3 w-3/4 rounded-md" />
        <Bone className="h-3 w-1/2 rounded-md" />
      </View>
    </Skeleton>
  </View>
);

interface LastPageProps {
  pages: Pages<string>;
  source: 'link' | 'recommended' | 'rewatch';
  onRewatch(): void;
}

function LastPageMessage({ pages, source, onRewatch }: LastPageProps): ReactElement {
  if (pages.error !== null) return <LoadFailure message={pages.error} onRetry={pages.retry} />;
  const record = <Button small look="quiet" icon="video-plus-outline" title="Post a Reel" href={routes.newReel()} />;
  if (pages.items.length === 0 && source === 'link') {
    return (
      <EmptyState
        icon="movie-off-outline"
        color="soft"
        title="This Reel isn’t available"
        message="It may have been deleted or hidden."
      >
        <Button small title="Watch other Reels" href={routes.reels} />
      </EmptyState>
    );
  }
  if (pages.items.length === 0 && source === 'rewatch') {
    return (
      <EmptyState icon="movie-open-outline" title="No Reels yet" message="Yours could be the first.">
        {record}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="check-circle-outline"
      color="good"
      title="You’re all caught up"
      message="There’s nothing that you haven’t seen this week."
    >
      <Button small icon="replay" title="Watch again" onPress={onRewatch} />
      {record}
    </EmptyState>
  );
}

function LastPage(props: LastPageProps): ReactElement {
  const { activity, hasMore, error } = props.pages;
  if (error === null && (activity !== 'idle' || hasMore)) return LOADING;
  return (
    <View className="flex-1 justify-center bg-page" style={passThrough.self}>
      <LastPageMessage {...props} />
    </View>
  );
}

/** The Reels tab, or with `reelId` the screen that a link to one Reel opens. */
export function ReelsScreen({ reelId }: { reelId?: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [rewatches, setRewatches] = useState(0);
  const pages = usePages(
    useMemo(
      () => (reelId && rewatches === 0 ? reelsStartingAt(reelId) : recommendedReels(rewatches > 0)),
      [reelId, rewatches],
    ),
  );
  const linked = useAppSelector((state) => selectReel(state, reelId ?? ''));
  const firstSource = reelId ? 'link' : 'recommended';
  return (
    <Page title="Reels" column="full" edgeToEdge>
      <MuteGate
        subject={linked ? reelSubject(linked) : {}}
        header={
          <View className="h-56">
            <TopBar tab={false} />
          </View>
        }
      >
        <ReelsPlayer
          key={rewatches}
          pages={pages}
          linkedId={reelId}
          bottomInset={reelId ? bottom : 0}
          topBar={<TopBar tab={!reelId} />}
          end={
            <LastPage
              pages={pages}
              source={rewatches > 0 ? 'rewatch' : firstSource}
              onRewatch={() => setRewatches(rewatches + 1)}
            />
          }
        />
      </MuteGate>
    </Page>
  );
}
