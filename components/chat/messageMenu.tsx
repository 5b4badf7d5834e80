import { muteAction } from '@/components/mutes/muteAction';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { reportAction } from '@/components/moderation/reportAction';
import { blockAction } from '@/components/people/personActions';
import { PersonRow } from '@/components/people/PersonRow';
import { Pill } from '@/components/ui/Pill';
import { askToConfirm, openMenu, openSheet, type SheetAction } from '@/components/ui/sheets';
import { type Message, messageKey, refOf } from '@/domain/chat/message';
import { recipientsOf, tickFrom } from '@/domain/chat/receipt';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectChat } from '@/lib/chat/chatsSlice';
import { deleteMessage } from '@/lib/chat/history';
import { selectPeerId } from '@/lib/chat/selectors';
import type { Unsent } from '@/lib/chat/thread';
import { haptic } from '@/lib/device/haptics';
import { fullTime } from '@/lib/format/time';
import { selectIsBlocked } from '@/lib/people/blocks';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { selectUser } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import { copyText } from '@/lib/store/share';
import type { AppThunk } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';

import { STAGES } from './MessageStamp';

type Actions = (SheetAction | false | null | undefined)[];

function Recipients({ message }: { message: Message }): ReactNode {
  const chat = useAppSelector((state) => selectChat(state, message.conversationId));
  if (!chat) return null;
  return recipientsOf(chat.conversation, message).map((userId) => {
    const tick = tickFrom(chat.receipts[userId], message);
    const { icon, label } = STAGES[tick];
    const end = (
      <View>
        <Pill icon={icon} title={label} color={tick === 'read' ? 'link' : 'soft'} />
      </View>
    );
    return <PersonRow key={userId} userId={userId} end={end} />;
  });
}

const askToDelete =
  (message: Message): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const question = { title: 'Delete this message?', message: 'It will be removed for everyone in the chat.' };
    if (await askToConfirm({ ...question, confirm: 'Delete', destructive: true }))
      await dispatch(attempt(deleteMessage(message)));
  };

const sendersActions =
  (message: Message, unsent: Unsent | null): AppThunk<Actions> =>
  (dispatch, getState) => {
    if (unsent) {
      // One that is on the wire may arrive whatever is done here.
      const stoppable = unsent.failure !== null || unsent.progress !== null || !selectIsOnline(getState());
      return [
        stoppable && { icon: 'close', title: 'Don’t send', destructive: true, onPress: () => dispatch(unsent.discard) },
      ];
    }
    const inGroup = selectPeerId(getState(), message.conversationId) === null;
    const showRecipients = (): void =>
      openSheet({ title: 'Who has read it', render: () => <Recipients message={message} /> });
    return [
      inGroup && message.status === 'sent' && { icon: 'check-all', title: 'Who has read it', onPress: showRecipients },
      message.status !== 'deleted' && {
        icon: 'trash-can-outline',
        title: 'Delete message',
        destructive: true,
        onPress: () => void dispatch(askToDelete(message)),
      },
    ];
  };

const recipientsActions =
  (message: Message): AppThunk<Actions> =>
  (dispatch, getState) => {
    const sender = selectUser(getState(), message.senderId);
    return [
      sender && !sender.deleted && dispatch(muteAction({ authorId: sender.id })),
      // Deleting a message doesn't put it beyond a report.
      ['sent', 'deleted'].includes(message.status) &&
        reportAction({ targetType: 'message', targetId: messageKey(refOf(message)) }),
      sender && !sender.deleted && !selectIsBlocked(getState(), sender.id) && blockAction(dispatch, sender),
    ];
  };

export const openMessageMenu =
  (message: Message, unsent: Unsent | null): AppThunk =>
  (dispatch, getState) => {
    const { text, senderId, createdAt } = message;
    const actions: Actions = [
      text !== undefined && {
        icon: 'content-copy',
        title: 'Copy text',
        onPress: () => void dispatch(copyText(text, 'Copied')),
      },
      ...dispatch(
        senderId === selectViewerId(getState()) ? sendersActions(message, unsent) : recipientsActions(message),
      ),
    ];
    if (!actions.some(Boolean)) return;
    haptic('medium');
    openMenu(unsent ? 'Not sent yet' : fullTime(createdAt), actions);
  };
