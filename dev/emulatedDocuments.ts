import type { FirebaseApp } from 'firebase/app';
import { connectFirestoreEmulator, disableNetwork, getFirestore } from 'firebase/firestore';

import type { Documents } from '@/lib/firebase/documents';
import { createFirestoreDocuments } from '@/lib/firebase/firestoreDocuments';

import { HOST, PORTS } from './addresses';

export function emulatedDocuments(app: FirebaseApp): Documents {
  connectFirestoreEmulator(getFirestore(app), HOST, PORTS.firestore);
  // The emulator never notices that a page has gone, and in time stalls on the messages that it queues for it.
  globalThis.addEventListener?.('pagehide', () => void disableNetwork(getFirestore(app)));
  return createFirestoreDocuments(app);
}
