import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time';

import { useRuntime } from './hooks';

const TICK_MS = 5 * SECOND_MS;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function onEveryTick(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A value that follows the clock, such as "5m" or "has expired". One timer serves all, and only a change draws again. */
export function useNow<Value extends string | number | boolean | null>(derive: (now: number) => Value): Value {
  const { clock } = useRuntime();
  return useSyncExternalStore(onEveryTick, () => derive(clock.now()));
}
