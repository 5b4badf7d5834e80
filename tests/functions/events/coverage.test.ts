import { bulkLoad } from '@/dev/bench/suite';
import { addChirp } from '@/dev/harness/chirps';
import { addEvent, addEventFollow, articleToLoad, FLOOD } from '@/dev/harness/events';
import { addBlock } from '@/dev/harness/members';
import { addBreakingCluster } from '@/dev/harness/notifications';
import { seededRandom } from '@/dev/harness/random';
import { BRISTOL_ID } from '@/dev/seed/chirps/sample';
import type { Chirp } from '@/domain/chirps/chirp';
import type { Notification } from '@/domain/notifications/notification';
import { moderatedChirp } from '@/functions/src/chirps/withdrawal';
import { readQuery } from '@/functions/src/core/documents';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

const settle = () => world.settle({ chaos: seededRandom(), concurrency: 1 });
const eventsOf = async (id: string) => (await world.read<Chirp>(`chirps/${id}`))?.eventIds;
const publish = (id: string, clusterId = 'flood') => bulkLoad(world.db, [articleToLoad({ id, clusterId })]);
const report = (id: string, text = 'The harbourside is flooded') =>
  addChirp(world.ctx, { id, authorId: 'ada', text, townId: BRISTOL_ID });

async function merge(id: string, into: string) {
  await world.db.doc(`clusters/${into}`).update({ formerIds: [id] });
  await world.db.doc(`clusters/${id}`).update({ mergedInto: into });
}

async function digestsOf(uid: string) {
  const entries = await readQuery<Notification>(world.db.collection('notifications').where('userId', '==', uid));
  return entries.flatMap(({ digest }) => digest?.counts ?? []);
}

beforeEach(() => Promise.all(['ada', 'ben', 'cleo'].map((id) => world.addMember({ id, interests: ['weather'] }))));

describe('an event’s Chirps', () => {
  it('follow their article to another cluster, also while hidden', async () => {
    await Promise.all([addEvent(world.ctx, 'flood'), addEvent(world.ctx, 'other'), publish('a1')]);
    for (const id of ['shown', 'hidden'])
      await addChirp(world.ctx, { id, authorId: 'ada', text: 'Oh', newsItemId: 'a1' });
    await settle();
    expect(await eventsOf('shown')).toEqual(['flood']);

    await moderatedChirp.hide(world.ctx, 'hidden');
    await world.db.doc('newsItems/a1').update({ clusterId: 'other' });
    await settle();
    expect(await world.read('chirps/shown')).toMatchObject({ eventIds: ['other'], newsRef: { clusterId: 'other' } });
    expect(await eventsOf('hidden')).toEqual([]);

    await moderatedChirp.restore(world.ctx, 'hidden');
    await settle();
    expect(await eventsOf('hidden')).toEqual(['other']);
  });

  it('take in matching reports from before, with and after the news, and keep them through a merge', async () => {
    await Promise.all([report('before'), report('unrelated', 'Lost cat by the harbourside')]);
    await settle();
    await Promise.all([addEvent(world.ctx, 'flood'), report('with')]);
    await settle();
    await report('after');
    await settle();
    const filed = () => Promise.all(['before', 'with', 'after', 'unrelated'].map(eventsOf));
    expect(await filed()).toEqual([['flood'], ['flood'], ['flood'], []]);

    await addEvent(world.ctx, 'larger', { place: null });
    await merge('flood', 'larger');
    await settle();
    expect(await filed()).toEqual([['larger'], ['larger'], ['larger'], []]);
  });

  it('take in a report that only a later headline matches', async () => {
    await Promise.all([report('early'), addEvent(world.ctx, 'flood', { title: 'Sirens heard', summary: '' })]);
    await settle();
    expect(await eventsOf('early')).toEqual([]);
    await world.db.doc('clusters/flood').update({ title: FLOOD.title });
    await settle();
    expect(await eventsOf('early')).toEqual(['flood']);
  });
});

describe('an event’s followers', () => {
  beforeEach(async () => {
    await addEvent(world.ctx, 'flood');
    await Promise.all(['ada', 'ben', 'cleo'].map((uid) => addEventFollow(world.ctx, uid, 'flood')));
  });

  it('get one entry and one push for all that is new, but for their own and blocked people’s reports', async () => {
    await addBlock(world.ctx, 'cleo', 'ada');
    await settle();
    await Promise.all([publish('a1'), publish('a2'), report('r1')]);
    await settle();
    await world.call('ada', 'resolveReport', { chirpId: 'r1' });
    await settle();

    expect(await digestsOf('ben')).toEqual([{ article: 2, report: 1, allClear: 1 }]);
    for (const uid of ['ada', 'cleo']) expect(await digestsOf(uid)).toEqual([{ article: 2 }]);
    expect(world.pushes.map(({ userId }) => userId).sort()).toEqual(['ada', 'ben', 'cleo']);
  });

  it('start afresh once they have read it, with 3 pushes a day between this and breaking news', async () => {
    await addBreakingCluster(world.ctx, 'storm');
    await world.settle();
    for (const id of ['a1', 'a2', 'a3']) {
      await publish(id);
      await world.settle();
      expect(await world.read('notifications/ben_coverage_flood')).toMatchObject({ read: false });
      await world.db.doc('notifications/ben_coverage_flood').update({ read: true });
    }
    expect(await digestsOf('ben')).toEqual([{ article: 1 }]);
    const pushes = world.pushes.filter(({ userId }) => userId === 'ben');
    expect(pushes.map(({ body }) => body)).toEqual(['Storm storm reaches the coast', 'Article a1', 'Article a2']);
  });

  it('still hear after a merge, and once if they followed both halves', async () => {
    await addEvent(world.ctx, 'larger');
    await addEventFollow(world.ctx, 'ben', 'larger');
    await merge('flood', 'larger');
    await publish('a1', 'larger');
    await settle();
    for (const uid of ['ben', 'cleo']) expect(await digestsOf(uid)).toEqual([{ article: 1 }]);
    expect(world.pushes.map(({ path }) => path)).toEqual(Array(3).fill('/news/larger'));
  });
});
