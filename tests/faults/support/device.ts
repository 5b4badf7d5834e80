import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { AUTH_URL, FIREBASE_OPTIONS, SIGN_IN_PROVIDER } from '@/dev/addresses';
import { type FaultyLink, startFaultyLink } from '@/dev/faults/faultyLink';
import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import type { World } from '@/dev/harness/world';
import { fromStored } from '@/domain/stored';
import { systemClock } from '@/domain/time';
import { runTriggers } from '@/functions/src/core/run';
import { accountChanged } from '@/lib/account/sessionSlice';
import { messageCourier } from '@/lib/chat/sendMessage';
import { chirps } from '@/lib/chirps/feature';
import { events } from '@/lib/events/feature';
import { createFirestoreDocuments } from '@/lib/firebase/firestoreDocuments';
import { createIdentity } from '@/lib/firebase/identity';
import { markCourier } from '@/lib/marks/marks';
import { takeBackCourier } from '@/lib/outbox/takeBack';
import { people } from '@/lib/people/feature';
import { reels } from '@/lib/reels/feature';
import { type AppStore, createAppStore } from '@/lib/store/store';
import { joinedRules } from '@/scripts/support/firestoreFiles';
import { anAccount } from '@/tests/support/samples';
import { freshWorld } from '@/tests/support/world';

/** A tenth of the app's own, so that a stalled write is given up on soon. */
const REQUEST_TIMEOUT_MS = 1500;

/** The app without its screens: store, outbox, couriers, SQLite and the Firebase SDK, behind a link of its own. */
export interface Device {
  uid: string;
  link: FaultyLink;
  store: AppStore;
  /** Kills the app in the middle of whatever it is doing, and starts it again with only its database. */
  restart(): Promise<void>;
  /** Resolves when nothing in the outbox is still being sent. */
  idle(): Promise<void>;
}

async function launch(world: World, login: string, link: FaultyLink, database: ReturnType<typeof memoryDatabase>) {
  const app = initializeApp({ ...FIREBASE_OPTIONS, projectId: world.projectId }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  const identity = createIdentity(auth);
  await identity.signIn(SIGN_IN_PROVIDER.providerId, JSON.stringify({ sub: login }));
  const { uid } = identity.current()!;
  connectFirestoreEmulator(getFirestore(app), '127.0.0.1', link.port);

  // A killed app's listeners would go on reconnecting, since the test's process lives on.
  let die: (reason: Error) => void;
  const death = new Promise<Error>((resolve) => (die = resolve));
  const gateway = createFirestoreDocuments(auth, REQUEST_TIMEOUT_MS);
  const documents: typeof gateway = {
    ...gateway,
    watch(path, onDoc, onError) {
      const stop = gateway.watch(path, onDoc, onError);
      void death.then(onError).then(stop);
      return stop;
    },
  };
  const store = createAppStore(
    { firebase: { identity, documents, call: (name, input) => world.call(uid, name, input) }, clock: systemClock },
    database,
    async () => [
      chirps,
      events,
      people,
      reels,
      { couriers: { message: messageCourier, mark: markCourier, takeBack: takeBackCourier } },
    ],
  );
  store.dispatch(accountChanged(anAccount(uid)));
  await store.runtime.local.claim(uid);
  await store.runtime.outbox.start();

  async function kill() {
    store.runtime.outbox.stop();
    die(new Error('Killed'));
    link.cut();
    await deleteApp(app);
  }
  return { uid, store, kill };
}

/** A world for each test that has the project's rules and admits Chirps as they arrive. */
export function worldWithDevices() {
  const cleanups: (() => unknown)[] = [];
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  });
  const world = freshWorld();

  beforeEach(async () => {
    // The SDK logs every broken connection.
    setLogLevel('silent');
    await initializeTestEnvironment({ projectId: world.projectId, firestore: { rules: joinedRules() } });
    const admissions: Promise<void>[] = [];
    const submissions = world.db.collection('chirps').orderBy('waitedMs');
    const stop = submissions.onSnapshot((snapshot) => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added'))
        admissions.push(
          runTriggers(world.ctx, 'chirps', { id: doc.id, path: doc.ref.path, before: null, after: fromStored(doc) }),
        );
    });
    cleanups.push(() => Promise.all(admissions), stop);
  });

  async function newDevice(): Promise<Device> {
    const [login, link, database] = [randomUUID(), await startFaultyLink(REQUEST_TIMEOUT_MS), memoryDatabase()];
    const device = {
      link,
      ...(await launch(world, login, link, database)),
      async restart() {
        await device.kill();
        Object.assign(device, await launch(world, login, link, database));
      },
      idle: () =>
        new Promise<void>((resolve) => {
          const unsubscribe = device.store.subscribe(check);
          function check() {
            if (device.store.getState().outbox.some(({ state }) => state === 'sending')) return;
            unsubscribe();
            resolve();
          }
          check();
        }),
    };
    cleanups.push(link.close, () => device.kill());
    await world.addMember({ id: device.uid });
    return device;
  }
  return { world, newDevice };
}
