import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PUSH_CHANNEL_ID } from '@/domain/notifications/push';

/** `refused` can be changed only in the system's settings. */
export type PushPermission = 'granted' | 'askable' | 'refused' | 'unsupported';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

/** Android 13 shows no permission prompt, and gives no token, until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'News and activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readPushPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function askPushPermission(): Promise<PushPermission> {
  await ensureChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();

/** The APNs or FCM token, for a PushService's `register`. */
export async function readDeviceToken(): Promise<string | null> {
  await ensureChannel();
  return String((await Notifications.getDevicePushTokenAsync()).data);
}

/** Clears the tray and gives up the token. */
export async function stopPushes(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
}

/** Calls back with the data of each push that is tapped, beginning with the one that started the app. */
export function onPushTapped(handler: (data: Record<string, unknown>) => void): () => void {
  function take(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
