// Import this before any Google server library. It points them at the emulators, and keeps them from probing the
// Google Cloud metadata address, which they can do even with detection switched off.
import { PORTS, PROJECT_ID } from './addresses';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST = `127.0.0.1:${PORTS.standIns}`;
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
