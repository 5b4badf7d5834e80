import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from './tokens';

export type ShellWidth = 'phone' | 'rail' | 'sidebar';

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function current(): ShellWidth {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.sidebar) return 'sidebar';
  return width >= breakpoints.rail ? 'rail' : 'phone';
}

export function useShellWidth(): ShellWidth {
  return useSyncExternalStore(onResize, current);
}
