import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { messageRefSchema } from '@/domain/chat/calls';
import { conversationPath } from '@/domain/chat/conversation';
import {
  isGroupEvent,
  type Message,
  type MessageContent,
  messageKey,
  messagePath,
  type MessageRef,
  refOf,
} from '@/domain/chat/message';
import { DELETED_COPY_KEPT_MS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { deleteMatching, readDoc } from '@/functions/src/core/documents';
import type { Callable, Job, ServerContext } from '@/functions/src/core/feature';

import { requireMembership } from './conversations';

export const WITHHELD = 'withheldMessages';

/** What a message said before it was hidden or deleted. No client can read it. */
export interface Withheld extends MessageContent {
  id: string;
  senderId: string;
  /** Null for as long as the message is hidden. */
  keepUntil: number | null;
}

export const withheldPath = (ref: MessageRef): string => `${WITHHELD}/${messageKey(ref)}`;

function contentOf({ id, conversationId, senderId, kind, status, createdAt, ...content }: Message): MessageContent {
  return content;
}

/** Gives a message a new status and content, and tells every member's saved copy through the conversation. */
function revise(
  db: Firestore,
  tx: Transaction,
  message: Message,
  fields: MessageContent & Pick<Message, 'status'>,
): void {
  const cleared = Object.fromEntries(Object.keys(contentOf(message)).map((field) => [field, FieldValue.delete()]));
  tx.update(db.doc(messagePath(refOf(message))), { ...cleared, ...fields });
  tx.update(db.doc(conversationPath(message.conversationId)), {
    revision: FieldValue.increment(1),
    revisedId: message.id,
  });
}

function withMessage(
  db: Firestore,
  ref: MessageRef,
  change: (tx: Transaction, message: Message, withheld: Withheld | null) => void,
): Promise<void> {
  return db.runTransaction(async (tx) => {
    const message = await readDoc<Message>(db, messagePath(ref), tx);
    if (message) change(tx, message, await readDoc<Withheld>(db, withheldPath(ref), tx));
  });
}

export function markDeleted({ db, clock }: ServerContext, ref: MessageRef): Promise<void> {
  return withMessage(db, ref, (tx, message, withheld) => {
    if (message.status === 'deleted') return;
    revise(db, tx, message, { status: 'deleted' });
    tx.set(db.doc(withheldPath(ref)), {
      senderId: message.senderId,
      text: message.text ?? withheld?.text ?? '',
      keepUntil: new Date(clock.now() + DELETED_COPY_KEPT_MS),
    });
  });
}

export function markRejected({ db }: ServerContext, ref: MessageRef): Promise<void> {
  return withMessage(db, ref, (tx, message) => {
    if (message.status === 'sent') revise(db, tx, message, { status: 'rejected' });
  });
}

export function markHidden({ db }: ServerContext, ref: MessageRef): Promise<void> {
  return withMessage(db, ref, (tx, message) => {
    if (message.status !== 'sent') return;
    revise(db, tx, message, { status: 'hidden' });
    tx.set(db.doc(withheldPath(ref)), { ...contentOf(message), senderId: message.senderId, keepUntil: null });
  });
}

export function markRestored({ db }: ServerContext, ref: MessageRef): Promise<void> {
  return withMessage(db, ref, (tx, message, withheld) => {
    if (message.status !== 'hidden' || !withheld) return;
    const { id, senderId, keepUntil, ...content } = withheld;
    revise(db, tx, message, { ...content, status: 'sent' });
    tx.delete(db.doc(withheldPath(ref)));
  });
}

/** If the message has not arrived, an empty copy holds its id: the rules then refuse a stalled write of it. */
function readOrHoldId({ db, clock }: ServerContext, ref: MessageRef, senderId: string): Promise<Message | null> {
  return db.runTransaction(async (tx) => {
    const message = await readDoc<Message>(db, messagePath(ref), tx);
    if (!message)
      tx.set(db.doc(withheldPath(ref)), { senderId, keepUntil: new Date(clock.now() + DELETED_COPY_KEPT_MS) });
    return message;
  });
}

export const deleteMessage: Callable<'deleteMessage'> = {
  access: 'member',
  input: messageRefSchema,
  async run(ctx, uid, ref) {
    await requireMembership(ctx.db, ref.conversationId, uid);
    const message = await readOrHoldId(ctx, ref, uid);
    if (!message) return null;
    if (message.senderId !== uid || isGroupEvent(message.kind))
      throw new Refusal('permission-denied', 'You can delete only your own messages.');
    await markDeleted(ctx, ref);
    return null;
  },
};

export const purgeDeletedMessages: Job = {
  everyMinutes: 60,
  run: ({ db, clock }) => deleteMatching(db.collection(WITHHELD).where('keepUntil', '<=', new Date(clock.now()))),
};
