import { createSelector } from '@reduxjs/toolkit';

import { chatMutePath, type Conversation, peerIn } from '@/domain/chat/conversation';
import { isGroupEvent, isIncoming, type Message } from '@/domain/chat/message';
import { unreadAmong } from '@/domain/chat/receipt';
import { distinct } from '@/domain/collections';
import { nameOf } from '@/domain/people/user';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsMarked } from '@/lib/marks/marks';
import { isOfKind, type OutboxEntry } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { selectIsBlocked } from '@/lib/people/blocks';
import { selectBlocksLens } from '@/lib/people/lens';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import { selectUser } from '@/lib/store/entities';
import type { RootState } from '@/lib/store/store';

import { type Chat, selectChat, selectChatsState } from './chatsSlice';

type OfChat<Value> = (state: RootState, chatId: string) => Value;

export const selectConversation: OfChat<Conversation | undefined> = (state, id) => selectChat(state, id)?.conversation;

/** Newest first. In a group, a blocked person's messages are left out; a direct chat with them only freezes. */
export const selectMessages: OfChat<Message[]> = createSelector(
  [
    (state: RootState, id: string) => selectChat(state, id)?.history,
    (state: RootState, id: string) => selectConversation(state, id)?.type,
    (state: RootState) => selectBlocksLens(state),
  ],
  (history, type, lens) =>
    (history?.messages ?? []).filter(
      ({ senderId, kind }) => type === 'direct' || isGroupEvent(kind) || lens({ authorId: senderId }),
    ),
);

export const selectIncoming: OfChat<Message[]> = createSelector(
  [selectMessages, (state: RootState) => selectViewerId(state)],
  (messages, uid) => messages.filter((message) => isIncoming(message, uid)),
);

/** None until the viewer's receipt is known, or every chat would flash as unread on a new device. */
export const selectUnread: OfChat<Message[]> = createSelector(
  [
    selectIncoming,
    (state: RootState, id: string) => {
      const chat = selectChat(state, id);
      return chat?.receipts[selectViewerId(state)] && chat.progress;
    },
  ],
  (incoming, progress) => (progress ? unreadAmong(incoming, progress) : []),
);

const selectAllQueued = createSelector([selectOutbox], (entries) =>
  entries.filter((entry) => isOfKind(entry, 'message')),
);

/** Oldest first. */
export const selectQueued: OfChat<OutboxEntry<'message'>[]> = createSelector(
  [(state: RootState) => selectAllQueued(state), (_: RootState, id: string) => id],
  (queued, id) => queued.filter(({ payload }) => payload.conversationId === id),
);

export const selectIsMuted: OfChat<boolean> = (state, id) =>
  selectIsMarked(state, chatMutePath(selectViewerId(state), id));

/** The chats in which something has been said or is waiting to be, most recent first. */
export const selectChatIds: (state: RootState) => string[] = createSelector(
  [(state: RootState) => selectChatsState(state).byId, selectAllQueued],
  (byId, queued) => {
    const lastActive = ({ conversation: { id, lastMessageAt }, history }: Chat): number =>
      Math.max(
        lastMessageAt ?? 0,
        history?.messages[0]?.createdAt ?? 0,
        queued.findLast(({ payload }) => payload.conversationId === id)?.queuedAt ?? 0,
      );
    return Object.values(byId)
      .filter((chat) => lastActive(chat) > 0)
      .sort((one, other) => lastActive(other) - lastActive(one))
      .map(({ conversation }) => conversation.id);
  },
);

/** What the tab's badge counts: unread messages in chats that are not muted. */
export function selectUnreadTotal(state: RootState): number {
  return Object.keys(selectChatsState(state).byId)
    .filter((id) => !selectIsMuted(state, id))
    .reduce((total, id) => total + selectUnread(state, id).length, 0);
}

/** Empty until the profile has loaded. */
export function selectPersonName(state: RootState, userId: string): string {
  const user = selectUser(state, userId);
  return user ? nameOf(user) : '';
}

export const selectPeerId: OfChat<string | null> = (state, id) => {
  const conversation = selectConversation(state, id);
  return conversation ? peerIn(conversation, selectViewerId(state)) : null;
};

export const selectChatTitle: OfChat<string> = (state, id) => {
  const peerId = selectPeerId(state, id);
  return (peerId ? selectPersonName(state, peerId) : selectConversation(state, id)?.name) || 'Chat';
};

/** Whether a block or a deleted account has ended a direct chat. Its history can still be read. */
export const selectIsFrozen: OfChat<boolean> = (state, id) => {
  const peerId = selectPeerId(state, id);
  return peerId !== null && (selectIsBlocked(state, peerId) || selectUser(state, peerId)?.deleted === true);
};

/** Whether the person is looking at the chat. */
export const selectIsInView: OfChat<boolean> = (state, id) =>
  selectChatsState(state).openId === id && selectIsForeground(state);

/** Everyone whose name the chat's row or messages show. */
export function peopleNamedIn({ conversation, history }: Chat): string[] {
  const inMessages = (history?.messages ?? []).flatMap(({ senderId, subjectIds = [] }) => [senderId, ...subjectIds]);
  return distinct([...(conversation.type === 'direct' ? conversation.memberIds : []), ...inMessages]);
}
