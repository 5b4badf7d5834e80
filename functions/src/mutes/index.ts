import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';

import { settleMuteSchema } from '@/domain/mutes/calls';
import { MAX_MUTES, type Mute, mutePath } from '@/domain/mutes/mute';
import type { Circle } from '@/domain/people/circle';
import { deleteMatching, readDoc } from '@/functions/src/core/documents';
import type { Feature, Trigger } from '@/functions/src/core/feature';

function hasRoomFor({ mutes = {} }: Circle, id: string): boolean {
  const ids = Object.keys(mutes);
  return ids.length < MAX_MUTES || ids.includes(id);
}

/** Brings a circle into line with one of its person's mutes. */
async function syncMute(db: Firestore, uid: string, id: string): Promise<void> {
  const path = mutePath(uid, id);
  // Read outside the transaction, since the app's call and the trigger run together and would deadlock over it.
  const circle = await readDoc<Circle>(db, `circles/${uid}`);
  // An erased account has no circle. The rules judge the cap by the circle, so a burst can get past them.
  if (!circle || !hasRoomFor(circle, id)) return void (await db.doc(path).delete());

  await db.runTransaction(async (tx) => {
    const stored = await readDoc<Mute>(db, path, tx);
    const mute: Mute | null = stored && { id, kind: stored.kind, value: stored.value, until: stored.until };
    tx.update(db.doc(`circles/${uid}`), new FieldPath('mutes', id), mute ?? FieldValue.delete());
  });
}

const muteWritten: Trigger = {
  collection: 'mutes',
  run({ db }, change) {
    const [uid = '', id = ''] = change.id.split('_');
    return syncMute(db, uid, id);
  },
};

export const mutes: Feature = {
  calls: {
    settleMute: {
      access: 'member',
      input: settleMuteSchema,
      run: ({ db }, uid, { id }) => syncMute(db, uid, id).then(() => null),
    },
  },
  triggers: { muteWritten },
  async erase({ db }, uid) {
    await deleteMatching(db.collection('mutes').where('userId', '==', uid));
    await deleteMatching(db.collection('mutes').where('kind', '==', 'person').where('value', '==', uid));
  },
};
