import { type Conversation, conversationPath, directChatId } from '@/domain/chat/conversation';
import { Refusal } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { AppThunk } from '@/lib/store/store';

import { selectUploadsIn } from './attachments';
import { chatRemoved, conversationReceived, selectChat } from './chatsSlice';
import { discardUpload } from './uploads';

export const draftKey = (chatId: string): string => `chatDraft:${chatId}`;

export const storeConversation =
  (conversation: Conversation): AppThunk =>
  (dispatch, getState) =>
    void dispatch(conversationReceived({ conversation, uid: selectViewerId(getState()) }));

/** The person is no longer a member, so nothing of the chat stays on the device. */
export const forgetChat =
  (chatId: string): AppThunk =>
  (dispatch, getState, { local }) => {
    dispatch(chatRemoved(chatId));
    for (const { id } of selectUploadsIn(getState(), chatId)) dispatch(discardUpload(id));
    void local.writeValue(draftKey(chatId), null);
  };

/** Asks after a chat that the list's listener does not cover. A refusal is final: the person has been removed. */
export const checkMembership =
  (chatId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { documents }) => {
    try {
      const conversation = await documents.get<Conversation>(conversationPath(chatId));
      dispatch(conversation ? storeConversation(conversation) : forgetChat(chatId));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      dispatch(forgetChat(chatId));
    }
  };

/** Resolves to the id of the viewer's chat with someone, which is created if need be. */
export const ensureDirectChat =
  (userId: string): AppThunk<Promise<string>> =>
  async (dispatch, getState, { call }) => {
    const chatId = directChatId(selectViewerId(getState()), userId);
    if (!selectChat(getState(), chatId)) dispatch(storeConversation(await call('startDirectChat', { userId })));
    return chatId;
  };

export const createGroup =
  (conversationId: string, name: string, userIds: string[]): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { call }) => {
    dispatch(storeConversation(await call('createGroup', { conversationId, name, userIds })));
    return conversationId;
  };

export const renameGroup =
  (conversationId: string, name: string): AppThunk<Promise<null>> =>
  (_dispatch, _getState, { call }) =>
    call('renameGroup', { conversationId, name });

export const addToGroup =
  (conversationId: string, userIds: string[]): AppThunk<Promise<null>> =>
  (_dispatch, _getState, { call }) =>
    call('addToGroup', { conversationId, userIds });

export const removeFromGroup =
  (conversationId: string, userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    await call('removeFromGroup', { conversationId, userId });
    if (userId === selectViewerId(getState())) dispatch(forgetChat(conversationId));
  };
