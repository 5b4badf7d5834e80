import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { passThrough } from '@/components/ui/passThrough';
import { freeDecoder, startPlayback } from '@/lib/device/playback';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

export const PROGRESS_EVERY_MS = 200;

export interface VideoHandle {
  rewind(): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoHandle>;
  uri: string;
  /** A player that is not playing still loads, which is how the next video is preloaded. */
  playing: boolean;
  muted?: boolean;
  loop?: boolean;
  fit?: 'contain' | 'cover';
  /** The system's own controls. Without them, touches pass through. */
  controls?: boolean;
  /** Shown until the first frame is. */
  poster?: string | null;
  onFirstFrame?(): void;
  /** The share played, from 0 to 1, every `PROGRESS_EVERY_MS` while playing. */
  onProgress?(share: number): void;
  onEnd?(): void;
  onError?(): void;
  /** A browser refused to start with sound. Set `muted`, and it plays. */
  onSoundBlocked?(): void;
}

function Playback(props: VideoPlayerProps): ReactElement {
  const { ref, uri, muted = false, loop = false, fit = 'contain', controls = false, poster } = props;
  const playing = useAppSelector(selectIsForeground) && props.playing;
  const player = useVideoPlayer(uri, (created) => {
    // By default on iOS, even a muted video stops the person's music.
    created.audioMixingMode = 'auto';
  });
  const view = useRef<VideoView>(null);
  const [shown, setShown] = useState(false);

  const soundBlocked = useEffectEvent(() => props.onSoundBlocked?.());
  const reportProgress = useEffectEvent(() => {
    if (player.duration > 0) props.onProgress?.(player.currentTime / player.duration);
  });

  useImperativeHandle(ref, () => ({ rewind: () => void (player.currentTime = 0) }), [player]);
  useEventListener(player, 'playToEnd', () => !loop && props.onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && props.onError?.());

  useEffect(() => {
    player.muted = muted;
    player.loop = loop;
    if (!playing) return player.pause();
    startPlayback(player, view.current, () => soundBlocked());
    const timer = setInterval(() => reportProgress(), PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [loop, muted, player, playing]);

  useEffect(() => {
    const mounted = view.current;
    return () => freeDecoder(mounted);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, !controls && passThrough.all]}>
      <VideoView
        ref={view}
        player={player}
        playsInline
        contentFit={fit}
        nativeControls={controls}
        allowsVideoFrameAnalysis={false}
        // Android's default surface can't be moved, faded or overlapped by another video.
        surfaceType="textureView"
        style={styles.video}
        onFirstFrameRender={() => {
          setShown(true);
          props.onFirstFrame?.();
        }}
      />
      {poster && !shown ? (
        <Image alt="" accessibilityLabel="" source={poster} contentFit={fit} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

/** Every video in the app. It fills its parent, and never plays while the app is in the background. */
export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  return <Playback key={props.uri} {...props} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
