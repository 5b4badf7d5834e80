import fc from 'fast-check';

import { addLike } from '@/dev/harness/chirps';
import { chirpToLoad, clusterToLoad } from '@/dev/harness/feed';
import { touched } from '@/functions/src/core/tally';
import { PLACED_AT_ONCE } from '@/functions/src/feed/forYou';
import { HOUR_MS } from '@/domain/time';
import { anItem, aTaste, AUTHORS, bruteScore, expectBestFirst } from '@/tests/domain/feed/bruteForce';

import { feedWorld, FOR_YOU, idsIn, numbered } from './feedWorld';

const { world, ago, load, chirp, repost, setCircle, page, pages } = feedWorld();

test('every page together is the brute-force ranking, on a warm instance and on a cold one', async () => {
  const kind = fc.constantFrom('visible', 'visible', 'visible', 'visible', 'news', 'reply', 'hidden', 'removed');
  const drawnItems = fc.array(fc.tuple(anItem, kind), { minLength: 60, maxLength: 60 });
  await fc.assert(
    // Each run writes over the last one's documents, so the warm instance has to follow every kind of change.
    fc.asyncProperty(
      drawnItems,
      aTaste,
      fc.subarray(AUTHORS, { maxLength: 1 }),
      fc.boolean(),
      async (drawn, taste, blocked, packed) => {
        const now = world.clock.now();
        const expected = new Map<string, number>();
        const documents = drawn.flatMap(([{ ageMs, ...item }, kind], n) => {
          const recent = ageMs <= 48 * HOUR_MS;
          if (recent && kind === 'news')
            expected.set(`n${n}`, bruteScore({ ageMs, topics: item.topics, likeCount: 0, repostCount: 0 }, taste));
          if (recent && kind === 'visible' && !blocked.includes(item.authorId))
            expected.set(`c${n}`, bruteScore({ ageMs, ...item }, taste));
          const status = ({ news: 'removed', reply: 'visible' } as const)[kind] ?? kind;
          return [
            chirpToLoad({
              ...item,
              id: `c${n}`,
              createdAt: now - ageMs,
              status,
              replyToId: kind === 'reply' ? 'c0' : null,
            }),
            clusterToLoad({
              id: `n${n}`,
              topics: item.topics,
              latestAt: now - ageMs,
              mergedInto: kind === 'news' ? null : 'other',
            }),
          ];
        });
        await load(...documents, ['circles/viewer', { following: taste.following, blocked }]);
        await world.db.doc('users/viewer').update({ interests: taste.interests, ...touched() });
        if (packed) await world.runJob('packFeedPool');

        for (const ctx of [world.ctx, { ...world.ctx }]) {
          const all = await pages(FOR_YOU, ctx);
          expect(idsIn(...all).sort()).toEqual([...expected.keys()].sort());
          expectBestFirst(idsIn(...all).map((id) => expected.get(id)!));
          expect(all.slice(0, -1).map(({ rows }) => rows.length)).toEqual(all.slice(1).map(() => 20));
        }
      },
    ),
    { numRuns: 4 },
  );
});

test('a page is ready to draw, and each row says why it is there', async () => {
  await world.addMember({ id: 'ada' });
  await setCircle({ following: ['ada'] });
  await load(chirp('rain', 360, { topics: ['weather'] }), clusterToLoad({ id: 'story', latestAt: ago(1) }));
  await addLike(world.ctx, 'viewer', 'chirp', 'rain');

  expect(await page(FOR_YOU)).toMatchObject({
    rows: [
      {
        kind: 'chirp',
        id: 'rain',
        factors: { recency: expect.closeTo(0.5), engagement: 1, interest: 1.5, follow: 2, score: expect.closeTo(1.5) },
      },
      { kind: 'news', id: 'story' },
    ],
    bundle: {
      chirps: [{ text: 'Chirp rain' }],
      clusters: [{ title: 'Story story' }],
      users: [{ handle: 'ada' }],
      marks: { 'likes/viewer_rain': true, 'chirps/viewer_rain': false },
    },
    next: null,
  });
});

