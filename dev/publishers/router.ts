import express, { type ErrorRequestHandler, type Router } from 'express';
import { z } from 'zod';

import type { Clock } from '@/domain/time';
import { articleIdOf, publisherOf } from '@/functions/src/news/desk/identity';

import { controlPage } from './controlPage';
import { readNewsNow } from './controls';
import { feedXml } from './feedXml';
import { type Article, Newsroom } from './newsroom';
import { articleOrderSchema, outageOrderSchema, type PublishedArticle, storyOrderSchema } from './orders';
import { OUTLET_IDS } from './outlets';
import { drawPicture, SCENE_NAMES } from './pictures/drawPicture';

function toPublished({ title, url }: Article): PublishedArticle {
  return { id: articleIdOf(url), title, url, domain: publisherOf(url) };
}

const explainBadOrder: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else if (error instanceof RangeError) response.status(400).type('text').send(error.message);
  else next(error);
};

/** The invented outlets' feeds and pictures, and their controls. A control answers once `readNews` has taken it in. */
export function createPublishersRouter(clock: Clock, readNews: () => Promise<void> = readNewsNow): Router {
  const newsroom = new Newsroom(clock);
  let down = false;
  const router = express.Router().use(express.json());

  router.get('/', (request, response) => void response.send(controlPage(request.baseUrl, down)));

  // Express adds the ETag, and answers 304 when it matches.
  router.get('/feeds/:outlet', (request, response) => {
    const outlet = z.enum(OUTLET_IDS).parse(request.params.outlet);
    if (down) response.status(503).send('<!doctype html><title>Service unavailable</title>');
    else response.type('xml').send(feedXml(outlet, newsroom.articlesOf(outlet)));
  });

  router.get('/pictures/:scene/:seed.jpg', async ({ params }, response) => {
    const picture = await drawPicture(z.enum(SCENE_NAMES).parse(params.scene), params.seed);
    response.type('jpg').set('Cache-Control', 'max-age=86400').send(picture);
  });

  router.post('/break', async (request, response) => {
    const articles = newsroom.breakStory(storyOrderSchema.parse(request.body ?? {}));
    await readNews();
    response.json(articles.map(toPublished));
  });

  router.post('/articles', async (request, response) => {
    const article = newsroom.publish(articleOrderSchema.parse(request.body));
    await readNews();
    response.json(toPublished(article));
  });

  router.post('/outage', async (request, response) => {
    ({ down } = outageOrderSchema.parse(request.body));
    await readNews();
    response.json({ down });
  });

  return router.use(explainBadOrder);
}
