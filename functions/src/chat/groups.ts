import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { addToGroupSchema, createGroupSchema, removeFromGroupSchema, renameGroupSchema } from '@/domain/chat/calls';
import {
  chatMutePath,
  type Conversation,
  conversationPath,
  GROUP_FULL,
  GROUP_SIZE,
  messagesPath,
  othersIn,
  receiptsPath,
  typingPath,
} from '@/domain/chat/conversation';
import type { GroupEvent, MessageContent } from '@/domain/chat/message';
import { distinct } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import type { Callable } from '@/functions/src/core/feature';

import { newConversation, requireMembership, requireReachable } from './conversations';

interface GroupChange extends Pick<MessageContent, 'text' | 'subjectIds'> {
  conversationId: string;
  senderId: string;
  kind: GroupEvent;
}

/** When a former member was in a group, so that a report which they made on the way out still counts. */
export interface PastStay {
  from: number;
  until: number;
}

export const pastStayPath = (uid: string, chatId: string): string => `users/${uid}/pastStays/${chatId}`;

/** Stamped by Firestore, as messages are: a joining time from any other clock could show or hide the wrong ones. */
function record(db: Firestore, tx: Transaction, change: GroupChange, fields: object): void {
  const now = FieldValue.serverTimestamp();
  tx.set(db.doc(conversationPath(change.conversationId)), { ...fields, lastMessageAt: now }, { merge: true });
  tx.create(db.collection(messagesPath(change.conversationId)).doc(), { ...change, status: 'sent', createdAt: now });
}

function requireAdmin({ adminId }: Conversation, uid: string): void {
  if (adminId !== uid) throw new Refusal('permission-denied', 'Only a group’s admin can do that.');
}

function requireRoomFor(memberIds: string[]): void {
  if (memberIds.length > GROUP_SIZE.max) throw new Refusal('invalid-argument', GROUP_FULL);
}

/** What a member keeps in a chat besides messages. */
export function memberStatePaths(chatId: string, uid: string): string[] {
  return [`${receiptsPath(chatId)}/${uid}`, `${typingPath(chatId)}/${uid}`, chatMutePath(uid, chatId)];
}

export const createGroup: Callable<'createGroup'> = {
  access: 'writer',
  input: createGroupSchema,
  async run({ db }, uid, { conversationId, name, userIds }) {
    const memberIds = distinct([uid, ...userIds]);
    if (memberIds.length < GROUP_SIZE.min)
      throw new Refusal('invalid-argument', `A group needs at least ${GROUP_SIZE.min - 1} other people.`);
    requireRoomFor(memberIds);
    await db.runTransaction(async (tx) => {
      if ((await tx.get(db.doc(conversationPath(conversationId)))).exists) return;
      await requireReachable(db, tx, uid, memberIds.slice(1));
      const group = newConversation({ type: 'group', name, adminId: uid, memberIds });
      record(db, tx, { conversationId, senderId: uid, kind: 'created', text: name }, group);
    });
    return requireMembership(db, conversationId, uid);
  },
};

export const renameGroup: Callable<'renameGroup'> = {
  access: 'writer',
  input: renameGroupSchema,
  run: ({ db }, uid, { conversationId, name }) =>
    db.runTransaction(async (tx) => {
      const group = await requireMembership(db, conversationId, uid, tx);
      requireAdmin(group, uid);
      if (group.name !== name) record(db, tx, { conversationId, senderId: uid, kind: 'renamed', text: name }, { name });
      return null;
    }),
};

export const addToGroup: Callable<'addToGroup'> = {
  access: 'writer',
  input: addToGroupSchema,
  run: ({ db }, uid, { conversationId, userIds }) =>
    db.runTransaction(async (tx) => {
      const group = await requireMembership(db, conversationId, uid, tx);
      requireAdmin(group, uid);
      const subjectIds = distinct(userIds).filter((id) => !group.memberIds.includes(id));
      if (subjectIds.length === 0) return null;
      const memberIds = [...group.memberIds, ...subjectIds];
      requireRoomFor(memberIds);
      await requireReachable(db, tx, uid, subjectIds);
      const joinedAt = Object.fromEntries(subjectIds.map((id) => [id, FieldValue.serverTimestamp()]));
      record(db, tx, { conversationId, senderId: uid, kind: 'added', subjectIds }, { memberIds, joinedAt });
      return null;
    }),
};

/** When the admin goes, the role passes to whoever has been there longest. The last to go takes the messages along. */
export async function dropMember(db: Firestore, conversationId: string, uid: string, userId: string): Promise<void> {
  const emptied = await db.runTransaction(async (tx) => {
    const group = await requireMembership(db, conversationId, uid, tx);
    if (group.type !== 'group') throw new Refusal('failed-precondition', 'This chat is not a group.');
    if (userId !== uid) requireAdmin(group, uid);
    if (!group.memberIds.includes(userId)) return false;

    const memberIds = othersIn(group, userId);
    const adminId = group.adminId === userId ? (memberIds[0] ?? null) : group.adminId;
    const event = userId === uid ? { kind: 'left' as const } : { kind: 'removed' as const, subjectIds: [userId] };
    const joinedAt = { [userId]: FieldValue.delete() };
    record(db, tx, { conversationId, senderId: uid, ...event }, { memberIds, adminId, joinedAt });
    for (const path of memberStatePaths(conversationId, userId)) tx.delete(db.doc(path));
    tx.set(db.doc(pastStayPath(userId, conversationId)), {
      from: group.joinedAt[userId],
      until: FieldValue.serverTimestamp(),
    });
    return memberIds.length === 0;
  });
  if (emptied) await db.recursiveDelete(db.collection(messagesPath(conversationId)));
}

export const removeFromGroup: Callable<'removeFromGroup'> = {
  access: 'member',
  input: removeFromGroupSchema,
  async run({ db }, uid, { conversationId, userId }) {
    await dropMember(db, conversationId, uid, userId);
    return null;
  },
};
