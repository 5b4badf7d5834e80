// Expo inlines each of these by name at build time, so they cannot be read in a loop.
const REQUIRED = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
  EXPO_PUBLIC_OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
  EXPO_PUBLIC_OIDC_PROVIDER_ID: process.env.EXPO_PUBLIC_OIDC_PROVIDER_ID,
  EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
  EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
};

export type Settings = Record<keyof typeof REQUIRED, string>;

/** A release's settings, or a sentence that names the missing ones. */
export function readSettings(): { settings: Settings } | { problem: string } {
  const missing = Object.entries(REQUIRED).flatMap(([name, value]) => (value ? [] : [name]));
  return missing.length > 0
    ? {
        problem: `These settings are missing: ${missing.join(', ')}. Copy .env.example to .env, fill it in and build again.`,
      }
    : { settings: REQUIRED as Settings };
}
