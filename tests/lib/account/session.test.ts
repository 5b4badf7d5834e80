import { waitFor } from '@testing-library/react-native';

import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { endSession, startSession } from '@/lib/account/session';
import { selectPhase, selectViewerId } from '@/lib/account/sessionSlice';
import { anAccount } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

function launch(uid: string | null, getAccount?: () => unknown, database = memoryDatabase()) {
  let tell;
  const watch = (listener) => {
    tell = listener;
    return () => undefined;
  };
  const store = createTestApp({
    account: null,
    database,
    calls: { getAccount },
    identity: { watch, current: () => uid && { uid } },
  });
  store.dispatch(startSession());
  tell(uid);
  const reaches = (phase: string) => waitFor(() => expect(selectPhase(store.getState())).toBe(phase));
  return { store, database, reaches, local: store.runtime.local };
}

async function deviceOfAda() {
  const { reaches, database, local } = launch('ada', () => anAccount('ada'));
  await reaches('member');
  await Promise.all([local.writeValue('draft', 'Bridge shut'), local.writeList('feed', ['c1'])]);
  return database;
}

test.each([
  ['signedOut', null, undefined],
  ['onboarding', 'ada', () => null],
  ['member', 'ada', () => anAccount('ada')],
  ['unreachable', 'ada', undefined],
  ['signedOut', 'ada', () => anAccount('ada', { standing: { state: 'deleted', pausedUntil: null } })],
])('a first start reaches %s', (phase, uid, getAccount) => launch(uid, getAccount).reaches(phase));

test('an onboarded person who starts with no connection gets the app, not sign-in or onboarding', async () => {
  const { store, reaches } = launch('ada', undefined, await deviceOfAda());
  await reaches('member');
  expect(selectViewerId(store.getState())).toBe('ada');
});

test('someone else never sees the saved account or its drafts', async () => {
  const { store, reaches, local } = launch('bea', undefined, await deviceOfAda());
  await reaches('unreachable');
  expect(await local.readValue('draft')).toBeNull();
  expect(store.getState().entities.users).toEqual({});
});

test('a session that lapsed loses its saved copies, and keeps its drafts for the same person', async () => {
  const lapsed = launch(null, undefined, await deviceOfAda());
  await lapsed.reaches('signedOut');
  expect(await lapsed.local.readList('feed')).toEqual([]);
  expect(await launch('ada', () => anAccount('ada'), lapsed.database).local.readValue('draft')).toBe('Bridge shut');
});

test('signing out empties the store and the device', async () => {
  const { store, reaches, local } = launch('ada', undefined, await deviceOfAda());
  await reaches('member');
  await store.dispatch(endSession());
  expect(store.getState().entities.users).toEqual({});
  expect(await Promise.all([local.readValue('draft'), local.readValue('account'), local.readList('feed')])).toEqual([
    null,
    null,
    [],
  ]);
});
