import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { startDirectChatSchema } from '@/domain/chat/calls';
import { type Conversation, conversationPath, directChatId } from '@/domain/chat/conversation';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { areBlocked } from '@/functions/src/people/circle';

/** A stranger gets the same answer as for a chat that does not exist. */
export async function requireMembership(
  db: Firestore,
  chatId: string,
  uid: string,
  tx?: Transaction,
): Promise<Conversation> {
  const conversation = await readDoc<Conversation>(db, conversationPath(chatId), tx);
  if (!conversation?.memberIds.includes(uid)) throw new Refusal('permission-denied', 'You’re not in this chat.');
  return conversation;
}

/** Refuses someone who is gone or blocked, in words that don't say which. */
export async function requireReachable(db: Firestore, tx: Transaction, uid: string, userIds: string[]): Promise<void> {
  const reachable = await Promise.all(
    userIds.map(async (id) => {
      const standing = await readDoc<Standing>(db, `accounts/${id}`, tx);
      return standing?.state === 'active' && !(await areBlocked(db, uid, id, tx));
    }),
  );
  const refusedId = userIds[reachable.indexOf(false)];
  if (!refusedId) return;
  const user = await readDoc<User>(db, `users/${refusedId}`);
  const name = user && !user.deleted ? `@${user.handle}` : 'this account';
  throw new Refusal('permission-denied', `You can’t message ${name}.`);
}

/** A conversation's first state. Its founders can read all of it. */
export function newConversation(fields: Pick<Conversation, 'type' | 'name' | 'adminId' | 'memberIds'>): object {
  const joinedAt = Object.fromEntries(fields.memberIds.map((id) => [id, new Date(0)]));
  return { ...fields, joinedAt, lastMessageAt: null, revision: 0, revisedId: null };
}

export const startDirectChat: Callable<'startDirectChat'> = {
  access: 'writer',
  input: startDirectChatSchema,
  async run({ db }, uid, { userId }) {
    if (userId === uid) throw new Refusal('invalid-argument', 'Choose someone other than yourself.');
    const ref = db.doc(conversationPath(directChatId(uid, userId)));
    await db.runTransaction(async (tx) => {
      await requireReachable(db, tx, uid, [userId]);
      if ((await tx.get(ref)).exists) return;
      tx.create(ref, newConversation({ type: 'direct', name: null, adminId: null, memberIds: [uid, userId] }));
    });
    return requireMembership(db, ref.id, uid);
  },
};
