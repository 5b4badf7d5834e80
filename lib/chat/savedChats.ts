import { chatMutePath } from '@/domain/chat/conversation';
import { withNewest } from '@/domain/chat/history';
import { type Message, MESSAGE_PAGE } from '@/domain/chat/message';
import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import { delayedSave } from '@/lib/store/delayedSave';
import { restoreBundle, selectUser } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

import { type Chat, chatsRestored, selectChatsState } from './chatsSlice';
import { peopleNamedIn, selectIsMuted } from './selectors';

const CHATS_LIST = 'chats';
const messagesList = (chatId: string): string => `chat:${chatId}`;

interface SavedChat extends Omit<Chat, 'history'> {
  users: User[];
  muted: boolean;
}

export const restoreChats =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { local }) => {
    const uid = selectViewerId(getState());
    const isWanted = (): boolean => selectViewerId(getState()) === uid && !selectChatsState(getState()).restored;
    if (!isWanted()) return;
    const saved = await local.readList<SavedChat>(CHATS_LIST);
    const chats = await Promise.all(
      saved.map(async ({ users, muted, ...chat }): Promise<Chat> => {
        const messages = await local.readList<Message>(messagesList(chat.conversation.id));
        return { ...chat, history: messages.length > 0 ? withNewest(null, messages) : null };
      }),
    );
    if (!isWanted()) return;
    const marks = Object.fromEntries(
      saved.map(({ conversation, muted }) => [chatMutePath(uid, conversation.id), muted]),
    );
    dispatch(restoreBundle({ users: saved.flatMap(({ users }) => users), marks }));
    dispatch(chatsRestored(chats));
  };

function toSaved(state: RootState, chat: Chat): SavedChat {
  const { history, ...rest } = chat;
  const users = distinct(peopleNamedIn(chat).map((id) => selectUser(state, id)));
  return { ...rest, users, muted: selectIsMuted(state, chat.conversation.id) };
}

/** Keeps the device's copy equal to what the store holds, up to the newest page of each chat. */
export const keepChatsSaved =
  (uid: string): AppThunk<Stop> =>
  (_dispatch, getState, { local, subscribe }) => {
    let written = { chats: selectChatsState(getState()).byId, rows: '' };
    const saving = delayedSave(save);

    function save(): void {
      const state = getState();
      if (selectViewerId(state) !== uid) return;
      const chats = selectChatsState(state).byId;
      for (const id of Object.keys({ ...written.chats, ...chats })) {
        const history = chats[id]?.history;
        if (!written.rows || history !== written.chats[id]?.history)
          void local.writeList(messagesList(id), history?.messages.slice(0, MESSAGE_PAGE) ?? []);
      }
      const rows = Object.values(chats).map((chat) => toSaved(state, chat));
      const asText = JSON.stringify(rows);
      if (asText !== written.rows) void local.writeList(CHATS_LIST, rows);
      written = { chats, rows: asText };
    }

    let sources: unknown[] = [];
    function saveSoon(): void {
      const state = getState();
      const current = [selectChatsState(state).byId, state.entities.users, state.marks];
      if (current.some((source, index) => source !== sources[index])) saving.request();
      sources = current;
    }

    saveSoon();
    const unsubscribe = subscribe(saveSoon);
    return () => {
      unsubscribe();
      saving.cancel();
    };
  };
