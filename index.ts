import '@expo/metro-runtime';

import { ctx } from 'expo-router/_ctx';
import { initializeApp } from 'firebase/app';

import { showSetupProblem, startApp } from '@/components/shell/startApp';
import { systemClock } from '@/domain/time';
import { connectFirebase } from '@/lib/firebase/connection';
import { createAuth } from '@/lib/firebase/createAuth';
import { startCrashReports } from '@/lib/services/crashReports';
import type { AppServices } from '@/lib/services/services';
import { readSettings, type Settings } from '@/lib/services/settings';

function productionServices(settings: Settings): AppServices {
  const app = initializeApp({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const auth = createAuth(app);
  return {
    firebase: connectFirebase(auth, settings.EXPO_PUBLIC_FUNCTIONS_URL, async () =>
      (await import('@/lib/firebase/firestoreDocuments')).createFirestoreDocuments(auth),
    ),
    signInProvider: {
      issuer: settings.EXPO_PUBLIC_OIDC_ISSUER,
      clientId: settings.EXPO_PUBLIC_OIDC_CLIENT_ID,
      providerId: settings.EXPO_PUBLIC_OIDC_PROVIDER_ID,
    },
    clock: systemClock,
    // Wrenwire names no media or push vendor: docs/deploying.md says how to hand an adapter in here.
    media: null,
    push: null,
    contactEmail: settings.EXPO_PUBLIC_CONTACT_EMAIL,
    webUrl: settings.EXPO_PUBLIC_WEB_URL.replace(/\/$/, ''),
  };
}

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
const read = readSettings();
if ('problem' in read) showSetupProblem(read.problem);
else startApp(productionServices(read.settings), ctx);
