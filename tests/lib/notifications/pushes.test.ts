import * as ExpoNotifications from 'expo-notifications';

import { amendAccount } from '@/lib/account/session';
import { goTo } from '@/lib/device/navigation';
import { forgetThisDevice } from '@/lib/notifications/device';
import { notifications } from '@/lib/notifications/feature';
import { deviceChanged } from '@/lib/store/deviceSlice';
import { createTestApp, type TestAppOptions } from '@/tests/support/testApp';

import { anEntry, aPushService } from './samples';

jest.mock('@/lib/device/navigation');

const phone = jest.mocked(ExpoNotifications);
const settled = () => new Promise((resolve) => setTimeout(resolve));
const tap = (data: object) =>
  ({ actionIdentifier: phone.DEFAULT_ACTION_IDENTIFIER, notification: { request: { content: { data } } } }) as never;

function start(options: TestAppOptions = {}) {
  const push = aPushService();
  const store = createTestApp({ services: { push }, ...options });
  store.dispatch(notifications.watch!('viewer'));
  return { store, push };
}

beforeEach(() => {
  jest.clearAllMocks();
  phone.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

it('registers the device without a prompt, and again when the network returns', async () => {
  const registerDevice = jest.fn().mockRejectedValueOnce(new Error('Network Error'));
  const { store } = start({ calls: { registerDevice } });
  for (const online of [false, true]) store.dispatch(deviceChanged({ online }));
  await settled();
  expect(registerDevice.mock.calls).toEqual([[{ token: 'device-token' }], [{ token: 'device-token' }]]);
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('gives up the token and clears the tray at sign-out, even with no connection', async () => {
  const { store } = start();
  await store.dispatch(forgetThisDevice());
  expect(store.runtime.call).toHaveBeenCalledWith('forgetDevice', { token: 'device-token' });
  expect(phone.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('opens the push that started the app, and later ones, but not another person’s or an outside link', () => {
  phone.getLastNotificationResponse.mockReturnValueOnce(tap({ notificationId: 'viewer_a', path: '/chirp/a' }));
  const { store } = start();
  const [onTap] = phone.addNotificationResponseReceivedListener.mock.calls[0];
  onTap(tap({ notificationId: 'viewer2_b', path: '/chat/b' }));
  onTap(tap({ notificationId: 'viewer_c', path: '//elsewhere.example' }));
  onTap(tap({}));
  onTap(tap({ notificationId: 'viewer_d', path: '/news/d' }));
  expect(jest.mocked(goTo).mock.calls).toEqual([['/chirp/a'], ['/news/d']]);
  expect(store.runtime.documents.update).toHaveBeenCalledWith({ 'notifications/viewer_a': { read: true } });
});

it('interrupts the open app for the viewer’s breaking news alone', () => {
  const { store, push } = start();
  const [onMessage] = push.onMessage.mock.calls[0];
  const news = { notificationId: 'viewer_a', type: 'breaking', title: '', body: 'Bridge shut', path: '/news/a' };
  onMessage({ ...news, type: 'like' });
  onMessage({ ...news, notificationId: 'ada_a' });
  expect(store.getState().toast).toBeNull();
  onMessage(news);
  expect(store.getState().toast).toMatchObject({ message: 'Breaking: Bridge shut', href: '/news/a' });
});

it('takes a blocked person’s entries off the badge', () => {
  const { store } = start();
  const [, emit] = jest.mocked(store.runtime.documents.watchList).mock.calls[0];
  emit([anEntry('a'), anEntry('b', { actorId: 'troll' })]);
  expect(store.getState().badges.notifications).toBe(2);
  store.dispatch(amendAccount({ circle: { following: [], blocked: ['troll'] } }));
  expect(store.getState().badges.notifications).toBe(1);
});
