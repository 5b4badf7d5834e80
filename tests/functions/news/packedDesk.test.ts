import { randomBytes } from 'node:crypto';

import { NewsDesk } from '@/functions/src/news/desk/desk';
import { loadDesk, saveDesk } from '@/functions/src/news/packedDesk';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const save = (packed) => saveDesk(world.db, packed, () => undefined);

test('a desk larger than a document is stored in parts, which go when it shrinks', async () => {
  const state = { articles: [], clusters: [], archived: [[randomBytes(1_100_000).toString('base64'), 1]] };
  await save({ ...(await loadDesk(world.db)), desk: new NewsDesk(state) });
  const large = await loadDesk(world.db);
  expect(large.partCount).toBe(2);
  expect(large.desk.state()).toEqual(state);

  await save({ ...large, desk: new NewsDesk() });
  expect(await loadDesk(world.db)).toMatchObject({ revision: 2, partCount: 1 });
});

test('a run that was overtaken stores nothing', async () => {
  const stale = await loadDesk(world.db);
  await save(stale);
  expect(await saveDesk(world.db, stale, (tx) => tx.set(world.db.doc('newsItems/a'), {}))).toBeNull();
  expect(await world.read('newsItems/a')).toBeNull();
});
