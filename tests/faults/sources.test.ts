import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { makeHeadlines } from '@/dev/bench/newsHeadlines';
import { rssOf } from '@/dev/harness/news';
import { seededRandom } from '@/dev/harness/random';
import { createWorld, type World } from '@/dev/harness/world';
import { BATCH_SIZE } from '@/functions/src/news/desk/desk';
import { fetchFeed, NO_VALIDATORS } from '@/functions/src/news/feed/fetchFeed';
import { MAX_TAGS } from '@/functions/src/news/feed/parseFeed';
import { SOURCES_AT_ONCE } from '@/functions/src/news/readNews';
import { clustersIn, feedServerForTests, itemsIn, readAt } from '@/tests/functions/news/newsWorld';
import { freshWorld } from '@/tests/support/world';

import { FULL } from './support/size';

const NOW = Date.UTC(2027, 0, 5, 12);
const MEGABYTE = Buffer.alloc(2 ** 20, ' ');
const GOOD = [{ title: 'Weir reopens', url: 'https://example.org/weir' }];

const world = freshWorld();
const server = feedServerForTests();

const hang = () => undefined;
function drip(_, response) {
  const timer = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(timer));
}

describe('bad sources', () => {
  test('each is refused with its reason, in little memory, while the rest are read', async () => {
    let megabytesSent = 0;
    function* hundredMegabytes() {
      for (; megabytesSent < 100; megabytesSent += 1) yield MEGABYTE;
    }
    const send = (body) => (_, response) => response.end(body);
    const bomb = Buffer.concat(Array(100).fill(gzipSync(MEGABYTE)));
    const faults = [
      [/redirects/, (request, response) => response.redirect(request.originalUrl)],
      [/maxContentLength/, (_, response) => Readable.from(hundredMegabytes(), { objectMode: false }).pipe(response)],
      [/maxContentLength/, (_, response) => response.set('Content-Encoding', 'gzip').end(bomb)],
      [/nested/, send(`<rss>${'<a>'.repeat(50_000)}${'</a>'.repeat(50_000)}</rss>`)],
      [/tags/, send(`<rss>${'<a/>'.repeat(MAX_TAGS)}</rss>`)],
      [/cut off/, send(rssOf(GOOD).slice(0, -20))],
      [/web page/, send('<!doctype html><h1>Not found</h1>')],
      [/500/, (_, response) => response.status(500).end(rssOf(GOOD))],
      [/hang up/, (request) => request.socket.destroy()],
      ...(FULL ? [hang, drip] : []).map((handler) => [/took more than/, handler]),
    ];
    const sources = faults.map(([, handler], i) => server.serve(`bad${i}`, handler));
    await readAt(world, NOW, ...sources, server.serve('good', GOOD));

    const errors = (await world.read('newsDesk/sources'))!.sources.map(({ error }) => error);
    expect(errors).toEqual([...faults.map(([reason]) => expect.stringMatching(reason)), null]);
    expect(megabytesSent).toBeLessThan(30);
    expect(await itemsIn(world)).toMatchObject(GOOD);
  });

  test.each([hang, drip])('the timeout covers the whole answer: %p', async (handler) => {
    await expect(fetchFeed(server.serve('slow', handler), NO_VALIDATORS, 100)).rejects.toThrow('took more than 0.1 s');
  });

  test('only so many are read at once', async () => {
    let [open, most] = [0, 0];
    const counted = (_, response) => {
      most = Math.max(most, ++open);
      setTimeout(() => {
        open -= 1;
        response.end(rssOf([]));
      }, 20);
    };
    await readAt(
      world,
      NOW,
      ...Array.from({ length: 3 * SOURCES_AT_ONCE }, (_, i) => server.serve(`many${i}`, counted)),
    );
    expect(most).toBeGreaterThan(1);
    expect(most).toBeLessThanOrEqual(SOURCES_AT_ONCE);
  });
});

describe('a disturbed run ends as an undisturbed one does', () => {
  const BATCHES = FULL ? 5 : 2;
  let source;
  let expected;

  const newsIn = async (place: World) => ({
    items: await itemsIn(place),
    clusters: (await clustersIn(place)).map(({ changedAt, ...cluster }) => cluster),
    sources: await place.read('newsDesk/sources'),
  });

  beforeAll(async () => {
    const headlines = makeHeadlines(seededRandom(), (BATCHES - 0.5) * BATCH_SIZE, NOW);
    source = server.serve(
      'busy',
      headlines.map(({ id, title, domain, at }) => ({ title, url: `https://${domain}/${id}`, date: at })),
    );
    const calm = createWorld();
    await readAt(calm, NOW, source);
    expected = await newsIn(calm);
    await calm.close();
    expect(expected.items).toHaveLength(headlines.length);
  });

  test.each(Array.from({ length: BATCHES }, (_, i) => i + 1))('killed after commit %i', async (commits) => {
    const runTransaction = world.db.runTransaction.bind(world.db);
    let done = 0;
    jest.spyOn(world.db, 'runTransaction').mockImplementation(async (work) => {
      const result = await runTransaction(work);
      if (++done === commits) throw new Error('Killed');
      return result;
    });
    await expect(readAt(world, NOW, source)).rejects.toThrow('Killed');
    await readAt(world, NOW, source);
    expect(await newsIn(world)).toEqual(expected);
  });

  test('run twice at once', async () => {
    await Promise.all([readAt(world, NOW, source), readAt(world, NOW, source)]);
    expect(await newsIn(world)).toEqual(expected);
  });
});
