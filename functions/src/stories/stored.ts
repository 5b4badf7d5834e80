import { createHash } from 'node:crypto';

import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { followPath } from '@/domain/marks';
import type { Story } from '@/domain/stories/story';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { areBlocked } from '@/functions/src/people/circle';

/** Derived from the upload, so that no two Stories share a file and a retry finds the Story it already made. */
export const storyIdOf = (mediaKey: string): string => createHash('sha256').update(mediaKey).digest('hex').slice(0, 32);

export const readStory = (db: Firestore, id: string, tx?: Transaction): Promise<Story | null> =>
  readDoc<Story>(db, `stories/${id}`, tx);

export const viewsOf = (db: Firestore, storyId: string): Query =>
  db.collection('storyViews').where('storyId', '==', storyId);

/** What an author has on show now, oldest first. A suspended or deleted account has nothing. */
export async function readLiveStories(
  { db, clock }: ServerContext,
  authorId: string,
  tx?: Transaction,
): Promise<Story[]> {
  const unexpired = db
    .collection('stories')
    .where('authorId', '==', authorId)
    .where('expiresAt', '>', new Date(clock.now()))
    .orderBy('expiresAt');
  const visible = (await readQuery<Story>(unexpired, tx)).filter(({ status }) => status === 'visible');
  if (visible.length === 0) return [];
  return (await readDoc<Standing>(db, `accounts/${authorId}`, tx))?.state === 'active' ? visible : [];
}

/** Reads the follow and the blocks themselves, so that it never waits for a trigger. */
export async function isInAudience(db: Firestore, viewerId: string, authorId: string): Promise<boolean> {
  if (viewerId === authorId) return true;
  const [follow, blocked] = await Promise.all([
    readDoc(db, followPath(viewerId, authorId)),
    areBlocked(db, viewerId, authorId),
  ]);
  return follow !== null && !blocked;
}
