import type { VideoPlayer, VideoView } from 'expo-video';

/** `onSoundBlocked` is for browsers: a phone plays sound whenever it is asked to. */
export function startPlayback(player: VideoPlayer, _view: VideoView | null, _onSoundBlocked: () => void): void {
  player.play();
}

/** On phones `useVideoPlayer` frees the decoder by itself. */
export function freeDecoder(_view: VideoView | null): void {}
