import { STAND_INS_URL } from '@/dev/addresses';
import type { Clock } from '@/domain/time';

declare global {
  var syncDevClock: () => Promise<void>;
}

/** Follows the server's movable clock. It asks at start, and again whenever a test calls `syncDevClock()`. */
export function createAppClock(): Clock {
  let offsetMs = 0;
  globalThis.syncDevClock = async () => {
    offsetMs = await fetch(`${STAND_INS_URL}/clock`)
      .then((response) => response.json() as Promise<number>)
      .catch(() => offsetMs);
  };
  void syncDevClock();
  return { now: () => Date.now() + offsetMs };
}
