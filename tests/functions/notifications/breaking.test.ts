import { addBreakingCluster, addWeatherReaders } from '@/dev/harness/notifications';
import { seededRandom } from '@/dev/harness/random';
import { BREAKING_LASTS_MS } from '@/domain/news/breaking';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { PEOPLE_PER_STEP } from '@/functions/src/notifications/fanOut';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const entryIds = async () => (await world.db.collection('notifications').select().get()).docs.map(({ id }) => id);

describe('with a few readers', () => {
  beforeEach(async () => {
    await world.addMember({ id: 'ada', interests: ['weather', 'science', 'sports'] });
    await world.addMember({ id: 'ben', interests: ['politics', 'business', 'sports'] });
  });

  it('goes once to those with the interest, also when the headline changes', async () => {
    await addBreakingCluster(world.ctx, 'a', { title: 'Two roads shut', topics: ['weather', 'science'] });
    await world.settle({ chaos: seededRandom(), concurrency: 1 });
    await world.db.doc('clusters/a').update({ title: 'Five roads shut' });
    await world.settle();
    expect(await entryIds()).toEqual(['ada_breaking_a']);
    expect(world.pushes).toMatchObject([
      { userId: 'ada', title: 'Breaking news', body: 'Two roads shut', path: '/news/a' },
    ]);
  });

  it('is not repeated by a merge, but reaches the readers of a topic that it gains', async () => {
    await addBreakingCluster(world.ctx, 'a');
    await world.settle();
    await world.db.doc('clusters/a').update({ mergedInto: 'b', breaking: null });
    await addBreakingCluster(world.ctx, 'b', { formerIds: ['a'], topics: ['weather', 'sports'] });
    await world.settle();
    expect(world.pushes.map(({ userId, path }) => userId + path)).toEqual(['ada/news/a', 'ben/news/b']);
  });

  it('skips news that is no longer breaking, and people who switched it off', async () => {
    await addBreakingCluster(world.ctx, 'old', { topics: ['politics'] });
    world.clock.advance(BREAKING_LASTS_MS);
    await world.db.doc('notificationSettings/ada').set({ breaking: false });
    await addBreakingCluster(world.ctx, 'new', { topics: ['sports'] });
    await world.settle();
    expect(await entryIds()).toEqual(['ben_breaking_new']);
  });

  it('pushes 3 a day when fan-outs overlap, while the list still fills', async () => {
    for (const id of 'abcde') await addBreakingCluster(world.ctx, id);
    await world.settle({ chaos: seededRandom(), concurrency: 3 });
    expect(await entryIds()).toHaveLength(5);
    expect(world.pushes).toHaveLength(3);

    world.clock.advance(DAY_MS);
    await addBreakingCluster(world.ctx, 'f');
    await world.settle();
    expect(world.pushes).toHaveLength(4);
  });
});

it('resumes after a crash, and tells nobody twice', async () => {
  const readers = PEOPLE_PER_STEP + 30;
  await addWeatherReaders(world.ctx, readers);
  await world.collect();
  await addBreakingCluster(world.ctx, 'a');
  await world.deliver(await world.collect());

  const runTransaction = world.db.runTransaction.bind(world.db);
  jest
    .spyOn(world.db, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Killed'));
  const steps = (await world.collect()).filter(({ collection }) => collection === 'fanOuts');
  await expect(world.deliver(steps)).rejects.toThrow('Killed');
  expect(world.pushes).toHaveLength(100);

  world.clock.advance(5 * MINUTE_MS);
  await world.runJob('resumeFanOuts');
  await world.settle();
  expect(world.pushes).toHaveLength(readers);
  expect(await entryIds()).toHaveLength(readers);
  expect((await world.db.collection('fanOuts').get()).size).toBe(0);
});
