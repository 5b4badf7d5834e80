import { type Auth, OAuthProvider, signInWithCredential } from 'firebase/auth';

import type { Stop } from './documents';

/** Who is signed in to Firebase. */
export interface Identity {
  /** Calls back once the kept session is known, and at every change. */
  watch(onChange: (uid: string | null) => void): Stop;
  current(): { uid: string; displayName: string | null } | null;
  /** The ID token, refreshed when it is near its end or when asked. */
  token(forceRefresh?: boolean): Promise<string>;
  signIn(providerId: string, idToken: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createIdentity(auth: Auth): Identity {
  return {
    watch: (onChange) => auth.onAuthStateChanged((user) => onChange(user?.uid ?? null)),
    current: () => auth.currentUser,
    async token(forceRefresh) {
      await auth.authStateReady();
      if (!auth.currentUser) throw new Error('Nobody is signed in.');
      return auth.currentUser.getIdToken(forceRefresh);
    },
    async signIn(providerId, idToken) {
      await signInWithCredential(auth, new OAuthProvider(providerId).credential({ idToken }));
    },
    signOut: () => auth.signOut(),
  };
}
