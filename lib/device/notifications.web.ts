import type { PushPermission } from './notifications';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

export async function readPushPermission(): Promise<PushPermission> {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported';
}

export async function askPushPermission(): Promise<PushPermission> {
  return PERMISSIONS[await Notification.requestPermission()];
}

export const openSystemSettings = null;

// A browser has no device token or tray of the app's: a web push adapter brings its own subscription and worker.
export const readDeviceToken = async (): Promise<null> => null;
export const stopPushes = async (): Promise<void> => undefined;
export const onPushTapped = (): (() => void) => () => undefined;
