import type { FirebaseApp } from 'firebase/app';
import {
  type Auth,
  browserSessionPersistence,
  initializeAuth,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { OidcClient, WebStorageStateStore } from 'oidc-client-ts';

import { type CallInput, type Caller, type CallName, type CallOutput, deployedName } from '@/domain/calls';
import { Refusal, type RefusalReason } from '@/domain/refusal';

/** What an entry hands to the console. The last three describe the OpenID provider. */
export interface ConsoleServices {
  auth: Auth;
  functionsUrl: string;
  issuer: string;
  clientId: string;
  providerId: string;
}

export type Arrival = 'signedIn' | 'signedOut' | 'failed';

export interface Session {
  call: Caller;
  /** Finishes a sign-in if the provider has just sent the browser back. */
  arrive(): Promise<Arrival>;
  /** Leaves for the provider's page. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
}

const RETURN_PATH = '/sign-in';

/** A moderator's session ends with the browser tab. */
export function createStaffAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, { persistence: browserSessionPersistence });
}

function createCaller({ auth, functionsUrl }: ConsoleServices): Caller {
  const functions = getFunctions(auth.app);
  return async <Name extends CallName>(name: Name, input: CallInput<Name>) => {
    const url = `${functionsUrl.replace(/\/$/, '')}/${deployedName(name)}`;
    try {
      return (await httpsCallableFromURL<CallInput<Name>, CallOutput<Name>>(functions, url)(input)).data;
    } catch (error) {
      const reason = error instanceof FunctionsError ? (error.details as RefusalReason | undefined) : undefined;
      throw reason ? new Refusal(reason.code, reason.message) : error;
    }
  };
}

export function createSession(services: ConsoleServices): Session {
  const { auth, issuer, clientId, providerId } = services;
  const provider = new OidcClient({
    authority: issuer,
    client_id: clientId,
    redirect_uri: location.origin + RETURN_PATH,
    scope: 'openid profile',
    prompt: 'login',
    stateStore: new WebStorageStateStore({ store: sessionStorage }),
  });

  async function finishSignIn(): Promise<void> {
    const answer = location.href;
    history.replaceState(null, '', '/');
    const { id_token: idToken, userState: wantedPage } = await provider.processSigninResponse(answer);
    await signInWithCredential(auth, new OAuthProvider(providerId).credential({ idToken }));
    if (typeof wantedPage === 'string') history.replaceState(null, '', `/${wantedPage}`);
  }

  return {
    call: createCaller(services),
    async arrive() {
      try {
        await (location.pathname === RETURN_PATH ? finishSignIn() : auth.authStateReady());
        return auth.currentUser ? 'signedIn' : 'signedOut';
      } catch {
        return 'failed';
      }
    },
    signIn: async () => location.assign((await provider.createSigninRequest({ state: location.hash })).url),
    async signOut() {
      await auth.signOut();
      location.assign('/');
    },
  };
}
