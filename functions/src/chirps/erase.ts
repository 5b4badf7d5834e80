import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { placeholderFields } from '@/domain/chirps/content';
import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import { fromStored } from '@/domain/stored';
import { deleteMatching, inPages } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

import { WITHDRAWN } from './withdrawal';

/** Chirps stay as placeholders, since other people's replies hang on them. Reposts and submissions go. */
async function emptyChirps(db: Firestore, uid: string): Promise<void> {
  for await (const page of inPages(db.collection('chirps').where('authorId', '==', uid))) {
    const batch = db.batch();
    for (const snapshot of page) {
      const chirp = fromStored<ChirpDocument>(snapshot);
      if (!isAdmitted(chirp) || chirp.repostOfId) batch.delete(snapshot.ref);
      else if (chirp.status !== 'removed')
        batch.update(snapshot.ref, { ...placeholderFields('removed'), ...touched() });
    }
    await batch.commit();
  }
}

async function forgetMentions(db: Firestore, uid: string): Promise<void> {
  for await (const page of inPages(db.collection('chirps').where('mentionIds', 'array-contains', uid))) {
    const batch = db.batch();
    page.forEach(({ ref }) => batch.update(ref, { mentionIds: FieldValue.arrayRemove(uid), ...touched() }));
    await batch.commit();
  }
}

/** The triggers that these writes set off put other people's counters right. */
export async function eraseChirps({ db }: ServerContext, uid: string): Promise<void> {
  await emptyChirps(db, uid);
  await forgetMentions(db, uid);
  await deleteMatching(db.collection(WITHDRAWN).where('authorId', '==', uid));
  await deleteMatching(db.collection('likes').where('userId', '==', uid));
}
