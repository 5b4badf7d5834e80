// A phone that has not been asked yet.
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const unregisterForNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
