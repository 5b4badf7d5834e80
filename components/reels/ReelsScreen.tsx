import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MuteGate } from '@/components/mutes/MuteGate';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { passThrough } from '@/components/ui/passThrough';
import { Txt } from '@/components/ui/Txt';
import { reelSubject } from '@/domain/reels/reel';
import { routes } from '@/domain/routes';
import { goBack } from '@/lib/device/navigation';
import { recommendedReels, reelsStartingAt } from '@/lib/reels/reels';
import { mutedChanged, selectReelsState } from '@/lib/reels/reelsSlice';
import { selectReel } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';

import { LastPage } from './LastPage';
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
