import type { CaptureDevice } from './capturePermissions';

/** Expo always reports the camera as granted here, so the browser is asked. */
export async function isRefused(device: CaptureDevice): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: device })).state === 'denied';
  } catch {
    // Not every browser knows these two names.
    return false;
  }
}

/** A browser captures through its file chooser, which does its own asking. */
export async function askToUse(device: CaptureDevice): Promise<boolean> {
  return !(await isRefused(device));
}
