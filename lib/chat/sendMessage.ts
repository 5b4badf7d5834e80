import { type MessageBody, messagePath } from '@/domain/chat/message';
import { Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { selectAccount, selectViewerId } from '@/lib/account/sessionSlice';
import { newId } from '@/lib/device/ids';
import { SERVER_TIME } from '@/lib/firebase/documents';
import type { OutboxEntry } from '@/lib/outbox/entry';
import { takeBack } from '@/lib/outbox/takeBack';
import type { Courier } from '@/lib/store/appFeature';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toast, toastError } from '@/lib/store/toastsSlice';

import { selectChat, selectChatsState } from './chatsSlice';
import { fetchNewer } from './history';

export interface QueuedMessage {
  conversationId: string;
  /** Kept with the message, so that the rules would refuse it from anyone who signs in later. */
  senderId: string;
  body: MessageBody;
}

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    message: QueuedMessage;
  }
}

/** Queues a message, which shows at once and is sent in its turn. Returns its id. */
export const sendMessage =
  (conversationId: string, body: MessageBody, id: string = newId()): AppThunk<string> =>
  (_dispatch, getState, { outbox }) => {
    const payload = { conversationId, senderId: selectViewerId(getState()), body };
    void outbox.add({ id, lane: `chat:${conversationId}`, kind: 'message', payload });
    return id;
  };

export const resendMessage =
  ({ id, state, payload }: OutboxEntry<'message'>): AppThunk =>
  (dispatch, _getState, { outbox }) => {
    if (state !== 'refused') return outbox.retry(id);
    outbox.discard(id);
    dispatch(sendMessage(payload.conversationId, payload.body, id));
  };

export const discardMessage = ({ id, payload: { conversationId } }: OutboxEntry<'message'>): AppThunk =>
  takeBack(id, { message: { conversationId, messageId: id } });

/** In the open chat, the bubble says so itself. */
export const warnOfUnsent =
  (chatId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectChatsState(getState()).openId !== chatId) dispatch(toast('A message wasn’t sent.', routes.chat(chatId)));
  };

/** Rules give no reason, so it is worked out from what the app knows. */
function explainRefusal(state: RootState, now: number): Refusal {
  const pausedUntil = selectAccount(state)?.standing.pausedUntil ?? 0;
  return pausedUntil > now
    ? new Refusal('resource-exhausted', 'You’re sending too fast. Try again in a few minutes.', pausedUntil)
    : new Refusal('permission-denied', 'You can’t send messages to this chat.');
}

export const messageCourier: Courier<'message'> = {
  deliver:
    ({ id, payload: { conversationId, senderId, body } }) =>
    async (dispatch, getState, { clock, documents }) => {
      const fields = { ...body, conversationId, senderId, status: 'sent', createdAt: SERVER_TIME };
      await documents.createOnce(messagePath({ conversationId, messageId: id }), fields).catch((error: unknown) => {
        throw error instanceof Refusal ? explainRefusal(getState(), clock.now()) : error;
      });
      // The bubble would blink out if the entry left the outbox before the history had the message.
      if (selectChat(getState(), conversationId)?.history?.messages.some((message) => message.id === id)) return;
      await dispatch(fetchNewer(conversationId)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
    },

  gaveUp:
    ({ id, state, payload: { conversationId } }) =>
    (dispatch, getState, { outbox }) => {
      const { byId, restored } = selectChatsState(getState());
      if (state !== 'refused' || !restored || byId[conversationId]) return dispatch(warnOfUnsent(conversationId));
      outbox.discard(id);
      dispatch(toastError('A message wasn’t sent, because you’re no longer in that chat.'));
    },
};
