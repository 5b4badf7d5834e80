import { randomBytes } from 'node:crypto';

import type { Chirp } from '@/domain/chirps/chirp';
import type { Submission } from '@/domain/chirps/submission';
import { likePath, type LikeTargetType, repostPath } from '@/domain/marks';
import { hashtagsIn } from '@/domain/text/spans';
import { deriveContent } from '@/functions/src/chirps/deriveContent';
import { admittedDocument } from '@/functions/src/chirps/stored';
import type { ServerContext } from '@/functions/src/core/feature';

export type ChirpDetails = Pick<Submission, 'authorId' | 'text'> & Partial<Submission> & { id?: string };

const newChirpId = (): string => `c${randomBytes(8).toString('hex')}`;

function submissionOf(details: ChirpDetails): Submission {
  const { authorId, text, topics = [], townId = null, replyToId = null, newsItemId = null, waitedMs = 0 } = details;
  const { isReport = townId !== null } = details;
  return { authorId, text, topics, isReport, townId, replyToId, newsItemId, waitedMs };
}

/** Writes what the app writes, and leaves it to the trigger to admit or refuse. Resolves to the id. */
export async function submitChirp({ db, clock }: ServerContext, details: ChirpDetails): Promise<string> {
  const { id = newChirpId() } = details;
  await db.doc(`chirps/${id}`).create({ ...submissionOf(details), createdAt: new Date(clock.now()) });
  return id;
}

/** A Chirp that is visible at once, at the clock's time, and uses none of the rate limit. Resolves to its id. */
export async function addChirp({ db, clock }: ServerContext, details: ChirpDetails): Promise<string> {
  const { id = newChirpId() } = details;
  const { authorId, replyToId, waitedMs, ...written } = submissionOf(details);
  const content = await deriveContent(db, written);
  const createdAt = clock.now();
  const writtenAt = createdAt - waitedMs;
  await db.doc(`chirps/${id}`).set(admittedDocument({ ...content, authorId, replyToId, createdAt, writtenAt }));
  return id;
}

/** Resolves to the repost's id. The count follows by trigger, as a like's does. */
export async function addRepost({ db, clock }: ServerContext, uid: string, chirpId: string): Promise<string> {
  const ref = db.doc(repostPath(uid, chirpId));
  await ref.set(admittedDocument({ authorId: uid, repostOfId: chirpId, createdAt: clock.now() }));
  return ref.id;
}

export async function addLike(
  { db, clock }: ServerContext,
  userId: string,
  targetType: LikeTargetType,
  targetId: string,
): Promise<void> {
  await db.doc(likePath(userId, targetId)).set({ userId, targetType, targetId, createdAt: new Date(clock.now()) });
}

/** An admitted Chirp's document, for bulk loads. Give times in milliseconds. */
export function storedChirp({
  text = '',
  createdAt = Date.now(),
  ...fields
}: Partial<Chirp> & Pick<Chirp, 'authorId'>): object {
  return admittedDocument({ text, hashtags: hashtagsIn(text), createdAt, ...fields });
}
