import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { sheetState } from '@/components/ui/sheets';
import { reelSubject } from '@/domain/reels/reel';
import { useKeys } from '@/lib/device/keys';
import { useScreenReader } from '@/lib/device/screenReader';
import { useWheelSteps } from '@/lib/device/wheel';
import { selectLens } from '@/lib/people/lens';
import { selectIsWatchable } from '@/lib/reels/reels';
import { selectReel } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import type { Pages } from '@/lib/store/usePages';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { type ReelHandle, ReelPage } from './ReelPage';
import { ReelPager } from './ReelPager';

/** No Reel has this id. */
const END = '_end';
const LOAD_AHEAD = 4;

function selectIsPlayed(state: RootState, id: string, linkedId: string | undefined): boolean {
  const reel = selectReel(state, id);
  return !!reel && selectIsWatchable(state, id) && (id === linkedId || selectLens(state)(reelSubject(reel)));
}

interface ReelsPlayerProps {
  pages: Pages<string>;
  /** A Reel that was asked for by its link, which plays even if a mute matches it. */
  linkedId?: string;
  /** The page after the last Reel. */
  end: ReactElement;
  /** Floats over the pages. */
  topBar: ReactElement;
  /** The room that captions leave for the home bar. */
  bottomInset: number;
}

export function ReelsPlayer({ pages, linkedId, end, topBar, bottomInset }: ReelsPlayerProps): ReactElement {
  const wide = useShellWidth() !== 'phone';
  const screenReader = useScreenReader();
  const focused = useIsFocused();
  const underSheet = useSyncExternalStore(sheetState.subscribe, sheetState.current) !== null;
  const keys = useAppSelector(
    (state) => [...pages.items.filter((id) => selectIsPlayed(state, id, linkedId)), END],
    shallowEqual,
  );
  const [wanted, setWanted] = useState(0);
  const last = keys.length - 1;
  const index = Math.min(wanted, last);

  const current = useRef<ReelHandle>(null);
  const togglePause = useCallback(() => current.current?.togglePause(), []);
  const like = useCallback(() => current.current?.like(), []);
  const step = (by: number): void => setWanted(Math.min(last, Math.max(0, index + by)));
  useWheelSteps(step, focused && !underSheet);
  useKeys({ ArrowDown: () => step(1), ArrowUp: () => step(-1), ' ': togglePause }, focused && !underSheet);

  useEffect(() => {
    if (last - index <= LOAD_AHEAD && !pages.error) pages.loadMore();
  }, [index, last, pages]);

  return (
    <View className={classes('flex-1 flex-row items-center justify-center', wide && 'gap-4 py-4')}>
      <View
        className={classes(
          'h-full overflow-hidden bg-black',
          wide ? 'aspect-[9/16] shrink rounded-2xl border border-line' : 'flex-1',
        )}
      >
        <ReelPager
          keys={keys}
          index={index}
          onTurn={setWanted}
          onTap={togglePause}
          onDoubleTap={like}
          renderPage={(key, place) =>
            key === END ? (
              place.current && end
            ) : (
              <ReelPage
                ref={place.current ? current : undefined}
                reelId={key}
                {...place}
                focused={focused}
                bottomInset={bottomInset}
              />
            )
          }
        />
        {topBar}
      </View>
      {(wide || screenReader) && (
        <View className="gap-2">
          <IconButton
            icon="chevron-up"
            look="framed"
            label="Previous Reel"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="chevron-down"
            look="framed"
            label="Next Reel"
            disabled={index === last}
            onPress={() => step(1)}
          />
        </View>
      )}
    </View>
  );
}
