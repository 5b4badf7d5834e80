import { Platform } from 'react-native';

type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Resolves to whether it is allowed. A phone is asked only if need be: Android hands even a request that is already
 * granted to the system's own screen, which sends the app to the background and cancels the touch that asked.
 */
export async function ensurePermission(read: PermissionCall, ask: PermissionCall): Promise<boolean> {
  if (Platform.OS !== 'web' && (await read()).granted) return true;
  return (await ask()).granted;
}
