import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpMarks } from '@/domain/chirps/marks';
import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import { markId } from '@/domain/marks';
import type { User } from '@/domain/people/user';
import { readDocs } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

/** The viewer's likes and reposts of some Chirps. A query pays for the marks that exist; gets would pay for all. */
export async function readChirpMarks(
  db: Firestore,
  viewerId: string,
  chirpIds: string[],
): Promise<Record<string, boolean>> {
  const markIds = distinct(chirpIds).map((id) => markId(viewerId, id));
  const answers = await Promise.all(
    chunk(markIds, MAX_IN_VALUES).flatMap((ids) =>
      ['likes', 'chirps'].map((name) => db.collection(name).where(FieldPath.documentId(), 'in', ids).get()),
    ),
  );
  const existing = answers.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
  return chirpMarks(viewerId, chirpIds, existing);
}

/** Adds what it takes to draw some Chirps: reposts' originals, the authors and the viewer's marks. */
export async function bundleChirps({ db }: ServerContext, viewerId: string, listed: Chirp[]): Promise<Bundle> {
  const held = new Set(listed.map(({ id }) => id));
  const lacking = distinct(listed.map(({ repostOfId }) => repostOfId)).filter((id) => !held.has(id));
  const chirps = [...listed, ...(await readDocs<Chirp>(db, 'chirps', lacking))];
  const authorIds = chirps.map(({ authorId }) => authorId);
  const markableIds = chirps.filter(({ repostOfId }) => !repostOfId).map(({ id }) => id);
  const [users, marks] = await Promise.all([
    readDocs<User>(db, 'users', authorIds),
    readChirpMarks(db, viewerId, markableIds),
  ]);
  return { chirps, users, marks };
}
