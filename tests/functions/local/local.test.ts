import { costOf } from '@/dev/bench/cost';
import { bulkLoad } from '@/dev/bench/suite';
import { addChirp, addLike, addRepost, storedChirp } from '@/dev/harness/chirps';
import { seededRandom } from '@/dev/harness/random';
import { placeholderFields } from '@/domain/chirps/content';
import { distanceKm } from '@/domain/places/geo';
import { runTriggers } from '@/functions/src/core/run';
import { local } from '@/functions/src/local';
import { audienceNames, toEntry } from '@/functions/src/local/localIndex';
import { townsWithin, toTown } from '@/functions/src/places/gazetteer';
import { searchTowns } from '@/functions/src/places/searchTowns';
import { travel } from '@/tests/domain/places/travel';
import { aCluster } from '@/tests/support/samples';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const town = (name) => searchTowns(name)[0];
const [bristol, bath] = [town('Bristol'), town('Bath')];

let viewer;
beforeEach(async () => {
  viewer = (await world.addMember()).id;
  // Other features' triggers have their own tests, and would only slow these.
  world.ctx.features = [local];
});

const page = ({ townId } = bristol, rest = {}) =>
  world.call(viewer, 'getLocal', { townId, filter: 'all', cursor: null, ...rest });
const idsIn = async (...args) => (await page(...args)).items.map(({ id }) => id);

function addStory(id, { lat, lng }, fields = {}) {
  const place = { city: null, country: null, lat, lng };
  return world.db.doc(`clusters/${id}`).set(aCluster(id, { place, firstAt: new Date(world.clock.now()), ...fields }));
}

/** Reports that all share one instant, so that only the cursor's id can tell them apart. Resolves to their order. */
async function addReports(count, authorOf = (i) => `author${i}`) {
  const createdAt = world.clock.now();
  const ids = Array.from({ length: count }, (_, i) => `r${999 - i}`);
  const reports = ids.map((id, i) => [
    `chirps/${id}`,
    storedChirp({ authorId: authorOf(i), isReport: true, place: bath, createdAt }),
  ]);
  await bulkLoad(world.db, reports);
  await world.settle({ concurrency: 8 });
  return ids;
}

async function allPages() {
  const pages = [];
  do pages.push(await costOf(() => page(bristol, { cursor: pages.at(-1)?.result.cursor ?? null })));
  while (pages.at(-1).result.cursor);
  return {
    ids: pages.map(({ result }) => result.items.map(({ id }) => id)),
    mostReads: Math.max(...pages.map(({ reads }) => reads)),
  };
}

test('lists reports and news newest first, with all that draws them', async () => {
  await addChirp(world.ctx, { id: 'weir', authorId: viewer, text: 'Weir path shut', townId: bath.townId });
  await addChirp(world.ctx, { authorId: viewer, text: 'Not a report' });
  await addChirp(world.ctx, { authorId: viewer, text: 'Far away', townId: town('Leeds').townId });
  world.clock.advance(1000);
  await addStory('harbour', bristol);
  await addStory('nowhere', bristol, { place: null });
  await world.settle();

  expect(await page()).toMatchObject({
    items: [
      { kind: 'news', id: 'harbour' },
      { kind: 'chirp', id: 'weir' },
    ],
    bundle: { chirps: [{ text: 'Weir path shut' }], users: [{ id: viewer }], clusters: [{ id: 'harbour' }] },
    cursor: null,
    newsAvailable: true,
  });
  expect(await idsIn(bristol, { filter: 'chirp' })).toEqual(['weir']);
  expect(await idsIn(bristol, { filter: 'news' })).toEqual(['harbour']);

  await world.db.doc('newsDesk/status').set({ available: false });
  expect(await page()).toMatchObject({ newsAvailable: false, items: [{ id: 'harbour' }, { id: 'weir' }] });
});

test.each([
  ['in England', 'Bristol'],
  ['across the date line', 'Egvekinot'],
  ['at 78° north', 'Longyearbyen'],
])('49 km is near and 51 km is not, %s', async (_, name) => {
  const bearings = [0, 90, 180, 270];
  await Promise.all(
    [49, 51].flatMap((km) => bearings.map((to) => addStory(`at${km}to${to}`, travel(town(name), km, to)))),
  );
  await world.settle({ concurrency: 8 });
  expect((await idsIn(town(name))).sort()).toEqual(bearings.map((to) => `at49to${to}`).sort());
});

