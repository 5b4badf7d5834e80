import { useEffect, useState } from 'react';

import type { Town } from '@/domain/places/place';
import { loadHomeTown } from '@/lib/account/profile';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { isLocationAllowed } from '@/lib/device/location';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';

import { type LastTown, recallTown, rememberTown, selectLastTown } from './lastTown';
import { type TownLocator, useTownLocator } from './useTownLocator';

const knownTown = (): AppThunk<Promise<LastTown | null>> => async (dispatch, getState) => {
  if (!(await dispatch(recallTown()))) {
    const uid = selectViewerId(getState());
    const town = await dispatch(loadHomeTown()).catch(() => null);
    if (town && selectViewerId(getState()) === uid) dispatch(rememberTown({ town, source: 'picked' }));
  }
  return selectLastTown(getState());
};

/** The last town used, else the profile's, else the device's. It is undefined while the first two are looked up. */
export function useLocalTown(): { town: Town | null | undefined; locator: TownLocator } {
  const dispatch = useAppDispatch();
  const last = useAppSelector(selectLastTown);
  const locator = useTownLocator();
  const [lookedUp, setLookedUp] = useState(false);
  const { locate } = locator;

  useEffect(() => {
    let wanted = true;
    async function findTown(): Promise<void> {
      const known = await dispatch(knownTown());
      const askDevice = !known || (known.source === 'device' && (await isLocationAllowed()));
      if (wanted && askDevice) void locate();
      setLookedUp(true);
    }
    void findTown();
    return () => void (wanted = false);
  }, [dispatch, locate]);

  return { town: last?.town ?? (lookedUp ? null : undefined), locator };
}
