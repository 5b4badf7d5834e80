import { createElement, useMemo } from 'react';
import { View } from 'react-native';

/** A player that has loaded a 5 s clip. `emit` sends it an event, and `playing` says what it was last told. */
export const createVideoPlayer = jest.fn((source) => {
  const listeners = new Set<{ event: string; listener(payload: unknown): void }>();
  const player = {
    source,
    status: 'readyToPlay',
    duration: 5,
    currentTime: 0,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    release: jest.fn(),
    generateThumbnailsAsync: async () => [{ width: 720, height: 1280 }],
    addListener(event: string, listener: (payload: unknown) => void) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event: string, payload?: unknown) =>
      [...listeners].forEach((entry) => entry.event === event && entry.listener(payload)),
  };
  return player;
});

export function useVideoPlayer(source: unknown, setUp?: (player: unknown) => void) {
  return useMemo(() => {
    const player = createVideoPlayer(source);
    setUp?.(player);
    return player;
  }, [source]);
}

/** Find it by the test id `video`: `props.player` is its player, and `fireEvent(view, 'firstFrameRender')` shows it. */
export const VideoView = (props: object) => createElement(View, { testID: 'video', ...props });
