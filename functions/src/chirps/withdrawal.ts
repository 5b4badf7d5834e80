import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { deleteChirpSchema } from '@/domain/chirps/calls';
import type { Chirp } from '@/domain/chirps/chirp';
import { type ChirpContent, contentOf, placeholderFields } from '@/domain/chirps/content';
import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import { DELETED_COPY_KEPT_MS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { plainIdSchema } from '@/domain/schemas';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, Moderated, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

import { readChirp, refusedDocument } from './stored';

export const WITHDRAWN = 'withdrawnChirps';

/** `withdrawnChirps/{id}`: what a hidden or deleted Chirp said. No client can read it. */
interface WithdrawnChirp {
  authorId: string;
  content: ChirpContent;
  /** Null while the Chirp is hidden, since that can be undone at any time. */
  expiresAt: number | null;
}

function readCopy(db: Firestore, id: string, tx?: Transaction): Promise<WithdrawnChirp | null> {
  return readDoc<WithdrawnChirp>(db, `${WITHDRAWN}/${id}`, tx);
}

function withdraw({ db, clock }: ServerContext, tx: Transaction, chirp: Chirp, status: 'hidden' | 'removed'): void {
  const copy = db.doc(`${WITHDRAWN}/${chirp.id}`);
  const expiresAt = status === 'removed' ? new Date(clock.now() + DELETED_COPY_KEPT_MS) : null;
  // A hidden Chirp's content is in the copy already.
  const moved = chirp.status === 'visible' ? { content: contentOf(chirp) } : {};
  tx.set(copy, { authorId: chirp.authorId, expiresAt, ...moved }, { merge: true });
  tx.update(db.doc(`chirps/${chirp.id}`), { ...placeholderFields(status), ...touched() });
}

const TAKEN_BACK = new Refusal('not-found', 'You deleted this Chirp.');

/** It also takes back a submission. A refusal then holds the id, since a stalled write of it may yet arrive. */
export const deleteChirp: Callable<'deleteChirp'> = {
  access: 'member',
  input: deleteChirpSchema,
  run: (ctx, uid, { chirpId }) =>
    ctx.db.runTransaction(async (tx) => {
      const ref = ctx.db.doc(`chirps/${chirpId}`);
      const chirp = await readDoc<ChirpDocument>(ctx.db, ref.path, tx);
      if (chirp && chirp.authorId !== uid)
        throw new Refusal('permission-denied', 'Only its author can delete a Chirp.');
      const isRepost = !plainIdSchema.safeParse(chirpId).success;
      if (isRepost) tx.delete(ref);
      else if (!isAdmitted(chirp)) tx.set(ref, refusedDocument(uid, TAKEN_BACK, ctx.clock.now()));
      else if (chirp.status !== 'removed') withdraw(ctx, tx, chirp, 'removed');
      return null;
    }),
};

function withCorrection({ text, correction }: ChirpContent): string {
  return correction ? `${text}\n\nCorrection: ${correction.text}` : text;
}

/** What a Chirp says or said, for as long as the server keeps it. */
async function textForStaff({ db, clock }: ServerContext, chirp: Chirp): Promise<string | null> {
  if (chirp.status === 'visible') return withCorrection(chirp);
  const copy = await readCopy(db, chirp.id);
  return copy && (copy.expiresAt ?? Infinity) > clock.now() ? withCorrection(copy.content) : null;
}

export const moderatedChirp: Moderated = {
  async capture(ctx, id) {
    const chirp = await readChirp(ctx.db, id);
    const text = chirp && (await textForStaff(ctx, chirp));
    if (!chirp || !text) return null;
    const parent = chirp.replyToId ? await readChirp(ctx.db, chirp.replyToId) : null;
    const context = parent?.status === 'visible' ? [{ authorId: parent.authorId, text: parent.text }] : [];
    return { authorId: chirp.authorId, text, media: null, createdAt: chirp.createdAt, context };
  },

  hide: (ctx, id) =>
    ctx.db.runTransaction(async (tx) => {
      const chirp = await readChirp(ctx.db, id, tx);
      if (chirp?.status === 'visible') withdraw(ctx, tx, chirp, 'hidden');
    }),

  restore: ({ db }, id) =>
    db.runTransaction(async (tx) => {
      const chirp = await readChirp(db, id, tx);
      const copy = await readCopy(db, id, tx);
      if (chirp?.status !== 'hidden' || !copy) return;
      tx.update(db.doc(`chirps/${id}`), { ...copy.content, status: 'visible', ...touched() });
      tx.delete(db.doc(`${WITHDRAWN}/${id}`));
    }),
};
