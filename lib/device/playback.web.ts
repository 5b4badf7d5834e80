import type { VideoPlayer, VideoView } from 'expo-video';

const elementOf = (view: VideoView | null): HTMLVideoElement | undefined => view?.nativeRef.current;

/**
 * Goes to the element, since `player.play()` drops the promise that says how it went. A browser refuses sound until the
 * page has been touched. Its other rejections are a pause that came first, or a failure that the player reports anyway.
 */
export function startPlayback(_player: VideoPlayer, view: VideoView | null, onSoundBlocked: () => void): void {
  elementOf(view)
    ?.play()
    .catch((error: Error) => error.name === 'NotAllowedError' && onSoundBlocked());
}

/** An element that has left the page keeps its decoder and its download until it is collected. */
export function freeDecoder(view: VideoView | null): void {
  const element = elementOf(view);
  if (!element || element.isConnected) return;
  element.removeAttribute('src');
  element.load();
}
