import { type KeyboardEvent, useEffect, useRef } from 'react';

/** Props for a screen's view. Someone who left it by keyboard comes back to the control that they left by. */
export function useFocusReturn(inFront: boolean): object | null {
  const leftBy = useRef<HTMLElement | null>(null);
  useEffect(() => {
    if (inFront) leftBy.current?.focus({ preventScroll: true });
  }, [inFront]);
  return {
    onKeyDownCapture: ({ key, target }: KeyboardEvent) => {
      leftBy.current = key === 'Enter' ? (target as HTMLElement).closest('a') : null;
    },
    onPointerDown: () => void (leftBy.current = null),
  };
}
