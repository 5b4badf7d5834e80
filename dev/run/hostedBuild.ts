import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import express, { type Express } from 'express';
import staticGzip from 'express-static-gzip';

/** Serves a built single-page app as a web host would: gzipped ahead of time, with files named by their hash cached for good. */
export function hostedBuild(folder: string): Express {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(folder, name);
    if (/\.(js|css|wasm)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  const lifetimeOf = (file: string): string => (/[0-9a-f]{32}/.test(file) ? 'max-age=31536000, immutable' : 'no-cache');
  return express()
    .use(
      staticGzip(folder, {
        index: false,
        serveStatic: { setHeaders: (response, file) => response.setHeader('Cache-Control', lifetimeOf(file)) },
      }),
    )
    .use((request, response) =>
      /\.\w+$/.test(request.path) ? response.sendStatus(404) : response.sendFile('index.html', { root: folder }),
    );
}
