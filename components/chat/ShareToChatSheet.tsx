import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { MenuRow } from '@/components/ui/MenuRow';
import type { MessageBody } from '@/domain/chat/message';
import { selectChatIds, selectChatTitle } from '@/lib/chat/selectors';
import { sendMessage } from '@/lib/chat/sendMessage';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

function Choice({ chatId, onPress }: { chatId: string; onPress(): void }): ReactElement {
  const title = useAppSelector((state) => selectChatTitle(state, chatId));
  return <MenuRow icon="chat-outline" title={title} onPress={onPress} />;
}

export function ShareToChatSheet({ body, onSent }: { body: MessageBody; onSent(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const chatIds = useAppSelector(selectChatIds);
  function send(chatId: string): void {
    dispatch(sendMessage(chatId, body));
    onSent();
  }
  return (
    <ScrollView>
      {chatIds.map((chatId) => (
        <Choice key={chatId} chatId={chatId} onPress={() => send(chatId)} />
      ))}
    </ScrollView>
  );
}
