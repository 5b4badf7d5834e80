import { costOf } from '@/dev/bench/cost';
import { bulkLoad, inWorld } from '@/dev/bench/suite';
import { inCopyOf, linesOf, stateOf, type WorldState } from '@/dev/faults/worldState';
import { addChirp, addLike, submitChirp } from '@/dev/harness/chirps';
import { storedUser } from '@/dev/harness/people';
import { seededRandom } from '@/dev/harness/random';
import { addReel } from '@/dev/harness/reels';
import { addStory } from '@/dev/harness/stories';
import type { TriggerEvent } from '@/dev/harness/triggerPump';
import type { World } from '@/dev/harness/world';
import { RATE_LIMITS } from '@/domain/limits';
import { likePath } from '@/domain/marks';
import { Refusal } from '@/domain/refusal';
import { LAST_PASS_AFTER_MS } from '@/functions/src/deletion/erasure';
import { feedServerForTests } from '@/tests/functions/news/newsWorld';

import { play, pushesIn } from './support/play';
import { FULL, numbers } from './support/size';

const publishers = feedServerForTests();

const rounds: { before: WorldState; events: TriggerEvent[]; after: WorldState; pushes: string[] }[] = [];
const everyEvent: TriggerEvent[] = [];
const writesBy: Record<string, number> = {};
let end: WorldState;

async function deliverSingly({ ctx }: World, { collection, change }: TriggerEvent) {
  for (const [name, trigger] of ctx.features.flatMap(({ triggers = {} }) => Object.entries(triggers))) {
    writesBy[name] ??= 0;
    if (trigger.collection === collection) writesBy[name] += (await costOf(() => trigger.run(ctx, change))).writes;
  }
}

beforeAll(async () => {
  end = await play(publishers, async (calm) => {
    const [before, events] = await Promise.all([stateOf(calm), calm.collect()]);
    calm.pushes.length = 0;
    for (let waiting = events; waiting.length > 0; waiting = await calm.collect()) {
      everyEvent.push(...waiting);
      for (const event of waiting) await deliverSingly(calm, event);
    }
    rounds.push({ before, events, after: await stateOf(calm), pushes: pushesIn(calm) });
  });
});

test('the scenes give every trigger something to write (a new one needs a step in tests/faults/scenes)', () => {
  expect(Object.keys(writesBy).filter((name) => writesBy[name] === 0)).toEqual([]);
});

// These spend most of their time waiting for the emulator's locks, so they run side by side.
test.concurrent(
  'the scenes end the same, with the same pushes, when each event comes twice, shuffled and in parallel',
  async () => {
    const delivery = { chaos: seededRandom(), concurrency: FULL ? 16 : 2 };
    for (let shuffles = FULL ? 3 : 1; shuffles > 0; shuffles--) {
      const outcomes = await Promise.all(
        rounds.map(({ before, events }) =>
          inCopyOf(before, async (copy) => {
            await copy.deliver(events, delivery);
            await copy.settle(delivery);
            return [linesOf(await stateOf(copy)), pushesIn(copy)];
          }),
        ),
      );
      expect(outcomes).toEqual(rounds.map(({ after, pushes }) => [linesOf(after), pushes]));
    }
  },
);

test.concurrent('nothing changes when the scenes’ events come again long afterwards', async () => {
  const endAfter = (events: TriggerEvent[]) =>
    inCopyOf(end, async (copy) => {
      await copy.deliver(events);
      copy.clock.advance(LAST_PASS_AFTER_MS);
      await copy.runJob('finishDeletions');
      await copy.settle();
      return [linesOf(await stateOf(copy)), pushesIn(copy)];
    });
  const [disturbed, calm] = await Promise.all([endAfter(seededRandom().shuffle(everyEvent)), endAfter([])]);
  expect(disturbed).toEqual(calm);
});

test.concurrent('a crowd’s likes of one Chirp are each counted and announced once', () =>
  inWorld(async (world) => {
    const delivery = { chaos: seededRandom(), concurrency: FULL ? 32 : 8 };
    const fans = numbers(FULL ? 200 : 12).map((n) => `fan${n}`);
    const likeCount = async () => (await world.read('chirps/hit'))!.likeCount;
    await world.addMember({ id: 'ada' });
    await addChirp(world.ctx, { id: 'hit', authorId: 'ada', text: 'Otters are back' });
    await bulkLoad(
      world.db,
      fans.map((id) => storedUser(id)),
    );
    await world.collect();

    await Promise.all(fans.map((id) => addLike(world.ctx, id, 'chirp', 'hit')));
    const likes = await world.collect();
    await world.deliver(likes, delivery);
    expect(await likeCount()).toBe(fans.length);

    const fickle = fans.slice(0, fans.length / 4);
    await Promise.all(fickle.map((id) => world.db.doc(likePath(id, 'hit')).delete()));
    await world.deliver([...likes, ...(await world.collect())], delivery);
    expect(await likeCount()).toBe(fans.length - fickle.length);

    const { docs: entries } = await world.db.collection('notifications').get();
    expect(entries.map((entry) => entry.get('actorId')).sort()).toEqual([...fans].sort());
    expect(pushesIn(world)).toEqual(entries.map(({ id }) => id).sort());
  }),
);

test.concurrent('parallel Chirps, Stories and Reels never pass their rate limits', () =>
  inWorld(async (world) => {
    const [ROOM, TRIES] = FULL ? [3, 8] : [1, 3];
    const ignoreRefusal = (error: unknown) => expect(error).toBeInstanceOf(Refusal);
    const posters = {
      chirp: () => submitChirp(world.ctx, { authorId: 'ada', text: 'Me first' }),
      story: () => addStory(world.ctx, 'ada').catch(ignoreRefusal),
      reel: () => addReel(world.ctx, 'ada').catch(ignoreRefusal),
    };
    await world.addMember({ id: 'ada' });

    await Promise.all(
      Object.entries(posters).map(async ([act, post]) => {
        const uses = numbers(RATE_LIMITS[act].max - ROOM).map((n) => ({
          itemId: `earlier${n}`,
          at: world.clock.now(),
        }));
        await world.db.doc(`accounts/ada/allowances/${act}`).set({ uses });
        await Promise.all(numbers(TRIES).map(post));
        if (act !== 'chirp') return;
        const submissions = (await world.collect()).filter(({ collection }) => collection === 'chirps');
        await world.deliver(submissions, { chaos: seededRandom(), concurrency: TRIES });
      }),
    );

    const shown = async (name: string) =>
      (await world.db.collection(name).where('status', 'in', ['visible', 'ready']).get()).size;
    expect(await Promise.all(['chirps', 'stories', 'reels'].map(shown))).toEqual([ROOM, ROOM, ROOM]);
  }),
);
