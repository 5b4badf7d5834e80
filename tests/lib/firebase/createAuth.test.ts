import * as SecureStore from 'expo-secure-store';
import { deleteApp, initializeApp } from 'firebase/app';

import { createAuth } from '@/lib/firebase/createAuth';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('on a phone the session is looked for in the keychain, under a key that it accepts', async () => {
  const app = initializeApp({ apiKey: 'key' });
  await createAuth(app).authStateReady();
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('firebase_authUser_key__DEFAULT_');
  await deleteApp(app);
});
