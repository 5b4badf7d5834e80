import { type Conversation, conversationPath, messagesPath, wasMemberAt } from '@/domain/chat/conversation';
import { isGroupEvent, type Message, messagePath, type MessageRef, parseMessageKey } from '@/domain/chat/message';
import { summaryOf } from '@/domain/chat/wording';
import type { ReportedContent } from '@/domain/moderation/target';
import { readDoc, readQuery } from '@/functions/src/core/documents';
import type { Moderated, ServerContext } from '@/functions/src/core/feature';

import { type PastStay, pastStayPath } from './groups';
import { markHidden, markRestored, type Withheld, withheldPath } from './revisions';

const CONTEXT_MESSAGES = 3;

function mediaOf({ kind, mediaKey }: Message): ReportedContent['media'] {
  if (!mediaKey) return null;
  return { key: mediaKey, type: kind === 'image' || kind === 'video' ? kind : 'audio' };
}

async function capture({ db }: ServerContext, ref: MessageRef, reporterId: string): Promise<ReportedContent | null> {
  const [conversation, message, withheld, stay] = await Promise.all([
    readDoc<Conversation>(db, conversationPath(ref.conversationId)),
    readDoc<Message>(db, messagePath(ref)),
    readDoc<Withheld>(db, withheldPath(ref)),
    readDoc<PastStay>(db, pastStayPath(reporterId, ref.conversationId)),
  ]);
  if (!conversation) return null;
  const wasThereAt = (time: number): boolean =>
    wasMemberAt(conversation, reporterId, time) || (stay !== null && stay.from <= time && time <= stay.until);
  const couldRead = ({ kind, createdAt }: Message): boolean => !isGroupEvent(kind) && wasThereAt(createdAt);
  if (!message || !couldRead(message) || (message.status !== 'sent' && !withheld)) return null;

  const earlier = await readQuery<Message>(
    db
      .collection(messagesPath(ref.conversationId))
      .where('createdAt', '<', new Date(message.createdAt))
      .orderBy('createdAt', 'desc')
      .limit(CONTEXT_MESSAGES),
  );
  const asSent: Message = { ...withheld, ...message, status: 'sent' };
  return {
    authorId: message.senderId,
    text: summaryOf(asSent),
    media: mediaOf(asSent),
    createdAt: message.createdAt,
    context: earlier
      .filter((each) => couldRead(each) && each.status === 'sent')
      .reverse()
      .map((each) => ({ authorId: each.senderId, text: summaryOf(each) })),
  };
}

export const moderatedMessage: Moderated = {
  async capture(ctx, targetId, reporterId) {
    const ref = parseMessageKey(targetId);
    return ref && capture(ctx, ref, reporterId);
  },
  async hide(ctx, targetId) {
    const ref = parseMessageKey(targetId);
    if (ref) await markHidden(ctx, ref);
  },
  async restore(ctx, targetId) {
    const ref = parseMessageKey(targetId);
    if (ref) await markRestored(ctx, ref);
  },
};
