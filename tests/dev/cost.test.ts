import { costOf } from '@/dev/bench/cost';
import { bulkLoad } from '@/dev/bench/suite';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

test('reads and writes are counted as Firestore bills them', async () => {
  const { db } = world;
  const owls = db.collection('owls');
  const cost = async (work: () => Promise<unknown>) => {
    const { reads, writes } = await costOf(work);
    return [reads, writes];
  };

  expect(
    await cost(() =>
      bulkLoad(
        db,
        ['a', 'b', 'c'].map((id) => [`owls/${id}`, { id }]),
      ),
    ),
  ).toEqual([0, 3]);
  expect(await cost(() => owls.doc('a').get())).toEqual([1, 0]);
  expect(await cost(() => owls.get())).toEqual([3, 0]);
  expect(await cost(() => owls.where('id', '==', 'z').get())).toEqual([1, 0]);
  expect(await cost(() => owls.count().get())).toEqual([1, 0]);
  expect(await cost(() => db.getAll(owls.doc('a'), owls.doc('z')))).toEqual([2, 0]);
  expect(
    await cost(() =>
      db.runTransaction(async (tx) => {
        await tx.get(owls);
        await tx.get(owls.doc('a'));
        await tx.getAll(owls.doc('b'), owls.doc('c'));
        tx.delete(owls.doc('a'));
      }),
    ),
  ).toEqual([6, 1]);
});
