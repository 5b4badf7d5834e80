import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';

import { mountConsole } from '@/console/mount';
import { createStaffAuth } from '@/console/session';
import { AUTH_URL, FIREBASE_OPTIONS, FUNCTIONS_URL, SIGN_IN_PROVIDER } from '@/dev/addresses';

const auth = createStaffAuth(initializeApp(FIREBASE_OPTIONS));
connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });

mountConsole({ auth, functionsUrl: FUNCTIONS_URL, ...SIGN_IN_PROVIDER });
