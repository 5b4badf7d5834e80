import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, type SharedValue, withTiming } from 'react-native-reanimated';

import { PROGRESS_EVERY_MS, VideoPlayer } from '@/components/media/VideoPlayer';
import { classes } from '@/components/ui/classes';
import { ErrorState } from '@/components/ui/EmptyState';
import { passThrough } from '@/components/ui/passThrough';
import { Spinner } from '@/components/ui/Spinner';
import { PHOTO_SHOWN_MS, type ServedStory } from '@/domain/stories/story';
import { useAppDispatch } from '@/lib/store/hooks';
import { recordView } from '@/lib/stories/recordView';

import { StoryPhoto } from './StoryPhoto';
import type { ViewerControls } from './useViewerControls';

interface StorySlideProps {
  story: ServedStory;
  /** A slide that is not current loads out of sight, ready for its turn. */
  current: boolean;
  controls: ViewerControls;
  progress: SharedValue<number>;
  onEnd(): void;
  /** Asks for a fresh URL, since the one that failed may have lapsed. */
  onRetry(): void;
}

/** The bar tells the time, so it moves even for someone who has asked for less motion. */
function fillTo(share: number, duration: number): number {
  return withTiming(share, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
}

function usePhotoTimer(running: boolean, progress: SharedValue<number>, onEnd: () => void): void {
  const leftMs = useRef(PHOTO_SHOWN_MS);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!running) return;
    const startedAt = performance.now();
    const timer = setTimeout(() => end(), leftMs.current);
    progress.set(fillTo(1, leftMs.current));
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      leftMs.current = Math.max(0, leftMs.current - (performance.now() - startedAt));
    };
  }, [progress, running]);
}

/** One Story. Its time and its view count from when it is really on screen. */
export function StorySlide({ story, current, controls, progress, onEnd, onRetry }: StorySlideProps): ReactElement {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const onShow = current && state === 'shown';
  const running = onShow && !controls.halted;
  const [shown, failed] = [(): void => setState('shown'), (): void => setState('failed')];

  useEffect(() => {
    if (current) progress.set(0);
  }, [current, progress]);
  useEffect(() => {
    if (onShow && !controls.away) dispatch(recordView(story));
  }, [controls.away, dispatch, onShow, story]);
  usePhotoTimer(running && story.mediaType === 'photo', progress, onEnd);

  function retry(): void {
    setState('loading');
    onRetry();
  }

  const media =
    story.mediaType === 'photo' ? (
      <StoryPhoto uri={story.url} onLoad={shown} onError={failed} />
    ) : (
      <VideoPlayer
        uri={story.url}
        // Some browsers load no frame until they are told to play.
        playing={current && !controls.halted}
        muted={controls.muted}
        onFirstFrame={shown}
        onProgress={(share) => progress.set(fillTo(share, PROGRESS_EVERY_MS))}
        onEnd={onEnd}
        onError={failed}
        onSoundBlocked={() => controls.setMuted(true)}
      />
    );
  return (
    <View
      aria-hidden={!current}
      className={classes('absolute inset-0 justify-center', !current && 'opacity-0')}
      style={state === 'failed' ? passThrough.self : passThrough.all}
    >
      {state !== 'failed' && media}
      {current && state === 'loading' && <Spinner large color="white" label="Loading the Story" />}
      {current && state === 'failed' && (
        <ErrorState title="This Story didn’t load" message="Check your connection and try again." onRetry={retry} />
      )}
    </View>
  );
}
