import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Point } from '@/domain/places/geo';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { withTimeout } from '@/lib/firebase/timeout';

/** A browser's prompt can be ignored for ever, and its answer also waits for a first position. */
const PROMPT_TIMEOUT_MS = 15 * SECOND_MS;
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;
/** Android refreshes a coarse position only every few minutes, so a newer one may not come in time. */
const RECENT_MS = 10 * MINUTE_MS;

export type LocationFailure = 'refused' | 'unavailable';

/** About a kilometre: enough to find a town, and too coarse to find a house. */
function blur(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Whether the position can be read without a prompt. */
export async function isLocationAllowed(): Promise<boolean> {
  try {
    return (await Location.getForegroundPermissionsAsync()).granted;
  } catch {
    return false;
  }
}

async function askToLocate(): Promise<boolean> {
  const answer = Location.requestForegroundPermissionsAsync();
  // A phone's prompt stays until it is answered, however long the person takes to read it.
  const { status } = await (Platform.OS === 'web' ? withTimeout(answer, PROMPT_TIMEOUT_MS) : answer);
  return status === Location.PermissionStatus.GRANTED;
}

async function locate(): Promise<Location.LocationObject> {
  const recent = Platform.OS === 'web' ? null : await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
  return recent ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

/** Roughly where the device is, asking for permission if need be. It always settles, and never rejects. */
export async function readRoughPosition(): Promise<Point | LocationFailure> {
  try {
    if (!(await isLocationAllowed()) && !(await askToLocate())) return 'refused';
    const { coords } = await withTimeout(locate(), POSITION_TIMEOUT_MS);
    return { lat: blur(coords.latitude), lng: blur(coords.longitude) };
  } catch {
    return 'unavailable';
  }
}
