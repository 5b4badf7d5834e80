import { type ChatMute, type Conversation, conversationPath } from '@/domain/chat/conversation';
import { isGroupEvent, type Message, messageKey, refOf } from '@/domain/chat/message';
import { recipientsOf } from '@/domain/chat/receipt';
import { MAX_CHARS } from '@/domain/limits';
import { routes } from '@/domain/routes';
import { fitsLimit } from '@/domain/text/graphemes';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { Change, ServerContext } from '@/functions/src/core/feature';
import { type Notice, notifyAll } from '@/functions/src/notifications/notify';

import { filesAreAllowed } from './files';
import { markRejected } from './revisions';

/** This one write, whatever the group's size, is what tells every member's app that there is something to fetch. */
function moveChatUp({ db }: ServerContext, { conversationId, createdAt }: Message): Promise<Conversation | null> {
  const path = conversationPath(conversationId);
  return db.runTransaction(async (tx) => {
    const conversation = await readDoc<Conversation>(db, path, tx);
    const sentAt = new Date(createdAt);
    if (conversation && sentAt.getTime() > (conversation.lastMessageAt ?? 0))
      tx.update(db.doc(path), { lastMessageAt: sentAt });
    return conversation;
  });
}

async function notifyRecipients(ctx: ServerContext, conversation: Conversation, message: Message): Promise<void> {
  const mutes = await readQuery<ChatMute>(
    ctx.db.collection('chatMutes').where('conversationId', '==', conversation.id),
  );
  const userIds = recipientsOf(conversation, message).filter((id) => !mutes.some(({ userId }) => userId === id));
  const notice: Notice = {
    id: `message_${conversation.id}`,
    at: message.createdAt,
    type: 'message',
    actorId: message.senderId,
    targetType: 'conversation',
    targetId: conversation.id,
    path: routes.chat(conversation.id),
  };
  await notifyAll(ctx, notice, userIds);
}

export async function admitMessage(ctx: ServerContext, { path, before }: Change<Message>): Promise<void> {
  const message = before ? null : await readDoc<Message>(ctx.db, path);
  // Leaving is always allowed, and is also how a deleted account goes.
  if (!message || message.kind === 'left') return;

  if (!isGroupEvent(message.kind)) {
    const allowed = fitsLimit(message.text ?? '', MAX_CHARS.message) && (await filesAreAllowed(ctx, message));
    if (!allowed) await markRejected(ctx, refOf(message));
    const conversation = await moveChatUp(ctx, message);
    if (conversation && allowed && message.status === 'sent') await notifyRecipients(ctx, conversation, message);
  }
  await pauseIfOverLimit(ctx, { uid: message.senderId, act: 'message', itemId: messageKey(refOf(message)) });
}
