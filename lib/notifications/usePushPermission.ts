import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { askPushPermission, type PushPermission, readPushPermission } from '@/lib/device/notifications';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector, useRuntime } from '@/lib/store/hooks';

import { syncThisDevice } from './device';

/** Null until the device has answered. It is read again on return from the system's settings. */
export function usePushPermission(): { permission: PushPermission | null; ask(): Promise<void> } {
  const dispatch = useAppDispatch();
  const { push } = useRuntime();
  const foreground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<PushPermission | null>(push ? null : 'unsupported');

  useFocusEffect(
    useCallback(() => {
      if (push && foreground) void readPushPermission().then(setPermission);
    }, [foreground, push]),
  );

  return {
    permission,
    async ask() {
      setPermission(await askPushPermission());
      await dispatch(syncThisDevice());
    },
  };
}
