import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

import { sheetState } from '@/components/ui/sheets';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

/** What carries over from one Story, and one author, to the next. */
export interface ViewerControls {
  /** A sheet, another screen or another app is in front. */
  away: boolean;
  /** Time stands still, for any reason. */
  halted: boolean;
  paused: boolean;
  muted: boolean;
  setPaused(paused: boolean): void;
  setMuted(muted: boolean): void;
  setHeld(held: boolean): void;
}

export function useViewerControls(): ViewerControls {
  const focused = useIsFocused();
  const foreground = useAppSelector(selectIsForeground);
  const sheet = useSyncExternalStore(sheetState.subscribe, sheetState.current);
  const [paused, setPaused] = useState(false);
  const [muted, setMuted] = useState(false);
  const [held, setHeld] = useState(false);
  const away = !focused || !foreground || sheet !== null;
  return { away, halted: away || paused || held, paused, muted, setPaused, setMuted, setHeld };
}
