import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { AUTH_URL, FIREBASE_OPTIONS, SIGN_IN_PROVIDER } from '@/dev/addresses';
import type { ServerContext } from '@/functions/src/core/feature';
import { createIdentity } from '@/lib/firebase/identity';

/** Makes the Firebase user that the stand-in provider's login `uid` signs in as. */
export async function createLogin({ auth }: ServerContext, uid: string): Promise<void> {
  await auth.importUsers([{ uid, providerData: [{ uid, providerId: SIGN_IN_PROVIDER.providerId }] }]);
}

/** A client signed in as `uid` with no browser. The Auth emulator takes an ID token's claims unsigned. */
async function signedInAuth(uid: string): Promise<Auth> {
  const auth = initializeAuth(initializeApp(FIREBASE_OPTIONS, randomUUID()));
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  await createIdentity(auth).signIn(SIGN_IN_PROVIDER.providerId, JSON.stringify({ sub: uid }));
  return auth;
}

/** The localStorage entry of a browser that has signed in as `uid`, for tests that are not about signing in. */
export async function browserSession(uid: string): Promise<{ name: string; value: string }> {
  const auth = await signedInAuth(uid);
  const value = JSON.stringify(auth.currentUser);
  await deleteApp(auth.app);
  return { name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`, value };
}
