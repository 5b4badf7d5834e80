import {
  AuthRequest,
  type DiscoveryDocument,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import { useCallback, useEffect, useRef, useState } from 'react';

import { withTimeout } from '@/lib/firebase/timeout';
import type { SignInProvider } from '@/lib/services/services';
import { useRuntime } from '@/lib/store/hooks';

interface Prepared {
  request: AuthRequest;
  discovery: DiscoveryDocument;
}

const PROBLEMS = {
  unreachable: 'Couldn’t reach the sign-in service. Check your connection and try again.',
  refused: 'The sign-in service didn’t let you in. Try again.',
  closed: 'Sign-in was closed before it finished.',
  blocked: 'Your browser blocked the sign-in window. Allow pop-ups for Wrenwire and try again.',
};

async function prepare({ issuer, clientId }: SignInProvider): Promise<Prepared> {
  const discovery = await withTimeout(fetchDiscoveryAsync(issuer));
  const request = new AuthRequest({
    clientId,
    redirectUri: makeRedirectUri({ path: 'sign-in' }),
    scopes: ['openid', 'profile'],
    // Otherwise the provider's own session would sign the last person straight back in.
    prompt: Prompt.Login,
  });
  await request.makeAuthUrlAsync(discovery);
  return { request, discovery };
}

/** The provider's code flow with PKCE, whose ID token then signs in to Firebase. */
export function useProviderSignIn(): { signIn(): void; busy: boolean; problem: string | null } {
  const { signInProvider, identity } = useRuntime();
  const [state, setState] = useState<{ busy: boolean; problem: string | null }>({ busy: false, problem: null });
  const prepared = useRef<Promise<Prepared | null> | null>(null);

  // Made ahead of the tap, because a browser lets a pop-up open only straight after one.
  const prepareNext = useCallback(
    () => void (prepared.current = prepare(signInProvider).catch(() => null)),
    [signInProvider],
  );
  useEffect(prepareNext, [prepareNext]);

  async function runFlow(): Promise<string | null> {
    const { request, discovery } = (await prepared.current) ?? (await prepare(signInProvider));
    const answer = await request.promptAsync(discovery);
    if (answer.type !== 'success') return answer.type === 'error' ? PROBLEMS.refused : PROBLEMS.closed;

    const { clientId, redirectUri, codeVerifier = '' } = request;
    const exchange = {
      clientId,
      redirectUri,
      code: answer.params.code ?? '',
      extraParams: { code_verifier: codeVerifier },
    };
    const { idToken } = await withTimeout(exchangeCodeAsync(exchange, discovery));
    if (!idToken) return PROBLEMS.refused;
    await identity.signIn(signInProvider.providerId, idToken);
    return null;
  }

  async function signIn(): Promise<void> {
    setState({ busy: true, problem: null });
    const problem = await runFlow().catch((error: { code?: string }) =>
      error.code === 'ERR_WEB_BROWSER_BLOCKED' ? PROBLEMS.blocked : PROBLEMS.unreachable,
    );
    setState({ busy: false, problem });
    if (problem) prepareNext();
  }

  return { ...state, signIn: () => void signIn() };
}
