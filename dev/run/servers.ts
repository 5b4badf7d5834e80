import { once } from 'node:events';

import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';

import { PORTS } from '@/dev/addresses';
import { clockOffset } from '@/dev/clock/serverClock';
import { createMediaRouter } from '@/dev/media/router';
import { createPublishersRouter } from '@/dev/publishers/router';
import { createSignInRouter } from '@/dev/signIn/router';
import type { ServerContext } from '@/functions/src/core/feature';

import { runJobInTurn } from './jobs';
import { listenAddress } from './lan';
import { onEnd } from './lifetime';

async function listen(app: Express, port: number): Promise<void> {
  const server = app.listen(port, listenAddress());
  onEnd(() => server.close().closeAllConnections());
  await once(server, 'listening');
}

export async function serveStandIns(ctx: ServerContext): Promise<void> {
  const app = express()
    .use('/oidc', await createSignInRouter())
    .use(cors({ maxAge: 600 }))
    .use('/media', createMediaRouter(ctx))
    .use('/publishers', createPublishersRouter(ctx.clock))
    .get('/clock', (_request, response) => void response.json(clockOffset()))
    .post('/jobs/:name', async (request, response) => {
      await runJobInTurn(ctx, request.params.name);
      response.sendStatus(204);
    });
  await listen(app, PORTS.standIns);
}

/** Serves a built single-page app as a web host would: gzipped, with files named by their hash cached for good. */
export function serveBuild(folder: string, port: number): Promise<void> {
  const app = express()
    .use((request, _response, next) => {
      // Sizes are compared in gzip, and Brotli would be chosen if it were on offer.
      request.headers['accept-encoding'] = request.acceptsEncodings('gzip') || 'identity';
      next();
    })
    .use(compression())
    .use(
      express.static(folder, {
        setHeaders: (response, file) =>
          response.set('Cache-Control', /[0-9a-f]{32}/.test(file) ? 'max-age=31536000, immutable' : 'no-cache'),
      }),
    )
    .use((request, response) =>
      /\.\w+$/.test(request.path) ? response.sendStatus(404) : response.sendFile('index.html', { root: folder }),
    );
  return listen(app, port);
}
