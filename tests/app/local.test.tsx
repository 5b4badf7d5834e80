import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useState } from 'react';

import { LocalScreen } from '@/components/local/LocalScreen';
import { ReportTownField } from '@/components/local/ReportTownField';
import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { accountChanged } from '@/lib/account/sessionSlice';
import { rememberTown } from '@/lib/local/lastTown';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, anAccount, aUser } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
}));

const england = { region: 'England', country: 'United Kingdom' };
const bristol = { townId: 2654675, city: 'Bristol', lat: 51.45523, lng: -2.59665, ...england };
const bath = { townId: 2656173, city: 'Bath', lat: 51.3751, lng: -2.36172, ...england };

const calls = {
  nearestTown: () => bristol,
  searchTowns: () => [bath],
  getLocal: () => ({
    items: [
      { kind: 'chirp', id: 'weir' },
      { kind: 'news', id: 'harbour' },
    ],
    cursor: null,
    newsAvailable: true,
    bundle: {
      users: [aUser('ada')],
      chirps: [aChirp('weir', { isReport: true, place: bath })],
      clusters: [aCluster('harbour', { place: bristol })],
    },
  }),
};

function permit(status) {
  const answer = { status, granted: status === 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue(answer);
}

async function deviceThatLastUsed(town, source) {
  const database = memoryDatabase();
  const earlier = createTestApp({ database });
  earlier.dispatch(rememberTown({ town, source }));
  await earlier.runtime.local.readOutbox();
  return database;
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function pickBath() {
  fireEvent.changeText(await screen.findByLabelText('Town or city'), 'bath');
  fireEvent.press(await screen.findByLabelText('Bath, England, United Kingdom'));
}

beforeEach(() => {
  jest.useRealTimers();
  permit('granted');
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.44218, longitude: -2.60173 } });
});

describe('Local', () => {
  test('finds the town from a rounded position, and shows distances from its centre', async () => {
    const { store } = await renderScreen(<LocalScreen />, { calls });
    expect(await screen.findByText(/Bath · 19 km away/)).toBeTruthy();
    expect(screen.getByText('Bristol · In town')).toBeTruthy();
    expect(store.runtime.call).toHaveBeenCalledWith('nearestTown', { lat: 51.44, lng: -2.6 });

    const account = anAccount();
    act(() => void store.dispatch(accountChanged({ ...account, circle: { ...account.circle, blocked: ['ada'] } })));
    expect(screen.queryByText('Chirp weir')).toBeNull();
  });

  test('falls back to the picker when location is refused', async () => {
    permit('denied');
    await renderScreen(<LocalScreen />, { calls });
    expect(await screen.findByText(/Location is off/)).toBeTruthy();
    expect(screen.getByText('Settings')).toBeTruthy();
    await pickBath();
    expect(await screen.findByText('Bristol · 19 km away')).toBeTruthy();
  });

  test('starts from the profile’s town without asking for location', async () => {
    await renderScreen(<LocalScreen />, { calls, documents: { get: async () => bath } });
    expect(await screen.findByText('Bristol · 19 km away')).toBeTruthy();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['device', 'Bristol'],
    ['picked', 'Bath'],
  ])('after a move from Bath, a %s town becomes %s', async (source, city) => {
    await renderScreen(<LocalScreen />, { calls, database: await deviceThatLastUsed(bath, source) });
    await pass(100);
    expect(screen.getByHintText('Choose another town')).toHaveTextContent(new RegExp(`Within 50 km of${city}`));
  });

  test('a late answer from the type-ahead never replaces a newer one', async () => {
    permit('denied');
    const searchTowns = ({ query }) =>
      query === 'b' ? new Promise((answer) => setTimeout(answer, 5000, [bristol])) : [bath];
    await renderScreen(<LocalScreen />, { calls: { searchTowns } });
    for (const typed of ['b', 'bath']) {
      fireEvent.changeText(await screen.findByLabelText('Town or city'), typed);
      await pass(3000);
    }
    expect(screen.getByText('Bath')).toBeTruthy();
    expect(screen.queryByText('Bristol')).toBeNull();
  });
});

describe('a report’s town', () => {
  function Field() {
    const [town, setTown] = useState(null);
    return <ReportTownField town={town} onChange={setTown} />;
  }
  const chosen = (city) => screen.findByLabelText(`${city}, England, United Kingdom. Change town`);

  test('comes from the device', async () => {
    await renderScreen(<Field />, { calls });
    expect(await chosen('Bristol')).toBeTruthy();
  });

  test('is picked when the position never comes', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await renderScreen(<Field />, { calls });
    expect(await screen.findByText('Finding your town…')).toBeTruthy();
    await pass(8000);
    await pickBath();
    expect(await chosen('Bath')).toBeTruthy();
  });

  test('is picked when no town is near', async () => {
    await renderScreen(<Field />, { calls: { ...calls, nearestTown: () => null } });
    expect(await screen.findByText(/no town close to you/)).toBeTruthy();
    await pickBath();
    expect(await chosen('Bath')).toBeTruthy();
  });

  test('once picked, is not replaced by a slow position', async () => {
    Location.getCurrentPositionAsync.mockImplementation(
      () => new Promise((answer) => setTimeout(answer, 6000, { coords: { latitude: 51.44, longitude: -2.6 } })),
    );
    await renderScreen(<Field />, { calls });
    fireEvent.press(await screen.findByText('Finding your town…'));
    await pickBath();
    await pass(6000);
    expect(await chosen('Bath')).toBeTruthy();
  });

  test('is the last one used when the server is out of reach', async () => {
    await renderScreen(<Field />, { database: await deviceThatLastUsed(bath, 'device') });
    expect(await chosen('Bath')).toBeTruthy();
    expect(screen.queryByLabelText('Town or city')).toBeNull();
  });
});
