import { configureStore, type Store, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { createLocalStore, type DatabaseFile, type LocalStore } from '@/db/localStore';
import type { FirebaseConnection } from '@/lib/firebase/connection';
import type { OutboxKind } from '@/lib/outbox/entry';
import { Outbox } from '@/lib/outbox/outbox';
import { outboxChanged } from '@/lib/outbox/outboxSlice';
import type { AppServices } from '@/lib/services/services';

import { sessionEnded } from './actions';
import type { AppFeature, Courier } from './appFeature';
import { rootReducer } from './rootReducer';
import { toastError } from './toastsSlice';

/** What every thunk receives as its third argument. */
export interface Runtime extends Omit<AppServices, 'firebase'>, FirebaseConnection {
  local: LocalStore;
  outbox: Outbox;
  /** Calls `listener` after every change to the store. */
  subscribe(listener: () => void): () => void;
  loadFeatures(): Promise<readonly AppFeature[]>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch; runtime: Runtime };

function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  return rootReducer(
    state && sessionEnded.match(action) ? { device: state.device, toast: state.toast } : state,
    action,
  );
}

export function createAppStore(
  { firebase, ...services }: AppServices,
  database: DatabaseFile,
  loadFeatures: Runtime['loadFeatures'],
): AppStore {
  async function courierFor(kind: OutboxKind): Promise<Courier<OutboxKind>> {
    const courier = (await loadFeatures()).find(({ couriers }) => couriers?.[kind])?.couriers?.[kind];
    if (!courier) throw new Error(`No feature delivers "${kind}".`);
    return courier;
  }

  const local = createLocalStore(
    database,
    () =>
      store.dispatch(
        toastError('Saved items on this device were damaged and have been cleared, with anything unsent.'),
      ),
    (): void => void outbox.restore(),
  );
  const outbox = new Outbox({
    local,
    clock: services.clock,
    deliver: async (entry): Promise<void> => store.dispatch((await courierFor(entry.kind)).deliver(entry)),
    onChange: (entries): void => void store.dispatch(outboxChanged(entries)),
    onGaveUp: (entry): void =>
      void courierFor(entry.kind).then(
        ({ gaveUp }) => gaveUp && store.dispatch(gaveUp(entry)),
        () => store.dispatch(toastError('Something couldn’t be sent. It will be tried again when you reconnect.')),
      ),
    onUnsaved: (): void =>
      void store.dispatch(toastError('Couldn’t save that on this device. Keep Wrenwire open until it’s sent.')),
  });
  const runtime: Runtime = {
    ...services,
    ...firebase,
    local,
    outbox,
    loadFeatures,
    subscribe: (listener) => store.subscribe(listener),
  };

  const store: AppStore = {
    ...configureStore({
      reducer,
      // Both checks walk the whole state on every action, which makes a long feed stutter in development.
      middleware: (defaults) =>
        defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }),
    }),
    runtime,
  };
  return store;
}
