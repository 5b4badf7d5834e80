import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { escapeUTF8 } from 'entities';
import express, { type RequestHandler } from 'express';

import type { NewsSource } from '@/domain/news/source';

export interface TestArticle {
  title: string;
  url: string;
  /** A time, or a date as some publisher writes it. */
  date?: number | string;
  /** More elements for the item. */
  xml?: string;
}

export function rssOf(articles: readonly TestArticle[]): string {
  const items = articles.map(({ title, url, date = '', xml = '' }) => {
    const pubDate = typeof date === 'number' ? new Date(date).toUTCString() : date;
    return `<item><title>${escapeUTF8(title)}</title><link>${escapeUTF8(url)}</link><pubDate>${pubDate}</pubDate>${xml}</item>`;
  });
  return `<rss version="2.0"><channel>${items.join('\n')}</channel></rss>`;
}

export interface FeedServer {
  /** From now on, answers at `name` with these articles and an ETag, or with a handler of any behaviour. */
  serve(name: string, answer: readonly TestArticle[] | RequestHandler): NewsSource;
  close(): void;
}

/** Publishers for one test file or benchmark, on a free loopback port. */
export async function startFeedServer(): Promise<FeedServer> {
  const handlers = new Map<unknown, RequestHandler>();
  const server = express()
    .use('/:name', (request, response, next) => handlers.get(request.params.name)?.(request, response, next))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    serve(name, answer) {
      handlers.set(
        name,
        typeof answer === 'function' ? answer : (_, response) => void response.type('xml').send(rssOf(answer)),
      );
      return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}` };
    },
    close: () => server.close().closeAllConnections(),
  };
}
