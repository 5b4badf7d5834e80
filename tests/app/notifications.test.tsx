import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NotificationsScreen } from '@/components/notifications/NotificationsScreen';
import { NotificationSwitchesScreen } from '@/components/notifications/NotificationSwitchesScreen';
import { type Notification, NOTIFICATIONS_PAGE_SIZE } from '@/domain/notifications/notification';
import { anEntry, aPushService } from '@/tests/lib/notifications/samples';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aUser } from '@/tests/support/samples';

const phone = jest.mocked(ExpoNotifications);
const getNotifiedItems = ({ users, chirps }: { users: string[]; chirps: string[] }) => ({
  bundle: { users: users.map((id) => aUser(id)), chirps: chirps.map((id) => aChirp(id)) },
});
const showing = (entries: Notification[]) =>
  jest.fn((_query, emit) => {
    emit(entries);
    return () => undefined;
  });

it('groups likes across pages, and opens their Chirp', async () => {
  const likes = Array.from({ length: NOTIFICATIONS_PAGE_SIZE + 2 }, (_, n) => anEntry(`e${n}`, { actorId: `fan${n}` }));
  const { currentPath } = await renderScreen(<NotificationsScreen />, {
    calls: { getNotifiedItems },
    documents: { watchList: showing(likes.slice(0, -2)), list: jest.fn().mockResolvedValue(likes.slice(-2)) },
  });
  fireEvent.press(await screen.findByText(/Fan0 and 16 others liked your Chirp/));
  expect(currentPath()).toBe('/chirp/c1');
});

it('says that loading failed, and tries again', async () => {
  await renderScreen(<NotificationsScreen />, {
    calls: { getNotifiedItems: jest.fn(getNotifiedItems).mockRejectedValueOnce(new Error('Network Error') as never) },
    documents: { watchList: showing([anEntry('a')]) },
  });
  fireEvent.press(await screen.findByText('Try again'));
  expect(await screen.findByText(/Ada liked your Chirp/)).toBeOnTheScreen();
});

it('shows the system’s prompt only after the person has said yes', async () => {
  await renderScreen(<NotificationsScreen />, { services: { push: aPushService() } });
  const turnOn = await screen.findByText('Turn on');
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(turnOn));
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(screen.queryByText('Turn on')).toBeNull();
});

it('links to settings when pushes were refused, and puts back a switch that could not be saved', async () => {
  phone.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  const merge = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Network Error'));
  await renderScreen(<NotificationSwitchesScreen />, { services: { push: aPushService() }, documents: { merge } });
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();

  for (const name of ['Likes', 'Reposts']) await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
  expect(merge).toHaveBeenCalledWith('notificationSettings/viewer', { like: false });
  expect(screen.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Reposts' })).toBeChecked();
});

it('keeps the @ of a mention at its start, in a right-to-left Chirp and its correction', async () => {
  const chirp = aChirp('c1', { text: 'شكرًا @maya', correction: { text: 'أقصد @owen', at: 1 } });
  await renderScreen(<NotificationsScreen />, {
    calls: { getNotifiedItems: () => ({ bundle: { users: [aUser('ada')], chirps: [chirp] } }) },
    documents: { watchList: showing([anEntry('a')]) },
  });
  expect(await screen.findByText('شكرًا \u2068@maya\u2069')).toBeOnTheScreen();
  expect(screen.getByText('Correction: أقصد \u2068@owen\u2069')).toBeOnTheScreen();
});
