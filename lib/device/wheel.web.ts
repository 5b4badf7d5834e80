import { useEffect, useEffectEvent } from 'react';

const SMALLEST_TURN = 12;
const STEP_LASTS_MS = 350;
/** Events closer together than this belong to one movement. */
const PAUSE_MS = 100;

export function useWheelSteps(onStep: (direction: 1 | -1) => void, enabled: boolean): void {
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (!enabled) return;
    let steppedAt = -Infinity;
    let previous = { at: -Infinity, size: 0 };

    function onWheel({ deltaY, ctrlKey, timeStamp: at }: WheelEvent): void {
      const size = Math.abs(deltaY);
      // A trackpad goes on sending ever smaller events for a second after the fingers have lifted.
      const coasting = at - previous.at < PAUSE_MS && size <= previous.size;
      previous = { at, size };
      if (ctrlKey || coasting || size < SMALLEST_TURN || at - steppedAt < STEP_LASTS_MS) return;
      steppedAt = at;
      step(deltaY > 0 ? 1 : -1);
    }

    window.addEventListener('wheel', onWheel, { passive: true });
    return () => window.removeEventListener('wheel', onWheel);
  }, [enabled]);
}
