import { inspect } from 'node:util';

import fc from 'fast-check';

import { restore, stillWorld, type WorldState } from '@/dev/faults/worldState';
import { seededRandom } from '@/dev/harness/random';
import type { World } from '@/dev/harness/world';
import type { CallName } from '@/domain/calls';
import { Refusal } from '@/domain/refusal';
import { FEATURES } from '@/functions/src/context';
import { callsOf, runCall } from '@/functions/src/core/run';
import { feedServerForTests } from '@/tests/functions/news/newsWorld';

import { nearValid } from './support/badInput';
import { play } from './support/play';
import { FULL } from './support/size';

/** For each callable and caller. Those that get past the schema are the ones that can reach Firestore. */
const INPUTS = FULL
  ? { bases: 8, admitted: 150, stopped: 25, arbitrary: 25 }
  : { bases: 4, admitted: 6, stopped: 1, arbitrary: 1 };

const publishers = feedServerForTests();
const worlds = { ada: stillWorld(), mod: stillWorld() };
let played: WorldState;
beforeAll(async () => void (played = await play(publishers)));
afterAll(() => Promise.all(Object.values(worlds).map(({ close }) => close())));

/** The callable protocol answers 500 to a result that holds such a number. */
function requireFinite(_key: string, value: unknown) {
  if (typeof value === 'number' && !Number.isFinite(value)) throw new Error(`The result holds ${value}.`);
  return value;
}

async function failuresOf(world: World, uid: string, name: CallName, inputs: unknown[]) {
  await restore(world, played);
  const failures: string[] = [];
  for (const input of inputs) {
    try {
      JSON.stringify(await runCall(world.ctx, uid, name, JSON.parse(JSON.stringify(input ?? null))), requireFinite);
    } catch (error) {
      if (error instanceof Refusal && /^.{5,300}$/.test(error.message)) continue;
      const shown = inspect(input, { maxStringLength: 40, maxArrayLength: 3, breakLength: Infinity });
      failures.push(`${uid} sent ${shown}: ${String(error).slice(0, 200)}`);
    }
  }
  return failures;
}

test.each(Object.entries(callsOf(FEATURES)))(
  '%s answers bad input with a refusal or a result',
  async (name, { input }) => {
    const random = seededRandom();
    const found = { admitted: [], stopped: [] };
    for (const candidate of random.shuffle(nearValid(input, played, random, INPUTS.bases))) {
      if (found.admitted.length === INPUTS.admitted && found.stopped.length === INPUTS.stopped) break;
      const kind = input.safeParse(candidate).success ? 'admitted' : 'stopped';
      if (found[kind].length < INPUTS[kind]) found[kind].push(candidate);
    }
    expect(found.admitted).not.toEqual([]);

    const inputs = [...found.admitted, ...found.stopped, ...fc.sample(fc.jsonValue(), INPUTS.arbitrary)];
    const failures = await Promise.all(
      Object.entries(worlds).map(([uid, world]) => failuresOf(world, uid, name, inputs)),
    );
    expect(failures.flat()).toEqual([]);
  },
);
