import { bulkLoad } from '@/dev/bench/suite';
import { conversationPath, messagesPath, receiptsPath } from '@/domain/chat/conversation';
import type { Message, MessageBody, MessageContent } from '@/domain/chat/message';
import { encodeRanges } from '@/domain/chat/receipt';
import { newConversation } from '@/functions/src/chat/conversations';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

type Said = string | (MessageContent & Pick<Message, 'kind'>);

/** A message's document, as the app writes it. */
function storedMessage(conversationId: string, senderId: string, said: Said, at: number): object {
  const body = typeof said === 'string' ? ({ kind: 'text', text: said } satisfies MessageBody) : said;
  return { ...body, conversationId, senderId, status: 'sent', createdAt: new Date(at) };
}

/** Writes a message at the clock's time, and resolves to its id. The triggers do the rest. */
export async function addMessage(ctx: ServerContext, chatId: string, senderId: string, said: Said): Promise<string> {
  const { id } = await ctx.db
    .collection(messagesPath(chatId))
    .add(storedMessage(chatId, senderId, said, ctx.clock.now()));
  return id;
}

/** "Message 1" and onwards, a millisecond apart and ending now. It needs no trigger to run. */
export async function addBacklog(
  { db, clock }: ServerContext,
  chatId: string,
  senderId: string,
  [first, last]: [number, number],
): Promise<void> {
  const now = clock.now();
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  await bulkLoad(
    db,
    numbers.map((n) => [
      `${messagesPath(chatId)}/m${n}`,
      storedMessage(chatId, senderId, `Message ${n}`, now - last + n),
    ]),
  );
  await db.doc(conversationPath(chatId)).update({ lastMessageAt: new Date(now) });
}

export async function addDirectChat(ctx: ServerContext, uid: string, userId: string): Promise<string> {
  return (await runCall(ctx, uid, 'startDirectChat', { userId })).id;
}

/** A group made at the clock's time by the first of its members. */
export async function addGroup(ctx: ServerContext, name: string, memberIds: [string, ...string[]]): Promise<string> {
  const { id } = ctx.db.collection('conversations').doc();
  const [adminId] = memberIds;
  const group = newConversation({ type: 'group', name, adminId, memberIds });
  await addMessage(ctx, id, adminId, { kind: 'created', text: name });
  await ctx.db.doc(conversationPath(id)).create({ ...group, lastMessageAt: new Date(ctx.clock.now()) });
  return id;
}

/** Acts as if the person had read everything up to the clock's time. */
export async function readChat({ db, clock }: ServerContext, chatId: string, uid: string): Promise<void> {
  const now = clock.now();
  await db
    .doc(`${receiptsPath(chatId)}/${uid}`)
    .set({ deliveredTo: new Date(now), read: encodeRanges([[0, now * 1000]]) });
}
