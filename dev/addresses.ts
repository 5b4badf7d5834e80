export const PROJECT_ID = 'demo-wrenwire';

/** The first four are repeated in firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  app: 8081,
  console: 8082,
  standIns: 8083,
  inspector: 9229,
} as const;

/** `npm run dev -- --lan` sets this to the computer's address on its network, so that a phone can connect. */
export const HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1';

export const APP_URL = `http://localhost:${PORTS.app}`;
export const CONSOLE_URL = `http://localhost:${PORTS.console}`;
export const STAND_INS_URL = `http://${HOST}:${PORTS.standIns}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

export const FIREBASE_OPTIONS = { apiKey: 'emulated', projectId: PROJECT_ID };
export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const SIGN_IN_PROVIDER = { issuer: `${STAND_INS_URL}/oidc`, clientId: 'wrenwire', providerId: 'oidc.wrenwire' };
