import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import { markId } from '@/domain/marks';

/** Which of a person's marks on some targets exist, by path. A query pays for those that do; gets would pay for all. */
export async function readMarks(
  db: Firestore,
  collections: readonly string[],
  ownerId: string,
  targetIds: readonly string[],
): Promise<Record<string, boolean>> {
  const ids = distinct(targetIds).map((id) => markId(ownerId, id));
  const answers = await Promise.all(
    chunk(ids, MAX_IN_VALUES).flatMap((some) =>
      collections.map((name) => db.collection(name).where(FieldPath.documentId(), 'in', some).get()),
    ),
  );
  const existing = new Set(answers.flatMap(({ docs }) => docs.map(({ ref }) => ref.path)));
  const paths = collections.flatMap((name) => ids.map((id) => `${name}/${id}`));
  return Object.fromEntries(paths.map((path) => [path, existing.has(path)]));
}
