import { Timestamp } from 'firebase-admin/firestore';

import { costOf } from '@/dev/bench/cost';
import { HOUR_MS } from '@/domain/time';
import { moderatedChirp } from '@/functions/src/chirps/withdrawal';
import { touched } from '@/functions/src/core/tally';
import { readChanges } from '@/functions/src/core/changes';
import { loadPool, packPool } from '@/functions/src/feed/packedPool';

import { feedWorld, FOLLOWING, FOR_YOU, idsIn, numbered } from './feedWorld';

const { world, ago, load, chirp, setCircle, page, pages } = feedWorld();

/** A Chirp whose last change was long enough ago that catching up does not look at it. */
function settledChirp(...details: Parameters<typeof chirp>) {
  const [path, fields] = chirp(...details);
  return [path, { ...fields, changedAt: new Date(ago(1)) }] as const;
}

test('the very next request has a post, a hide, a restore and a new name right', async () => {
  await world.addMember({ id: 'ada' });
  expect(idsIn(await page(FOR_YOU))).toEqual([]);
  await load(chirp('c', 0));
  expect(idsIn(await page(FOR_YOU))).toEqual(['c']);
  await moderatedChirp.hide(world.ctx, 'c');
  expect(await page(FOR_YOU)).toMatchObject({ rows: [], bundle: { chirps: [] } });
  await moderatedChirp.restore(world.ctx, 'c');
  await world.db.doc('users/ada').update({ displayName: 'Ada L', ...touched() });
  expect((await page(FOR_YOU)).bundle).toMatchObject({
    chirps: [{ text: 'Chirp c' }],
    users: [{ displayName: 'Ada L' }],
  });
});

test('deleted text is not served even when catching up missed the delete', async () => {
  await load(settledChirp('c', 5, { authorId: 'viewer' }));
  await page(FOR_YOU);
  await world.call('viewer', 'deleteChirp', { chirpId: 'c' });
  await world.db.doc('chirps/c').update({ changedAt: new Date(ago(1)) });
  expect(await page(FOR_YOU)).toMatchObject({ rows: [], bundle: { chirps: [{ status: 'removed', text: '' }] } });
});

test('a write that commits behind a later one is still noticed, and nothing is read twice otherwise', async () => {
  const stamp = (ms: number) => ({ changedAt: Timestamp.fromMillis(Date.now() + HOUR_MS + ms) });
  const things = world.db.collection('things');
  await things.doc('quick').set(stamp(60_000));
  const first = await readChanges(things, { settledAt: 0 });
  const quiet = await readChanges(things, first.bookmark);
  expect(quiet.docs).toEqual([]);

  await things.doc('slow').set(stamp(0));
  expect((await readChanges(things, quiet.bookmark)).docs.map(({ id }) => id)).toContain('slow');
});

test('a check returns placeholders for the saved Chirps that have been withdrawn, of any age', async () => {
  await load(
    chirp('kept', 1),
    chirp('old', 9000),
    chirp('gone', 9000, { status: 'removed', text: '' }),
    chirp('hid', 1, { status: 'hidden', text: '' }),
  );
  const { bundle } = await page({ ...FOR_YOU, check: { chirpIds: ['kept', 'old', 'gone', 'hid', 'unknown'] } });
  expect(bundle.chirps.map(({ id }) => id).sort()).toEqual(['gone', 'hid']);
});

test('requests that come together share one catch-up', async () => {
  await page(FOR_YOU);
  const alone = await costOf(() => page(FOR_YOU));
  const together = await costOf(() => Promise.all(numbered(10).map(() => page(FOR_YOU))));
  expect(together.reads).toBeLessThan(9 * alone.reads);
});

test('the job reads only what changed, and two runs at once leave a pack that a cold instance can use', async () => {
  const ids = numbered(100);
  await load(...ids.map((id, n) => settledChirp(id, 2 + n)));
  await world.runJob('packFeedPool');
  await load(chirp('fresh', 0));
  expect((await costOf(() => world.runJob('packFeedPool'))).reads).toBeLessThan(12);

  await Promise.all([world.runJob('packFeedPool'), world.runJob('packFeedPool')]);
  expect((await costOf(() => loadPool(world.ctx))).reads).toBeLessThan(12);
  expect(idsIn(...(await pages(FOR_YOU)))).toEqual(['fresh', ...ids]);
});

test('a Chirp leaves For you and the pack after 48 hours, and stays in Following', async () => {
  await setCircle({ following: ['ada'] });
  await load(chirp('c', 47 * 60));
  await world.runJob('packFeedPool');
  expect(idsIn(await page(FOR_YOU))).toEqual(['c']);
  world.clock.advance(2 * HOUR_MS);
  expect(idsIn(await page(FOR_YOU))).toEqual([]);
  expect((await loadPool(world.ctx)).posts.size).toBe(0);
  expect(idsIn(await page(FOLLOWING))).toEqual(['c']);
});

test('past its bound the pool drops the lowest scores, Following loses nothing, and a like brings a Chirp back', async () => {
  await setCircle({ following: ['ada'] });
  const ids = numbered(30);
  await load(...ids.map((id, n) => settledChirp(id, 2 + n, { likeCount: n === 29 ? 40 : 0 })));
  await packPool(world.ctx, 10_500);

  expect(idsIn(...(await pages(FOR_YOU)))).toEqual(['c29', ...ids.slice(0, 9)]);
  expect(idsIn(...(await pages(FOLLOWING)))).toEqual(ids);
  await world.db.doc('chirps/c20').update({ likeCount: 900, ...touched() });
  expect(idsIn(await page(FOR_YOU))[0]).toBe('c20');
});
