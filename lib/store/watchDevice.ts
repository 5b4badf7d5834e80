import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Stop } from '@/lib/firebase/documents';

import { deviceChanged, selectIsForeground, selectIsOnline } from './deviceSlice';
import type { AppThunk } from './store';

export const connectionChanged =
  (online: boolean): AppThunk =>
  (dispatch, getState, { documents, outbox }) => {
    if (online === selectIsOnline(getState())) return;
    if (online) void documents.reconnect();
    outbox.setOnline(online);
    dispatch(deviceChanged({ online }));
  };

/** Keeps the store told of the connection and of whether the app is in front. */
export const watchDevice =
  (): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    const onNetwork = ({ isConnected }: NetworkState): void => dispatch(connectionChanged(isConnected !== false));
    const onAppState = (state: string | null): void => {
      const foreground = state !== 'background' && state !== 'inactive';
      if (foreground && !selectIsForeground(getState())) void documents.reconnect();
      dispatch(deviceChanged({ foreground }));
      // A phone reports no change that happened while the app was suspended.
      if (foreground) void getNetworkStateAsync().then(onNetwork);
    };

    onAppState(AppState.currentState);
    const subscriptions = [addNetworkStateListener(onNetwork), AppState.addEventListener('change', onAppState)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  };
