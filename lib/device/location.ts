import * as Location from 'expo-location';

import type { Point } from '@/domain/places/geo';
import { SECOND_MS } from '@/domain/time';

/** A browser's prompt can be ignored for ever, and its answer also waits for a first position. */
const PROMPT_TIMEOUT_MS = 15 * SECOND_MS;
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

export type LocationFailure = 'refused' | 'slow' | 'unavailable';

function within<Value>(ms: number, pending: Promise<Value>): Promise<Value | 'slow'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('slow'), ms);
    pending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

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
    const permission = await within(PROMPT_TIMEOUT_MS, Location.requestForegroundPermissionsAsync());
    if (permission === 'slow') return 'slow';
    if (permission.status !== Location.PermissionStatus.GRANTED) return 'refused';

    const position = await within(
      POSITION_TIMEOUT_MS,
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
    );
    return position === 'slow' ? 'slow' : { lat: blur(position.coords.latitude), lng: blur(position.coords.longitude) };
  } catch {
    return 'unavailable';
  }
}
