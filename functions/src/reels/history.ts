import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import type { Save } from '@/domain/marks';
import { byIdSchema } from '@/domain/reels/calls';
import { type ReelHistory, SEEN_FOR_MS } from '@/domain/reels/ranking';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, Trigger } from '@/functions/src/core/feature';

/** These keep the document well under 1 MiB. The oldest entries go first. */
const MAX_SEEN = 10_000;
const MAX_SAVED = 1000;

const historyPath = (uid: string): string => `users/${uid}/private/reels`;

export async function readHistory(db: Firestore, uid: string, tx?: Transaction): Promise<ReelHistory> {
  const { savedIds = [], seenAt = {} } = (await readDoc<ReelHistory>(db, historyPath(uid), tx)) ?? {};
  return { savedIds, seenAt };
}

export const markReelSeen: Callable<'markReelSeen'> = {
  access: 'member',
  input: byIdSchema,
  run: ({ db, clock }, uid, { id }) =>
    db.runTransaction(async (tx) => {
      const history = await readHistory(db, uid, tx);
      const now = clock.now();
      const seen = Object.entries({ ...history.seenAt, [id]: now })
        .filter(([, at]) => now - at < SEEN_FOR_MS)
        .sort(([, a], [, b]) => a - b);
      tx.set(db.doc(historyPath(uid)), { ...history, seenAt: Object.fromEntries(seen.slice(-MAX_SEEN)) });
      return null;
    }),
};

/** Gathers a person's saves in one document, so that recommending costs one read however many there are. */
export const noteSave: Trigger<Save> = {
  collection: 'saves',
  async run({ db }, { path, before, after }) {
    const save = after ?? before;
    if (!save) return;
    await db.runTransaction(async (tx) => {
      const [stands, history, standing] = await Promise.all([
        readDoc(db, path, tx),
        readHistory(db, save.userId, tx),
        readDoc<Standing>(db, `accounts/${save.userId}`, tx),
      ]);
      if (standing?.state === 'deleted') return;
      const others = history.savedIds.filter((id) => id !== save.reelId);
      tx.set(db.doc(historyPath(save.userId)), {
        ...history,
        savedIds: (stands ? [...others, save.reelId] : others).slice(-MAX_SAVED),
      });
    });
  },
};
