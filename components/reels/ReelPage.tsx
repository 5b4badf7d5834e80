import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, type Ref, useDeferredValue, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PROGRESS_EVERY_MS, VideoPlayer } from '@/components/media/VideoPlayer';
import { ErrorState } from '@/components/ui/EmptyState';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { passThrough } from '@/components/ui/passThrough';
import { useLike } from '@/lib/chirps/likes';
import { haptic } from '@/lib/device/haptics';
import { useMediaUrl } from '@/lib/media/useMediaUrl';
import { markSeen } from '@/lib/reels/reels';
import { mutedChanged, selectReelsState } from '@/lib/reels/reelsSlice';
import { selectReel } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { colors, tint } from '@/lib/theme/tokens';

import { ReelActions } from './ReelActions';
import { ReelCaption } from './ReelCaption';

/** Keeps white text readable over a bright video. */
const SHADE = [tint('black', 0.5), tint('black', 0), tint('black', 0), tint('black', 0.8)] as const;

export interface ReelHandle {
  togglePause(): void;
  like(): void;
}

interface ReelPageProps {
  ref?: Ref<ReelHandle>;
  reelId: string;
  current: boolean;
  /** Whether it is the one to play, which during a swipe may not be the current one. */
  leading: boolean;
  /** Whether its screen is in front. */
  focused: boolean;
  bottomInset: number;
}

/** One Reel. Beside the current one it only loads, and has no controls for a keyboard or screen reader to stray into. */
export const ReelPage = memo(function ReelPage({
  ref,
  reelId,
  current,
  leading,
  focused,
  bottomInset,
}: ReelPageProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const reel = useAppSelector((state) => selectReel(state, reelId));
  const muted = useAppSelector((state) => selectReelsState(state).muted);
  const { liked, toggle: toggleLike } = useLike('reel', reelId, 0);
  const videoUrl = useMediaUrl(reel?.videoKey);
  const posterUrl = useMediaUrl(reel?.thumbKey);
  const [video, setVideo] = useState<'loading' | 'shown' | 'broken'>('loading');
  const [paused, setPaused] = useState(false);
  if (paused && !current) setPaused(false);
  // The video starts first; its controls are drawn straight after.
  const withControls = useDeferredValue(current);

  const watched = current && focused && video === 'shown';
  useEffect(() => {
    if (watched) dispatch(markSeen(reelId));
  }, [dispatch, reelId, watched]);

  const heart = useSharedValue(0);
  const progress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ opacity: heart.get(), transform: [{ scale: 0.5 + heart.get() / 2 }] }));
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useImperativeHandle(ref, () => ({
    togglePause: () => setPaused(!paused),
    like() {
      if (!liked) toggleLike();
      haptic('medium');
      heart.set(withSequence(withTiming(1, { duration: 130 }), withDelay(350, withTiming(0, { duration: 200 }))));
    },
  }));

  if (!reel) return null;
  return (
    <View
      testID={current ? 'reel' : undefined}
      aria-hidden={!current}
      className="flex-1 justify-center"
      style={passThrough.self}
    >
      <View className="absolute inset-0 items-center justify-center" style={passThrough.all}>
        {videoUrl && video !== 'broken' ? (
          <VideoPlayer
            loop
            uri={videoUrl}
            poster={posterUrl}
            fit={reel.portrait ? 'cover' : 'contain'}
            playing={leading && focused && !paused}
            muted={muted}
            onFirstFrame={() => setVideo('shown')}
            onError={() => setVideo('broken')}
            onSoundBlocked={() => dispatch(mutedChanged(true))}
            onProgress={(share) =>
              progress.set(
                share < progress.get()
                  ? share
                  : withTiming(share, { duration: PROGRESS_EVERY_MS, easing: Easing.linear }),
              )
            }
          />
        ) : null}
        <LinearGradient colors={SHADE} locations={[0, 0.18, 0.55, 1]} style={StyleSheet.absoluteFill} />
        {paused && (
          <Glass className="h-[72px] w-[72px] items-center justify-center rounded-full">
            <Icon name="play" color="white" size={40} />
          </Glass>
        )}
        <Animated.View style={[styles.heart, heartStyle]}>
          <Icon name="heart" color="heart" size={112} />
        </Animated.View>
        <Animated.View style={[styles.progress, progressStyle]} />
      </View>
      {withControls && video === 'broken' && (
        <ErrorState
          title="This video won’t play"
          message="Check your connection."
          onRetry={() => setVideo('loading')}
        />
      )}
      {withControls && (
        <View
          className="absolute inset-x-0 flex-row items-end gap-2 pl-4 pr-2"
          style={[passThrough.self, { bottom: bottomInset + 12 }]}
        >
          <ReelCaption reel={reel} />
          <ReelActions reel={reel} paused={paused} onTogglePause={() => setPaused(!paused)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heart: { position: 'absolute' },
  progress: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 2,
    transformOrigin: 'left',
    backgroundColor: colors.white,
  },
});
