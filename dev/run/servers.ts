import { once } from 'node:events';

import cors from 'cors';
import express, { type Express } from 'express';

import { PORTS } from '@/dev/addresses';
import { clockOffset } from '@/dev/clock/serverClock';
import { createMediaRouter } from '@/dev/media/router';
import { createPublishersRouter } from '@/dev/publishers/router';
import { createSignInRouter } from '@/dev/signIn/router';
import type { ServerContext } from '@/functions/src/core/feature';

import { hostedBuild } from './hostedBuild';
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

export function serveBuild(folder: string, port: number): Promise<void> {
  return listen(hostedBuild(folder), port);
}
