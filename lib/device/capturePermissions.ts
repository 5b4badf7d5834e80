import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { ensurePermission } from './permission';

export type CaptureDevice = 'camera' | 'microphone';

/** Whether only the system's settings can now allow it. Asks the person nothing. */
export async function isRefused(device: CaptureDevice): Promise<boolean> {
  const { granted, canAskAgain } = await (device === 'camera'
    ? getCameraPermissionsAsync()
    : getRecordingPermissionsAsync());
  return !granted && !canAskAgain;
}

/** Resolves to whether it is allowed. */
export function askToUse(device: CaptureDevice): Promise<boolean> {
  return device === 'camera'
    ? ensurePermission(getCameraPermissionsAsync, requestCameraPermissionsAsync)
    : ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
}
