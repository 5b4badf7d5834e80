import { modulesIn } from '@/dev/harness/modulesIn';
import type { FeedServer } from '@/dev/harness/news';
import type { World } from '@/dev/harness/world';
import { stateOf, stillWorld } from '@/dev/faults/worldState';
import { MINUTE_MS } from '@/domain/time';

import { type Round, ROUNDS, type Scene } from './scene';

export const SCENES = modulesIn<Scene>('tests/faults/scenes').map(({ load }) => load());

/** Plays every scene in a new world, and resolves to the state at the end. */
export async function play(publishers: FeedServer, runTriggers = (world: World, _round: Round) => world.settle()) {
  const world = stillWorld();
  try {
    await Promise.all(['ada', 'bea', 'cyd', 'dan', 'mod'].map((id) => world.addMember({ id })));
    await world.db.doc('staff/mod').set({ role: 'moderator' });
    await world.settle();
    for (const round of ROUNDS) {
      world.clock.advance(MINUTE_MS);
      for (const scene of SCENES) await scene[round]?.(world, publishers);
      await runTriggers(world, round);
    }
    return await stateOf(world);
  } finally {
    await world.close();
  }
}

export const pushesIn = ({ pushes }: World) => pushes.map(({ notificationId }) => notificationId).sort();
