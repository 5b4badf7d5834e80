import { useEffect, useEffectEvent } from 'react';

import type { KeyActions } from './keys';

function belongsToFocus({ key, target }: KeyboardEvent): boolean {
  const takers = key === ' ' || key === 'Enter' ? 'input, textarea, button, a' : 'input, textarea';
  return target instanceof Element && target.matches(takers);
}

export function useKeys(actions: KeyActions, enabled: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action || event.altKey || event.ctrlKey || event.metaKey || belongsToFocus(event)) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [enabled]);
}
