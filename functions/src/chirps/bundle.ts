import type { Firestore } from 'firebase-admin/firestore';

import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { readDocs } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { readMarks } from '@/functions/src/core/marks';

/** The viewer's likes and reposts of some Chirps. */
function readChirpMarks(db: Firestore, viewerId: string, chirpIds: string[]): Promise<Record<string, boolean>> {
  return readMarks(db, ['likes', 'chirps'], viewerId, chirpIds);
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
