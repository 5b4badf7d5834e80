import * as SecureStore from 'expo-secure-store';
import type { FirebaseApp } from 'firebase/app';
import { type Auth, getReactNativePersistence, initializeAuth } from 'firebase/auth';

// Firebase's keys hold colons and brackets, which the keychain refuses.
const keychainKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

/** On phones Firebase keeps the session in memory unless it is given somewhere to put it. */
export function createAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, {
    persistence: getReactNativePersistence({
      getItem: (key) => SecureStore.getItemAsync(keychainKey(key)),
      setItem: (key, value) => SecureStore.setItemAsync(keychainKey(key), value),
      removeItem: (key) => SecureStore.deleteItemAsync(keychainKey(key)),
    }),
  });
}
