import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Conversation } from '@/domain/chat/conversation';
import type { History } from '@/domain/chat/history';
import { NO_RECEIPT, type Receipt } from '@/domain/chat/receipt';
import { ownValue } from '@/domain/collections';
import { rootReducer } from '@/lib/store/rootReducer';

/** All that the device holds of one chat. */
export interface Chat {
  conversation: Conversation;
  /** Null until its messages first load. */
  history: History | null;
  /** The conversation's revision that `history` has taken in. */
  revision: number;
  /** As the server last gave them, by member. The viewer's is missing until it is known. */
  receipts: Record<string, Receipt>;
  /** The viewer's own receipt, with whatever this device has not written yet. */
  progress: Receipt;
}

interface ChatListState {
  activity: 'loading' | 'paging' | 'idle';
  /** The last chat of the last page fetched; null when there are no more. */
  cursor: Conversation | null;
  error: string | null;
}

interface ChatsState {
  byId: Record<string, Chat>;
  list: ChatListState;
  /** The chat that is on screen. */
  openId: string | null;
  /** Whether the saved copy has been read. */
  restored: boolean;
}

const initialState: ChatsState = {
  byId: {},
  list: { activity: 'loading', cursor: null, error: null },
  openId: null,
  restored: false,
};

const slice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    /** Whatever has come from the server meanwhile is newer, and stays. */
    chatsRestored(state, { payload }: PayloadAction<Chat[]>) {
      for (const chat of payload) {
        if (!ownValue(state.byId, chat.conversation.id)) state.byId[chat.conversation.id] = chat;
      }
      state.restored = true;
    },
    conversationReceived({ byId }, { payload }: PayloadAction<{ conversation: Conversation; uid: string }>) {
      const { conversation, uid } = payload;
      if (!conversation.memberIds.includes(uid)) return;
      const { id, revision, joinedAt } = conversation;
      const held = ownValue(byId, id);
      // Someone who was removed and added again starts afresh.
      if (!held || held.conversation.joinedAt[uid] !== joinedAt[uid])
        byId[id] = { conversation, history: null, revision, receipts: {}, progress: NO_RECEIPT };
      else if (JSON.stringify(held.conversation) !== JSON.stringify(conversation)) held.conversation = conversation;
    },
    chatChanged({ byId }, { payload: { id, ...changes } }: PayloadAction<{ id: string } & Partial<Chat>>) {
      const chat = ownValue(byId, id);
      if (chat) Object.assign(chat, changes);
    },
    chatRemoved(state, { payload }: PayloadAction<string>) {
      const { [payload]: removed, ...rest } = state.byId;
      state.byId = rest;
    },
    chatOpened(state, { payload }: PayloadAction<string>) {
      state.openId = payload;
    },
    chatClosed(state, { payload }: PayloadAction<string>) {
      if (state.openId === payload) state.openId = null;
    },
    chatListChanged: ({ list }, { payload }: PayloadAction<Partial<ChatListState>>) =>
      void Object.assign(list, payload),
  },
}).injectInto(rootReducer);

export const {
  chatsRestored,
  conversationReceived,
  chatChanged,
  chatRemoved,
  chatOpened,
  chatClosed,
  chatListChanged,
} = slice.actions;

export const selectChatsState: (state: object) => ChatsState = slice.selectSlice;
export const selectChat = (state: object, id: string): Chat | undefined => ownValue(selectChatsState(state).byId, id);
