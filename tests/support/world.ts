import { missingIndexes } from '@/dev/harness/indexCheck';
import { createWorld, type World } from '@/dev/harness/world';

/** A new world for each test. The test fails if one of its queries needs an index that is not declared. */
export function freshWorld(services?: Parameters<typeof createWorld>[0]): World {
  const world = {} as World;
  beforeEach(() => void Object.assign(world, createWorld(services)));
  afterEach(async () => {
    const missing = await missingIndexes(world.projectId);
    await world.close();
    expect(missing).toEqual([]);
  });
  return world;
}
