import type { Firestore } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { readDocs } from '@/functions/src/core/documents';
import type { Trigger } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

import { type Pool, takeChirp } from './pool';

/** It names the Chirp and the moment but not the person, so that a deleted account leaves nothing in one. */
const noteId = ({ repostOfId, createdAt }: Chirp): string => `${repostOfId}_${createdAt}`;

/** Undoing a repost deletes its document, which no query for changes can find. This leaves a note that one can. */
export const noteUndoneRepost: Trigger<Chirp> = {
  collection: 'chirps',
  async run({ db }, { before, after }) {
    if (before?.repostOfId && !after) await db.doc(`undoneReposts/${noteId(before)}`).set(touched());
  },
};

export async function dropUndoneReposts(db: Firestore, pool: Pool, noteIds: readonly string[]): Promise<void> {
  if (noteIds.length === 0) return;
  const noted = new Set(noteIds);
  const suspects = [...pool.posts.values()].filter((post) => post.repostOfId && noted.has(noteId(post)));
  // Two people can repost one Chirp in the same millisecond, so a note says only where to look.
  const remaining = await readDocs<Chirp>(
    db,
    'chirps',
    suspects.map(({ id }) => id),
  );
  for (const { id } of suspects) pool.posts.delete(id);
  for (const repost of remaining) takeChirp(pool, repost);
}
