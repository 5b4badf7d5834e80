import type { Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { Documents } from '@/lib/firebase/documents';
import { createFirestoreDocuments } from '@/lib/firebase/firestoreDocuments';

import { HOST, PORTS } from './addresses';

export function emulatedDocuments(auth: Auth): Documents {
  connectFirestoreEmulator(getFirestore(auth.app), HOST, PORTS.firestore);
  return createFirestoreDocuments(auth);
}