test('a Chirp that three followed people repost comes once, and re-ranking between pages skips nothing', async () => {
  const ids = numbered(45);
  const reposters = ['bo', 'cy', 'di'];
  await setCircle({ following: reposters });
  await load(
    ...ids.map((id, n) => chirp(id, 10 + n, { topics: ['weather'] })),
    ...reposters.map((id) => repost(id, 'c30', 1)),
  );
  const first = await page(FOR_YOU);

  await world.db.doc('chirps/c30').update({ repostCount: 3, ...touched() });
  await load(chirp('late', 0));
  expect(idsIn(first, ...(await pages(first.next, { ...world.ctx })))).toEqual(ids);
  expect(idsIn(await page(FOR_YOU))[0]).toBe('c30');
});

test('paging past the places that were fixed at first repeats and skips nothing', async () => {
  const ids = numbered(PLACED_AT_ONCE + 30);
  await load(...ids.map((id, n) => chirp(id, 1 + n)));
  const { next } = await page(FOR_YOU);
  const risen = ids.at(-1);
  await world.db.doc(`chirps/${risen}`).update({ likeCount: 900, ...touched() });
  await load(chirp('late', 0));

  const position = PLACED_AT_ONCE - 40;
  const rest = await pages({ ...next, cursor: { ...next.cursor, position } } as typeof next);
  expect(idsIn(...rest)).toEqual([...ids.slice(position, PLACED_AT_ONCE), risen, ...ids.slice(PLACED_AT_ONCE, -1)]);
});

test('what is deleted, merged or blocked between pages is left out, and the page is still full', async () => {
  await load(
    ...numbered(50).map((id, n) => chirp(id, 1 + n, { authorId: n === 22 ? 'bo' : 'viewer' })),
    clusterToLoad({ id: 'story', latestAt: ago(25.5) }),
  );
  const first = await page(FOR_YOU);
  await world.call('viewer', 'deleteChirp', { chirpId: 'c21' });
  await world.db.doc('clusters/story').update({ mergedInto: 'other', ...touched() });
  await setCircle({ blocked: ['bo'] });

  const second = await page(first.next);
  expect(idsIn(second)).toEqual(['c20', ...numbered(42).slice(23)]);
  expect(JSON.stringify(second.bundle)).not.toMatch(/Chirp c2[12]/);
});

test('new items are counted without the viewer’s own or a blocked author’s, and lead when asked for', async () => {
  await setCircle({ blocked: ['bo'] });
  await load(chirp('popular', 5, { likeCount: 50 }));
  const { loadedAt: newSince } = await page(FOR_YOU);
  // A story reaches Wrenwire some minutes after it was published.
  const story = clusterToLoad({ id: 'story', latestAt: ago(4) });
  await load(
    chirp('fresh', 0),
    chirp('mine', 0, { authorId: 'viewer' }),
    chirp('unwanted', 0, { authorId: 'bo' }),
    story,
  );

  expect(await page({ ...FOR_YOU, newSince, check: { chirpIds: [] } })).toMatchObject({ rows: [], newCount: 2 });
  expect(idsIn(await page({ ...FOR_YOU, newSince }))).toEqual(['fresh', 'story', 'popular', 'mine']);
  expect(idsIn(await page(FOR_YOU))[0]).toBe('popular');
});

test.each([
  {},
  { section: 'all' },
  { ...FOR_YOU, cursor: { position: -1 } },
  { ...FOR_YOU, check: { chirpIds: ['a/b'] } },
])('%j is refused as bad input', async (input) => {
  await expect(page(input as never)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a check brings a saved report up to date, and leaves plain Chirps out', async () => {
  await load(chirp('plain', 5), chirp('report', 5, { isReport: true }));
  await page(FOR_YOU);
  await world.db.doc('chirps/report').update({ confirmCount: 2, ...touched() });
  const { bundle } = await page({ ...FOR_YOU, check: { chirpIds: ['plain', 'report'] } });
  expect(bundle.chirps).toMatchObject([{ id: 'report', confirmCount: 2 }]);
});
