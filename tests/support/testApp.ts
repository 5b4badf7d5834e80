import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import type { AccountView } from '@/domain/account/account';
import type { Bundle } from '@/domain/bundle';
import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import { systemClock } from '@/domain/time';
import { accountChanged } from '@/lib/account/sessionSlice';
import type { Documents } from '@/lib/firebase/documents';
import type { Identity } from '@/lib/firebase/identity';
import type { AppServices } from '@/lib/services/services';
import { bundleReceived } from '@/lib/store/actions';
import { createAppStore } from '@/lib/store/store';

import { anAccount } from './samples';

export interface TestAppOptions {
  /** Who is signed in: by default the member `viewer`. With null, the session is the test's to start. */
  account?: AccountView | null;
  bundle?: Bundle;
  /** A function that is not given fails, as it does with no connection. */
  calls?: { [Name in CallName]?: (input: CallInput<Name>) => CallOutput<Name> | Promise<CallOutput<Name>> };
  /** By default the database is empty and takes every write. Each method is a `jest.fn`. */
  documents?: Partial<Documents>;
  identity?: Partial<Identity>;
  services?: Partial<AppServices>;
  database?: ReturnType<typeof memoryDatabase>;
}

const running = new Set<() => void>();
afterEach(() => {
  running.forEach((stop) => stop());
  running.clear();
});

function answerOnce(value: unknown) {
  return jest.fn((_target, emit) => {
    emit(value);
    return () => undefined;
  });
}

/** The real store, outbox and SQLite schema, with a pretend server. */
export function createTestApp({
  account = anAccount(),
  bundle = {},
  calls = {},
  documents,
  identity,
  services,
  database = memoryDatabase(),
}: TestAppOptions = {}) {
  const accept = () => jest.fn(async () => undefined);
  const store = createAppStore(
    {
      firebase: {
        identity: {
          watch: () => () => undefined,
          current: () => account && { uid: account.user.id, displayName: null },
          token: async () => 'token',
          signIn: accept(),
          signOut: accept(),
          ...identity,
        },
        call: jest.fn(async (name, input) => {
          if (!calls[name]) throw new Error('Network Error');
          return calls[name](input);
        }),
        documents: {
          get: jest.fn(async () => null),
          list: jest.fn(async () => []),
          watch: answerOnce(null),
          watchList: answerOnce([]),
          createOnce: accept(),
          merge: accept(),
          revise: jest.fn(async (path, change) => {
            const fields = change(await store.runtime.documents.get(path));
            if (fields) await store.runtime.documents.merge(path, fields);
          }),
          update: accept(),
          remove: accept(),
          reconnect: accept(),
          ...documents,
        },
      },
      signInProvider: { issuer: 'https://login.example', clientId: 'wrenwire', providerId: 'oidc.example' },
      clock: systemClock,
      media: null,
      push: null,
      contactEmail: 'support@wrenwire.example',
      webUrl: 'https://wrenwire.example',
      ...services,
    },
    database,
    async () => (await import('@/lib/features')).APP_FEATURES,
  );
  if (account) {
    store.dispatch(bundleReceived({ users: [account.user] }));
    store.dispatch(accountChanged(account));
    void store.runtime.outbox.start();
  }
  store.dispatch(bundleReceived(bundle));
  running.add(() => store.runtime.outbox.setOnline(false));
  return store;
}
