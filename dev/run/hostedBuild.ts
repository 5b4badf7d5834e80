import compression from 'compression';
import express, { type Express } from 'express';

/** Serves a built single-page app as a web host would: gzipped, with files named by their hash cached for good. */
export function hostedBuild(folder: string): Express {
  return express()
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
}
