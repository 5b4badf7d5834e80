import type { Auth } from 'firebase/auth';

import type { Caller } from '@/domain/calls';

import { createCaller } from './caller';
import type { Documents } from './documents';
import { createIdentity, type Identity } from './identity';
import { lazyDocuments } from './lazyDocuments';

export interface FirebaseConnection {
  identity: Identity;
  call: Caller;
  documents: Documents;
}

export function connectFirebase(
  auth: Auth,
  functionsUrl: string,
  loadDocuments: () => Promise<Documents>,
): FirebaseConnection {
  const identity = createIdentity(auth);
  return { identity, call: createCaller(functionsUrl, identity), documents: lazyDocuments(loadDocuments) };
}
