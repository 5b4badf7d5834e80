import { joinedIndexes } from '@/scripts/support/firestoreFiles';

test('no index is declared by two features, which a deploy would refuse', () => {
  const { indexes, fieldOverrides } = joinedIndexes();
  const keys = [
    ...indexes.map((index) => JSON.stringify(index)),
    ...fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
  ];
  expect(keys.filter((key, position) => keys.indexOf(key) !== position)).toEqual([]);
});
