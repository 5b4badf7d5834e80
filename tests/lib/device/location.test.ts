import * as Location from 'expo-location';

import { MINUTE_MS } from '@/domain/time';
import { readRoughPosition } from '@/lib/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 51.44218, longitude: -2.60173 } }),
  getCurrentPositionAsync: () => new Promise(() => undefined),
}));
jest.useFakeTimers();

test('a phone that is allowed and has a recent position answers with no prompt or wait', async () => {
  expect(await readRoughPosition()).toEqual({ lat: 51.44, lng: -2.6 });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('someone who takes a minute over the prompt is still located', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Location.requestForegroundPermissionsAsync.mockReturnValueOnce(
    new Promise((answer) => setTimeout(answer, MINUTE_MS, { status: 'granted' })),
  );
  const position = readRoughPosition();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await position).toEqual({ lat: 51.44, lng: -2.6 });
});
