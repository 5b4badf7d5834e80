import * as Location from 'expo-location';

import type { Point } from '@/domain/places/geo';
import { SECOND_MS } from '@/domain/time';
import { withTimeout } from '@/lib/firebase/timeout';

/** A browser's prompt can be ignored for ever, and its answer also waits for a first position. */
const PROMPT_TIMEOUT_MS = 15 * SECOND_MS;
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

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

/** Roughly where the device is, asking for permission if need be. It always settles, and never rejects. */
export async function readRoughPosition(): Promise<Point | LocationFailure> {
  try {
    const permission = await withTimeout(Location.requestForegroundPermissionsAsync(), PROMPT_TIMEOUT_MS);
    if (permission.status !== Location.PermissionStatus.GRANTED) return 'refused';

    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    const { coords } = await withTimeout(position, POSITION_TIMEOUT_MS);
    return { lat: blur(coords.latitude), lng: blur(coords.longitude) };
  } catch {
    return 'unavailable';
  }
}
