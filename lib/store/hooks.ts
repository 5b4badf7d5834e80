import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Stop } from '@/lib/firebase/documents';

import type { AppDispatch, AppStore, AppThunk, RootState, Runtime } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The services, for hooks in lib/. Screens take only what is not Firebase from it, such as the clock. */
export function useRuntime(): Runtime {
  return (useStore() as unknown as AppStore).runtime;
}

/** Runs a listener while the screen is in front, so that leaving a screen ends its listeners. Memoise `watch`. */
export function useWatch(watch: AppThunk<Stop> | null): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => (watch ? dispatch(watch) : undefined), [dispatch, watch]));
}
