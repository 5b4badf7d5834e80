import { captureException, init } from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';

import { reportCrash, startCrashReports } from '@/lib/services/crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('Sentry is off without a DSN, starts once with one, and gets no text, place or token', async () => {
  startCrashReports('');
  reportCrash(new Error('unreported'));
  startCrashReports('https://key@sentry.example/1');
  startCrashReports('https://key@sentry.example/1');
  reportCrash(new Error('reported'));
  await waitFor(() => expect(jest.mocked(captureException).mock.calls).toEqual([[new Error('reported')]]));
  expect(init).toHaveBeenCalledTimes(1);

  const stacktrace = { frames: [{ function: 'post' }] };
  const sent = jest.mocked(init).mock.calls[0][0].beforeSend({
    message: 'At the weir',
    request: { url: '/sign-in?code=secret' },
    user: { id: 'ada' },
    extra: { lat: 51.4 },
    breadcrumbs: [{ message: 'At the weir' }],
    exception: { values: [{ type: 'TypeError', value: 'At the weir', stacktrace }] },
  });
  expect(sent).toEqual({ exception: { values: [{ type: 'TypeError', stacktrace }] } });
});
