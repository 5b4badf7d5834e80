import { killedAfter } from '@/dev/faults/killSwitch';
import { inCopyOf, linesOf, restore, stateOf, type WorldState } from '@/dev/faults/worldState';
import { seededRandom } from '@/dev/harness/random';
import { distinct } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/time';
import { FEATURES } from '@/functions/src/context';
import { jobsOf, runJob } from '@/functions/src/core/run';
import { feedServerForTests } from '@/tests/functions/news/newsWorld';

import { play, pushesIn, SCENES } from './support/play';
import { FULL, numbers } from './support/size';

// A killed run logs each file that it could not delete, and each push that it could not send.
const logging = jest.requireActual('firebase-functions/logger');
for (const holder of [logging, logging.logger]) jest.spyOn(holder, 'warn').mockImplementation();

const LEASE_LAPSED_MS = 15 * MINUTE_MS;

const publishers = feedServerForTests();
let played: WorldState;
beforeAll(async () => void (played = await play(publishers)));

test.concurrent.each(Object.entries(jobsOf(FEATURES)))(
  '%s ends the same when killed midway, or run twice at once',
  (name, { exclusive }) =>
    inCopyOf(played, async (world) => {
      const makeDue = SCENES.find(({ due }) => due?.[name])?.due?.[name];
      if (!makeDue) throw new Error(`Give ${name} work to do, under \`due\` in a file of tests/faults/scenes.`);
      await makeDue(world, publishers);
      const due = await stateOf(world);

      const run = (effects = Infinity) => killedAfter(effects, world.ctx, (ctx) => runJob(ctx, name));
      async function outcomeOf({ killedAt = 0, runsAtOnce = 1 }) {
        await restore(world, due);
        await world.collect();
        if (killedAt > 0) await run(killedAt);
        if (exclusive) world.clock.advance(LEASE_LAPSED_MS);
        const [effects] = await Promise.all(numbers(runsAtOnce).map(() => run()));
        await world.settle();
        return { effects, lines: linesOf(await stateOf(world)), pushes: pushesIn(world) };
      }

      const clean = await outcomeOf({});
      expect(clean.lines).not.toEqual(linesOf(due));
      expect(await outcomeOf({ runsAtOnce: 2 })).toMatchObject({ lines: clean.lines, pushes: clean.pushes });

      const points = seededRandom().shuffle(numbers(clean.effects).slice(1));
      for (const killedAt of FULL ? points : points.slice(0, 1)) {
        const { lines, pushes } = await outcomeOf({ killedAt });
        // A push is sent after its entry is stored, so a kill can lose one, but never repeat it.
        expect({ killedAt, lines, pushes }).toEqual({ killedAt, lines: clean.lines, pushes: distinct(pushes) });
      }
    }),
);
