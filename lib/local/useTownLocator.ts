import { useCallback, useEffect, useRef, useState } from 'react';

import type { Town } from '@/domain/places/place';
import { type LocationFailure, readRoughPosition } from '@/lib/device/location';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';

import { rememberTown, selectLastTown } from './lastTown';

export type LocateFailure = LocationFailure | 'noTown' | 'unreachable';

/** `overtaken`: the person chose a town meanwhile, or left. */
type Outcome = Town | LocateFailure | 'overtaken';

export interface TownLocator {
  locating: boolean;
  /** Why the latest try found no town. */
  failure: LocateFailure | null;
  /** Finds the device's town and remembers it. It always settles, and never rejects. */
  locate(): Promise<Outcome>;
}

const findDeviceTown =
  (): AppThunk<Promise<Outcome>> =>
  async (_, getState, { call }) => {
    // Only the server can name the town, so offline the prompt would be for nothing.
    if (!selectIsOnline(getState())) return 'unreachable';
    const before = selectLastTown(getState());
    const position = await readRoughPosition();
    const found =
      typeof position === 'string' ? position : await call('nearestTown', position).catch(() => 'unreachable' as const);
    return selectLastTown(getState()) === before ? (found ?? 'noTown') : 'overtaken';
  };

export function useTownLocator(): TownLocator {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Omit<TownLocator, 'locate'>>({ locating: false, failure: null });
  const latestTry = useRef(0);
  useEffect(() => () => void latestTry.current++, []);

  const locate = useCallback(async () => {
    const thisTry = ++latestTry.current;
    setState({ locating: true, failure: null });
    const outcome = await dispatch(findDeviceTown());
    if (thisTry !== latestTry.current) return 'overtaken';
    if (typeof outcome !== 'string') dispatch(rememberTown({ town: outcome, source: 'device' }));
    setState({ locating: false, failure: typeof outcome === 'string' && outcome !== 'overtaken' ? outcome : null });
    return outcome;
  }, [dispatch]);

  return { ...state, locate };
}
