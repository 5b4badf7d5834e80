import { messagesPath } from '@/domain/chat/conversation';
import { type History, withNewest, withOlder, withRevised } from '@/domain/chat/history';
import { type Message, MESSAGE_PAGE, messagePath, refOf } from '@/domain/chat/message';
import { Refusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { type QuerySpec, type Stop, storedTime } from '@/lib/firebase/documents';
import { pageByTime } from '@/lib/firebase/pageByTime';
import type { AppThunk, RootState } from '@/lib/store/store';

import { type Chat, chatChanged, chatClosed, chatOpened, selectChat } from './chatsSlice';

/** A message is stamped when its request arrives, so one can appear slightly behind another that is already held. */
const OVERLAP_MS = SECOND_MS;

/** The newest page from `since` on. Rules refuse a query that could reach back past the viewer's joining. */
function newestMessages(state: RootState, { conversation }: Chat, since = 0): QuerySpec {
  const joinedAt = conversation.joinedAt[selectViewerId(state)] ?? 0;
  return {
    collection: messagesPath(conversation.id),
    where: [['createdAt', '>=', storedTime(Math.max(joinedAt, since))]],
    ...pageByTime('createdAt', MESSAGE_PAGE),
  };
}

const changeHistory =
  (id: string, change: (held: History | null) => History | null): AppThunk =>
  (dispatch, getState) =>
    void dispatch(chatChanged({ id, history: change(selectChat(getState(), id)?.history ?? null) }));

const takeNewest = (chatId: string, page: Message[]): AppThunk =>
  changeHistory(chatId, (held) => withNewest(held, page));

/** The open chat hears of messages directly, without waiting for the server to move it up the list. */
export const watchMessages =
  (chatId: string, onFailing: (failing: boolean) => void): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    const chat = selectChat(getState(), chatId);
    if (!chat) return () => undefined;
    dispatch(chatOpened(chatId));
    const stop = documents.watchList<Message>(
      newestMessages(getState(), chat),
      (page) => {
        dispatch(takeNewest(chatId, page));
        onFailing(false);
      },
      (error) => onFailing(!(error instanceof Refusal)),
    );
    return () => {
      stop();
      dispatch(chatClosed(chatId));
    };
  };

/** Fetches what has been said since the newest message held: one page, however long the absence. */
export const fetchNewer =
  (chatId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const chat = selectChat(getState(), chatId);
    if (!chat) return;
    const since = (chat.history?.messages[0]?.createdAt ?? 0) - OVERLAP_MS;
    dispatch(takeNewest(chatId, await documents.list(newestMessages(getState(), chat, since))));
  };

export const fetchOlder =
  (chatId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const chat = selectChat(getState(), chatId);
    const oldest = chat?.history?.messages.at(-1);
    if (!chat || !oldest || chat.history?.reachedStart) return;
    const startAfter = [storedTime(oldest.createdAt), oldest.id];
    const page = await documents.list<Message>({ ...newestMessages(getState(), chat), startAfter });
    dispatch(changeHistory(chatId, (held) => held && withOlder(held, oldest.id, page)));
  };

/** Follows deletions and moderation, so that withdrawn words leave the saved copy too. */
export const fetchRevisions =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const chat = selectChat(getState(), id);
    if (!chat || chat.revision >= chat.conversation.revision) return;
    const { revision, revisedId } = chat.conversation;
    if (revision > chat.revision + 1) {
      // Only the latest revision is named, so any message held may have changed.
      const page = await documents.list<Message>(newestMessages(getState(), chat));
      const isNewer = ({ createdAt }: Message): boolean => createdAt > (page[0]?.createdAt ?? 0);
      const afresh = (held: History | null): History => ({
        ...withNewest(null, page),
        messages: [...(held?.messages.filter(isNewer) ?? []), ...page],
      });
      dispatch(changeHistory(id, afresh));
    } else if (revisedId && chat.history?.messages.some((message) => message.id === revisedId)) {
      const revised = await documents.get<Message>(messagePath({ conversationId: id, messageId: revisedId }));
      if (revised) dispatch(changeHistory(id, (held) => held && withRevised(held, revised)));
    }
    dispatch(chatChanged({ id, revision }));
  };

export const deleteMessage =
  (message: Message): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    await call('deleteMessage', refOf(message));
    const { id, conversationId, senderId, kind, createdAt } = message;
    const deleted: Message = { id, conversationId, senderId, kind, createdAt, status: 'deleted' };
    dispatch(changeHistory(conversationId, (held) => held && withRevised(held, deleted)));
  };
