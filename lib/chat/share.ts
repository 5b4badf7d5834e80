import { pairOf } from '@/domain/chat/conversation';
import type { MessageBody } from '@/domain/chat/message';
import { routes } from '@/domain/routes';
import { foldText } from '@/domain/search/fold';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';

import { ensureDirectChat } from './conversations';
import { selectChatSubtitle } from './preview';
import { selectChatIds, selectChatTitle, selectIsFrozen } from './selectors';
import { sendMessage } from './sendMessage';

/** The chats that can be written to, and whose name or handle holds the query. */
export function selectChatsNamed(state: RootState, query: string): string[] {
  const wanted = foldText(query).trim();
  const namesOf = (id: string): string => `${selectChatTitle(state, id)} ${selectChatSubtitle(state, id)}`;
  return selectChatIds(state).filter((id) => !selectIsFrozen(state, id) && foldText(namesOf(id)).includes(wanted));
}

/** Direct chats that don't exist yet are all made first, so that after a failure nothing has been sent. */
export const shareToChats =
  (chatIds: readonly string[], body: MessageBody): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const peerIds = chatIds.flatMap(pairOf).filter((id) => id !== selectViewerId(getState()));
    await Promise.all(peerIds.map((id) => dispatch(ensureDirectChat(id))));
    for (const chatId of chatIds) dispatch(sendMessage(chatId, body));

    const only = chatIds.length === 1 ? chatIds[0] : undefined;
    const whom = only ? selectChatTitle(getState(), only) : `${chatIds.length} chats`;
    const news = selectIsOnline(getState()) ? `Sent to ${whom}` : `Will be sent to ${whom} when you’re back online`;
    dispatch(toast(news, only ? routes.chat(only) : routes.chats));
  };
