import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { BLANK_CHIRP } from '@/domain/chirps/content';
import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import type { Refusal } from '@/domain/refusal';
import { readDoc } from '@/functions/src/core/documents';
import { touched } from '@/functions/src/core/tally';

export type ChirpFields = Partial<Chirp> & Pick<Chirp, 'authorId' | 'createdAt'>;

/** The document of an admitted Chirp. */
export function admittedDocument({ id, createdAt, writtenAt = createdAt, ...fields }: ChirpFields): object {
  return {
    ...BLANK_CHIRP,
    ...fields,
    // Lets a profile's Replies tab be an equality query, whose cost doesn't grow with the person's other Chirps.
    isReply: Boolean(fields.replyToId),
    writtenAt: new Date(writtenAt),
    createdAt: new Date(createdAt),
    ...touched(),
  };
}

/** What stands in a submission's place. The author's device still has the text, so the server keeps none of it. */
export function refusedDocument(authorId: string, refusal: Refusal, now: number): object {
  return { authorId, refusal: refusal.toReason(), refusedAt: new Date(now) };
}

/** Null also for a submission that has not been admitted. */
export async function readChirp(db: Firestore, id: string, tx?: Transaction): Promise<Chirp | null> {
  const document = await readDoc<ChirpDocument>(db, `chirps/${id}`, tx);
  return isAdmitted(document) ? document : null;
}
