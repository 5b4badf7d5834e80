import type { Clock } from '@/domain/time';
import type { FirebaseConnection } from '@/lib/firebase/connection';

import type { MediaStore } from './mediaStore';
import type { PushService } from './pushService';

/** An OpenID Connect provider with a public client, which Firebase Authentication knows as `providerId`. */
export interface SignInProvider {
  issuer: string;
  clientId: string;
  providerId: string;
}

/** What an entry hands to the app. */
export interface AppServices {
  firebase: FirebaseConnection;
  signInProvider: SignInProvider;
  clock: Clock;
  /** Without one, capture is off and says why. */
  media: MediaStore | null;
  /** Without one, the in-app list still fills. */
  push: PushService | null;
  /** Where people can reach whoever runs this Wrenwire. */
  contactEmail: string;
  /** The web app's address, with no slash at the end, for links that are shared. */
  webUrl: string;
}