test('an entry’s audience is exactly the towns within 50 km', () => {
  for (const place of ['Bristol', 'Milan', 'Tromsø', 'Quito'].map(town)) {
    const audience = new Set(toEntry({ place }).audience);
    const towns = townsWithin(place, 70).map(toTown);
    const named = towns.filter((one) => audienceNames(one).some((name) => audience.has(name)));
    expect(named).toEqual(towns.filter((one) => distanceKm(one, place) <= 50));
  }
});

describe('paging', () => {
  test('pages hold 20, cost at most 80 reads, and lose nothing to equal times', async () => {
    const ids = await addReports(25);
    const read = await allPages();
    expect(read.ids).toEqual([ids.slice(0, 20), ids.slice(20)]);
    expect(read.mostReads).toBeLessThanOrEqual(80);
  });

  test('a page that would cost too much is cut short, and the next takes up the rest', async () => {
    const ids = await addReports(19);
    await Promise.all(ids.flatMap((id) => [addLike(world.ctx, viewer, 'chirp', id), addRepost(world.ctx, viewer, id)]));
    const read = await allPages();
    expect(read.ids).toEqual([ids.slice(0, 12), ids.slice(12)]);
    expect(read.mostReads).toBeLessThanOrEqual(80);
  });

  test('a page full of a blocked author is empty, and still leads on', async () => {
    const ids = await addReports(22, (i) => (i < 21 ? 'pest' : 'friend'));
    await world.db.doc(`circles/${viewer}`).set({ blocked: ['pest'] });
    expect((await allPages()).ids).toEqual([[], ids.slice(21)]);
    expect((await page()).bundle.chirps).toEqual([]);
  });
});

describe('the index', () => {
  const entries = async () => (await world.db.collection('localIndex').get()).docs.map(({ id }) => id);

  test('a hidden report and a merged story go at once, before their triggers have run', async () => {
    const [id] = await addReports(1);
    await addStory('twin', bristol);
    await world.settle();
    await world.db.doc(`chirps/${id}`).update(placeholderFields('hidden'));
    await world.db.doc('clusters/twin').update({ mergedInto: 'other' });
    expect(await idsIn()).toEqual([]);
    await world.settle();
    expect(await entries()).toEqual([]);
  });

  test('ends right when its triggers come twice and out of order', async () => {
    const report = (id) => addChirp(world.ctx, { id, authorId: viewer, text: 'Road shut', townId: bath.townId });
    const steps = [
      () => [report('deleted'), report('restored'), addStory('moved', bristol), addStory('expired', bristol)],
      () => [
        world.db.doc('chirps/deleted').update(placeholderFields('removed')),
        world.db.doc('chirps/restored').update(placeholderFields('hidden')),
        addStory('moved', town('Leeds')),
        world.db.doc('clusters/expired').delete(),
      ],
      () => [report('restored')],
    ];
    const events = [];
    for (const step of steps) events.push(...(await Promise.all(step()).then(world.collect)));
    await world.deliver(events, { chaos: seededRandom(), concurrency: 1 });

    expect(await entries()).toEqual(['chirp-restored', 'news-moved']);
    expect(await idsIn()).toEqual(['restored']);
    expect(await idsIn(town('Leeds'))).toEqual(['moved']);
  });

  test('a like costs it nothing', async () => {
    const [id] = await addReports(1);
    await world.db.doc(`chirps/${id}`).update({ likeCount: 1 });
    const [{ change }] = await world.collect();
    expect(await costOf(() => runTriggers(world.ctx, 'chirps', change))).toMatchObject({ reads: 0, writes: 0 });
  });

  test('keeps nothing of a deleted account', async () => {
    const [, kept] = await addReports(2);
    await local.erase(world.ctx, 'author0');
    expect(await entries()).toEqual([`chirp-${kept}`]);
  });
});

test('finding the nearest town writes nothing', async () => {
  const { result, writes } = await costOf(() => world.call(viewer, 'nearestTown', { lat: 51.39, lng: -2.35 }));
  expect({ result, writes }).toEqual({ result: bath, writes: 0 });
});

test('bad requests are refused', async () => {
  const refusal = (request) => request.catch(({ code }) => code);
  expect(await refusal(page({ townId: 1 }))).toBe('not-found');
  expect(await refusal(page(bristol, { cursor: { at: 1, key: 'a/b' } }))).toBe('invalid-argument');
  expect(await refusal(world.call(viewer, 'nearestTown', { lat: 91, lng: 0 }))).toBe('invalid-argument');
  expect(await refusal(world.call(viewer, 'searchTowns', { query: 'a'.repeat(101) }))).toBe('invalid-argument');
  expect(await refusal(world.call('nobody', 'searchTowns', { query: 'Bath' }))).toBe('failed-precondition');
});
