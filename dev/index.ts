import '@expo/metro-runtime';

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';

import { startApp } from '@/components/shell/startApp';
import { connectFirebase } from '@/lib/firebase/connection';
import { createAuth } from '@/lib/firebase/createAuth';

import { APP_URL, AUTH_URL, FIREBASE_OPTIONS, FUNCTIONS_URL, SIGN_IN_PROVIDER } from './addresses';
import { createAppClock } from './clock/appClock';
import { createLocalMediaStore } from './media/localMediaStore';
import { createLocalPushService } from './push/localPushService';

const app = initializeApp(FIREBASE_OPTIONS);
const auth = createAuth(app);
connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
const firebase = connectFirebase(auth, FUNCTIONS_URL, async () =>
  (await import('./emulatedDocuments')).emulatedDocuments(auth),
);

startApp(
  {
    firebase,
    signInProvider: SIGN_IN_PROVIDER,
    clock: createAppClock(),
    media: createLocalMediaStore(firebase.identity),
    push: createLocalPushService(firebase),
    contactEmail: 'support@wrenwire.example',
    webUrl: APP_URL,
  },
  require.context('../app', true, /\.tsx$/),
);
