import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { useSyncExternalStore } from 'react';

import { setRecordingMode } from './recorder';

const PROGRESS_EVERY_MS = 100;

interface Playback {
  id: string;
  playing: boolean;
  positionSec: number;
}

/** One player serves every voice message, so only one is ever heard, and it plays on when its bubble scrolls away. */
let current: { player: AudioPlayer; stopListening(): void } | null = null;
let playback: Playback | null = null;
const listeners = new Set<() => void>();

function report(next: Playback | null): void {
  playback = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function stopVoice(): void {
  if (!current) return;
  current.stopListening();
  current.player.pause();
  current.player.release();
  current = null;
  report(null);
}

export async function playVoice(id: string, uri: string, onError: () => void): Promise<void> {
  await setRecordingMode(false);
  stopVoice();
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_EVERY_MS });
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, playing, currentTime }) => {
    if (error) onError();
    if (error || didJustFinish) stopVoice();
    // While it loads, a player reports that it is not playing.
    else if (currentTime > 0) report({ id, playing, positionSec: currentTime });
  });
  current = { player, stopListening: () => subscription.remove() };
  report({ id, playing: true, positionSec: 0 });
  player.play();
}

export function pauseOrResumeVoice(): void {
  if (!current || !playback) return;
  if (playback.playing) current.player.pause();
  else current.player.play();
  report({ ...playback, playing: !playback.playing });
}

/** Null unless this message is the one in the player. */
export function useVoicePlayback(id: string): Playback | null {
  return useSyncExternalStore(subscribe, () => (playback?.id === id ? playback : null));
}
