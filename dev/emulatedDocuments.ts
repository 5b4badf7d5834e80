import type { FirebaseApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { Documents } from '@/lib/firebase/documents';
import { createFirestoreDocuments } from '@/lib/firebase/firestoreDocuments';

import { HOST, PORTS } from './addresses';

export function emulatedDocuments(app: FirebaseApp): Documents {
  connectFirestoreEmulator(getFirestore(app), HOST, PORTS.firestore);
  return createFirestoreDocuments(app);
}
