import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';
import type { Configuration } from 'oidc-provider';

import { APP_URL, CONSOLE_URL, HOST, PORTS, SIGN_IN_PROVIDER } from '@/dev/addresses';

import { chooserPage } from './chooserPage';

const HOUR_S = 3600;

function configuration(): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const origins = [APP_URL, CONSOLE_URL].flatMap((url) => [url, url.replace('localhost', '127.0.0.1')]);
  return {
    clients: [
      {
        client_id: SIGN_IN_PROVIDER.clientId,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [
          ...origins.map((origin) => `${origin}/sign-in`),
          'wrenwire://sign-in',
          `exp://${HOST}:${PORTS.app}/--/sign-in`,
        ],
      },
    ],
    clientBasedCORS: (_ctx, origin) => origins.includes(origin),
    claims: { openid: ['sub'], profile: ['name'] },
    conformIdTokenClaims: false,
    findAccount: (_ctx, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    interactions: { url: (_ctx, { uid }) => `/oidc/choose/${uid}` },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    ttl: { AccessToken: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S, Grant: HOUR_S },
  };
}

/** A real OpenID provider, so that the app runs its one sign-in flow in development too. */
export async function createSignInRouter(): Promise<Router> {
  const { Provider } = await import('oidc-provider');
  const provider = new Provider(SIGN_IN_PROVIDER.issuer, configuration());

  return Router()
    .get('/choose/:uid', (_request, response) => void response.send(chooserPage()))
    .post('/choose/:uid', urlencoded(), async (request, response) => {
      const { login, refuse } = request.body as { login?: string; refuse?: string };
      if (refuse) return provider.interactionFinished(request, response, { error: 'access_denied' });
      const accountId = login?.trim() || randomUUID();
      const grant = new provider.Grant({ accountId, clientId: SIGN_IN_PROVIDER.clientId });
      grant.addOIDCScope('openid profile');
      return provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    })
    .use(provider.callback());
}
