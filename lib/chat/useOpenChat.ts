import { useEffect, useMemo, useState } from 'react';

import { type Conversation, conversationPath, isChatId } from '@/domain/chat/conversation';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { markLaunched } from '@/lib/device/launch';
import type { Stop } from '@/lib/firebase/documents';
import { ensureUsers } from '@/lib/people/users';
import { bundleReceived } from '@/lib/store/actions';
import { useAppDispatch, useAppSelector, useWatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';

import { selectChatsState } from './chatsSlice';
import { forgetChat, storeConversation } from './conversations';
import { watchMessages } from './history';
import { watchReceipts } from './receipts';
import { selectConversation, selectIsFrozen, selectPeerId } from './selectors';
import { restoreUploads } from './uploads';

const watchConversation =
  (chatId: string, onAnswer: (isMember: boolean) => void): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) => {
    function take(conversation: Conversation | null): void {
      dispatch(conversation ? storeConversation(conversation) : forgetChat(chatId));
      onAnswer(conversation !== null);
      // A name that fails to load is asked for again at the next answer.
      if (conversation?.type === 'group') dispatch(ensureUsers(conversation.memberIds)).catch(() => undefined);
    }
    return documents.watch(conversationPath(chatId), take, (error) => error instanceof Refusal && take(null));
  };

const watchPerson =
  (userId: string): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) =>
    documents.watch<User>(`users/${userId}`, (user) => user && dispatch(bundleReceived({ users: [user] })));

/** Keeps a chat's members and name current while its screen is in front. `gone` means that the viewer is not in it. */
export function useConversation(chatId: string): { conversation: Conversation | undefined; gone: boolean } {
  const [isMember, setIsMember] = useState(isChatId(chatId));
  const restored = useAppSelector((state) => selectChatsState(state).restored);
  const conversation = useAppSelector((state) => selectConversation(state, chatId));
  const peerId = useAppSelector((state) => selectPeerId(state, chatId));
  const [wasHeld, setWasHeld] = useState(false);
  if (conversation && !wasHeld) setWasHeld(true);

  // Opened from a link, this is the first screen, and it needs the saved chats and listeners that wait for launch.
  useEffect(markLaunched, []);
  useWatch(
    useMemo(() => (restored && isChatId(chatId) ? watchConversation(chatId, setIsMember) : null), [chatId, restored]),
  );
  useWatch(useMemo(() => (peerId ? watchPerson(peerId) : null), [peerId]));
  return { conversation, gone: !conversation && (wasHeld || !isMember) };
}

/** Makes a chat the open one while its screen is in front. Returns whether its listener is failing. */
export function useOpenChat(chatId: string): boolean {
  const dispatch = useAppDispatch();
  const [failing, setFailing] = useState(false);
  const joinedAt = useAppSelector((state) => selectConversation(state, chatId)?.joinedAt[selectViewerId(state)]);
  const frozen = useAppSelector((state) => selectIsFrozen(state, chatId));
  useWatch(useMemo(() => (joinedAt === undefined ? null : watchMessages(chatId, setFailing)), [chatId, joinedAt]));
  useWatch(useMemo(() => (frozen ? null : watchReceipts(chatId)), [chatId, frozen]));
  useEffect(() => void dispatch(restoreUploads()), [dispatch]);
  return failing;
}
