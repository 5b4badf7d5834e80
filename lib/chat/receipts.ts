import { receiptsPath } from '@/domain/chat/conversation';
import {
  decodeReceipt,
  joinReceipts,
  NO_RECEIPT,
  type Receipt,
  receiptForSeeing,
  sameReceipt,
  type StoredReceipt,
} from '@/domain/chat/receipt';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import type { AppThunk } from '@/lib/store/store';

import { chatChanged, selectChat, selectChatsState } from './chatsSlice';
import { selectIncoming, selectIsInView, selectUnread } from './selectors';

export const takeReceipts =
  (id: string, received: Record<string, Receipt>): AppThunk =>
  (dispatch, getState) => {
    const chat = selectChat(getState(), id);
    if (!chat) return;
    const progress = joinReceipts(chat.progress, received[selectViewerId(getState())] ?? NO_RECEIPT);
    dispatch(chatChanged({ id, progress, receipts: { ...chat.receipts, ...received } }));
  };

export const takeOwnReceipt = (chatId: string, uid: string, stored: StoredReceipt | null): AppThunk =>
  takeReceipts(chatId, { [uid]: stored ? decodeReceipt(stored) : NO_RECEIPT });

/** Everyone's receipts, for the ticks of the open chat. */
export const watchReceipts =
  (chatId: string): AppThunk<Stop> =>
  (dispatch, getState, { documents }) =>
    documents.watchList<StoredReceipt>({ collection: receiptsPath(chatId) }, (stored) => {
      const received = Object.fromEntries(stored.map((receipt) => [receipt.id, decodeReceipt(receipt)]));
      dispatch(takeReceipts(chatId, { [selectViewerId(getState())]: NO_RECEIPT, ...received }));
    });

/** Listens to the viewer's receipt wherever something may be unread, so that reading on one device clears them all. */
export const watchOwnReceipts =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { documents, subscribe }) => {
    const listening = new Map<string, { stop?: Stop }>();

    function listen(id: string): void {
      const listener: { stop?: Stop } = {};
      listening.set(id, listener);
      listener.stop = documents.watch<StoredReceipt>(`${receiptsPath(id)}/${uid}`, (stored) =>
        dispatch(takeOwnReceipt(id, uid, stored)),
      );
    }

    function isWanted(id: string): boolean {
      const chat = selectChat(getState(), id);
      return chat !== undefined && (!chat.receipts[uid] || selectUnread(getState(), id).length > 0);
    }

    const unsubscribe = subscribe(() => {
      for (const [id, { stop }] of listening) {
        if (isWanted(id) || !stop) continue;
        listening.delete(id);
        stop();
      }
      for (const id of Object.keys(selectChatsState(getState()).byId))
        if (!listening.has(id) && isWanted(id)) listen(id);
    });
    return () => {
      unsubscribe();
      listening.forEach(({ stop }) => stop?.());
    };
  };

/** These messages are on screen. That counts as reading them only while the chat and the app are in front. */
export const markSeen =
  (id: string, messageIds: readonly string[]): AppThunk =>
  (dispatch, getState) => {
    const chat = selectChat(getState(), id);
    if (!chat || !selectIsInView(getState(), id)) return;
    const progress = joinReceipts(chat.progress, receiptForSeeing(selectIncoming(getState(), id), messageIds));
    if (!sameReceipt(progress, chat.progress)) dispatch(chatChanged({ id, progress }));
  };
