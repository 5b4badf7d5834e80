import { type ErrorEvent, init } from '@sentry/react-native';
import Constants from 'expo-constants';

export { captureException } from '@sentry/react-native';

/** Keeps the kind of error and its stack. Messages, addresses and extras can all quote a person's text, place or token. */
function withoutPersonalData({
  request,
  user,
  extra,
  breadcrumbs,
  message,
  transaction,
  ...event
}: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(({ value, ...exception }) => exception);
  return { ...event, exception: { values } };
}

export function initSentry(dsn: string): void {
  init({
    dsn,
    release: `wrenwire@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}
