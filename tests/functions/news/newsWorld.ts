import { type FeedServer, startFeedServer } from '@/dev/harness/news';
import type { World } from '@/dev/harness/world';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import type { NewsSource } from '@/domain/news/source';
import { readQuery } from '@/functions/src/core/documents';
import { runJob } from '@/functions/src/core/run';

export function feedServerForTests(): FeedServer {
  const server = {} as FeedServer;
  beforeAll(async () => void Object.assign(server, await startFeedServer()));
  afterAll(() => server.close());
  return server;
}

export const readAt = (world: World, now: number, ...newsSources: NewsSource[]) =>
  runJob({ ...world.ctx, newsSources, clock: { now: () => now } }, 'readNews');

export const itemsIn = (world: World) => readQuery<NewsItem>(world.db.collection('newsItems').orderBy('url'));
export const clustersIn = (world: World) => readQuery<NewsCluster>(world.db.collection('clusters').orderBy('firstAt'));
