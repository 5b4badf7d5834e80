import { initializeApp } from 'firebase/app';
import { z } from 'zod';

import { mountConsole, showSetupProblem } from './mount';
import { createStaffAuth } from './session';

const required = z.string().min(1);

const { data: settings, error } = z
  .object({
    EXPO_PUBLIC_FIREBASE_API_KEY: required,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
    EXPO_PUBLIC_FUNCTIONS_URL: required,
    EXPO_PUBLIC_OIDC_ISSUER: required,
    EXPO_PUBLIC_OIDC_CLIENT_ID: required,
    EXPO_PUBLIC_OIDC_PROVIDER_ID: required,
  })
  .safeParse(process.env);

if (error) {
  const missing = error.issues.map(({ path }) => path.join()).join(', ');
  showSetupProblem(`These settings are missing: ${missing}. Set them in .env and build again.`);
} else {
  const app = initializeApp({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  mountConsole({
    auth: createStaffAuth(app),
    functionsUrl: settings.EXPO_PUBLIC_FUNCTIONS_URL,
    issuer: settings.EXPO_PUBLIC_OIDC_ISSUER,
    clientId: settings.EXPO_PUBLIC_OIDC_CLIENT_ID,
    providerId: settings.EXPO_PUBLIC_OIDC_PROVIDER_ID,
  });
}
