import { SECOND_MS } from '@/domain/time';

import { messagesPath } from './conversation';

/** How many messages load at a time, and how many of each chat open offline. */
export const MESSAGE_PAGE = 50;
export const MAX_VOICE_SEC = 120;
export const TYPING_LASTS_MS = 5 * SECOND_MS;
export const TYPING_EVERY_MS = 3 * SECOND_MS;

/** What the server writes into a group's history when the group changes. */
const GROUP_EVENTS = ['created', 'renamed', 'added', 'removed', 'left'] as const;

export type GroupEvent = (typeof GROUP_EVENTS)[number];
export type SentKind = 'text' | 'image' | 'video' | 'voice' | 'chirpShare' | 'reelShare';

/** What a message says. Each kind has only the fields that it needs, and a message that is not `sent` has none. */
export interface MessageContent {
  /** For `created` and `renamed`, the group's name. */
  text?: string;
  mediaKey?: string;
  thumbKey?: string;
  durationSec?: number;
  /** Width over height, so that a bubble has its size before the picture loads. */
  aspect?: number;
  /** A voice message's loudness over time, one digit for each bar. */
  waveform?: string;
  /** The shared Chirp or Reel. */
  sharedId?: string;
  /** Who was added or removed. */
  subjectIds?: string[];
}

export interface MessageBody extends MessageContent {
  kind: SentKind;
}

/** `conversations/{conversationId}/messages/{id}`. */
export interface Message extends MessageContent {
  id: string;
  conversationId: string;
  senderId: string;
  kind: SentKind | GroupEvent;
  /** `hidden` is a moderator's doing; `rejected` broke a limit that rules cannot check. */
  status: 'sent' | 'deleted' | 'hidden' | 'rejected';
  createdAt: number;
}

export interface MessageRef {
  conversationId: string;
  messageId: string;
}

export const refOf = ({ conversationId, id }: Message): MessageRef => ({ conversationId, messageId: id });
export const messagePath = (ref: MessageRef): string => `${messagesPath(ref.conversationId)}/${ref.messageId}`;

/** One id for a message among all chats, as reports use. */
export const messageKey = (ref: MessageRef): string => `${ref.conversationId}_${ref.messageId}`;

/** A direct chat's id has an underscore and a message's has none, so the last one divides them. */
export function parseMessageKey(key: string): MessageRef | null {
  const [, conversationId, messageId] = /^(\w+)_([A-Za-z0-9]+)$/.exec(key) ?? [];
  return conversationId && messageId ? { conversationId, messageId } : null;
}

export function isGroupEvent(kind: Message['kind']): kind is GroupEvent {
  return (GROUP_EVENTS as readonly string[]).includes(kind);
}

/** Something that another person said, and that can still be read. Only these notify, and count as unread. */
export function isIncoming(message: Message, uid: string): boolean {
  return message.senderId !== uid && message.status === 'sent' && !isGroupEvent(message.kind);
}
