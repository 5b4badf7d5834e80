import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { hostedBuild } from '@/dev/run/hostedBuild';
import { statePath } from '@/dev/stateFolder';
import { devTracesIn } from '@/scripts/support/releaseCheck';
import { readEnvFile } from '@/scripts/support/releaseSettings';
import { exportWeb } from '@/scripts/support/webExport';

import { expect, test } from './fixtures';

const settings = readEnvFile('.env.example');
const issuer = settings.EXPO_PUBLIC_OIDC_ISSUER;

test('the production entry starts, reaches sign-in and makes a correct request to its provider', async ({
  page,
  context,
}) => {
  test.setTimeout(10 * 60_000);
  const output = statePath('release');
  await exportWeb('.', output, { env: settings });
  expect(devTracesIn(output)).toEqual([]);
  const server = hostedBuild(output).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  // The provider and Firebase are answered inside the browser, so nothing leaves this computer.
  let asked: Record<string, string>;
  let exchanged: Record<string, string>;
  await context.route(
    (url) => url.origin !== origin,
    (route) => route.abort(),
  );
  await context.route(`${issuer}/.well-known/openid-configuration`, (route) =>
    route.fulfill({ json: { authorization_endpoint: `${issuer}/authorize`, token_endpoint: `${issuer}/token` } }),
  );
  await context.route(`${issuer}/authorize*`, (route) => {
    asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    return route.fulfill({
      contentType: 'text/html',
      body: `<a href="${asked.redirect_uri}?code=the-code&state=${asked.state}">Allow</a>`,
    });
  });
  await context.route(`${issuer}/token`, (route) => {
    exchanged = route.request().postDataJSON();
    return route.fulfill({ json: { access_token: 'access', id_token: 'the-id-token' } });
  });

  await page.goto(origin);
  const [provider] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in' }).click(),
  ]);
  const [toFirebase] = await Promise.all([
    page.waitForRequest(/accounts:signInWithIdp/),
    provider.getByText('Allow').click(),
  ]);

  const client = { client_id: settings.EXPO_PUBLIC_OIDC_CLIENT_ID, redirect_uri: `${origin}/sign-in` };
  expect(exchanged).toMatchObject({ ...client, grant_type: 'authorization_code', code: 'the-code' });
  expect(asked).toMatchObject({
    ...client,
    response_type: 'code',
    scope: 'openid profile',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(exchanged.code_verifier).digest('base64url'),
  });
  expect(toFirebase.url()).toBe(
    `https://identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=${settings.EXPO_PUBLIC_FIREBASE_API_KEY}`,
  );
  expect(Object.fromEntries(new URLSearchParams(toFirebase.postDataJSON().postBody))).toEqual({
    id_token: 'the-id-token',
    providerId: settings.EXPO_PUBLIC_OIDC_PROVIDER_ID,
  });
});
