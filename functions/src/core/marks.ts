import type { Firestore } from 'firebase-admin/firestore';

import { markId } from '@/domain/marks';

import { readAmong } from './documents';

/** Which of a person's marks on some targets exist, by path. */
export async function readMarks(
  db: Firestore,
  collections: readonly string[],
  ownerId: string,
  targetIds: readonly string[],
): Promise<Record<string, boolean>> {
  const ids = targetIds.map((id) => markId(ownerId, id));
  const marks = collections.map(async (name) => {
    const existing = await readAmong<{ id: string }>(db.collection(name), ids);
    return ids.map((id) => [`${name}/${id}`, existing.some((mark) => mark.id === id)] as const);
  });
  return Object.fromEntries((await Promise.all(marks)).flat());
}
