import { missingIndexes } from '@/dev/harness/indexCheck';
import { createWorld } from '@/dev/harness/world';

test('a query that needs an undeclared index is reported, and a single-field one is not', async () => {
  const { db, projectId, close } = createWorld();
  await db.collection('owls').orderBy('age', 'desc').get();
  expect(await missingIndexes(projectId)).toEqual([]);

  await db.collection('owls').where('kind', '==', 'barn').orderBy('age', 'desc').get();
  expect((await missingIndexes(projectId)).map((text) => JSON.parse(text))).toEqual([
    {
      collectionGroup: 'owls',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'kind', order: 'ASCENDING' },
        { fieldPath: 'age', order: 'DESCENDING' },
      ],
    },
  ]);
  await close();
});
