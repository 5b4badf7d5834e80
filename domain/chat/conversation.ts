export const GROUP_SIZE = { min: 3, max: 50 } as const;
export const GROUP_FULL = `A group can have at most ${GROUP_SIZE.max} members.`;

/** `conversations/{id}`. Only the server writes it, and it holds nothing that anyone said. */
export interface Conversation {
  id: string;
  type: 'direct' | 'group';
  name: string | null;
  adminId: string | null;
  /** In the order they joined. */
  memberIds: string[];
  /** Each member reads from this time on. */
  joinedAt: Record<string, number>;
  /** Null until something is said, which keeps an empty chat out of both people's lists. */
  lastMessageAt: number | null;
  /** Counts the times that a sent message has changed, so that saved copies can follow. */
  revision: number;
  /** The message that the latest revision changed. */
  revisedId: string | null;
}

export const conversationPath = (chatId: string): string => `conversations/${chatId}`;
export const messagesPath = (chatId: string): string => `${conversationPath(chatId)}/messages`;
export const receiptsPath = (chatId: string): string => `${conversationPath(chatId)}/receipts`;
export const typingPath = (chatId: string): string => `${conversationPath(chatId)}/typing`;
export const chatMutePath = (uid: string, chatId: string): string => `chatMutes/${uid}_${chatId}`;

export interface ChatMute {
  userId: string;
  conversationId: string;
}

/** Derived from the pair, so that two people have one chat whoever starts it. */
export function directChatId(oneId: string, otherId: string): string {
  return [oneId, otherId].sort().join('_');
}

/** The two people whom a direct chat's id names; nobody for a group's. */
export function pairOf(chatId: string): string[] {
  return chatId.includes('_') ? chatId.split('_') : [];
}

/** Ids also come from links, where they can be anything. */
export const isChatId = (id: string): boolean => /^[A-Za-z0-9]{1,64}(_[A-Za-z0-9]{1,64})?$/.test(id);

export function othersIn({ memberIds }: Conversation, uid: string): string[] {
  return memberIds.filter((id) => id !== uid);
}

/** The other person in a direct chat; null in a group. */
export function peerIn(conversation: Conversation, uid: string): string | null {
  return conversation.type === 'direct' ? (othersIn(conversation, uid)[0] ?? null) : null;
}

export function wasMemberAt({ memberIds, joinedAt }: Conversation, uid: string, time: number): boolean {
  return memberIds.includes(uid) && time >= (joinedAt[uid] ?? Infinity);
}
