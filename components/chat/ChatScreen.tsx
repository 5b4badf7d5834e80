import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { selectChatTitle, selectIsFrozen } from '@/lib/chat/selectors';
import { useOpenChat } from '@/lib/chat/useOpenChat';
import { stopVoice } from '@/lib/device/voicePlayer';
import { useAppSelector, useWatch } from '@/lib/store/hooks';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { ChatComposer } from './ChatComposer';
import { ChatGate } from './ChatGate';
import { ChatHeader } from './ChatHeader';
import { ChatList } from './ChatList';
import { ChatPanes } from './ChatPanes';
import { MessageList } from './MessageList';

const swapChat = (id: string): void => router.setParams({ id });
const silenceOnLeaving = (): (() => void) => stopVoice;

function OpenChat({ chatId }: { chatId: string }): ReactElement {
  const failing = useOpenChat(chatId);
  const frozen = useAppSelector((state) => selectIsFrozen(state, chatId));
  useWatch(silenceOnLeaving);
  return (
    <>
      <View className="border-b border-line">
        <ChatHeader chatId={chatId} />
        <OfflineBanner unreachable={failing} />
      </View>
      <MessageList chatId={chatId} />
      {frozen ? (
        <Notice icon="lock-outline" message="You can’t message this account." className="m-3" />
      ) : (
        <ChatComposer chatId={chatId} />
      )}
    </>
  );
}

export function ChatScreen({ chatId }: { chatId: string }): ReactElement {
  const wide = useShellWidth() !== 'phone';
  const title = useAppSelector((state) => selectChatTitle(state, chatId));
  return (
    <Page title={title} column="full">
      <ChatPanes list={wide && <ChatList openId={chatId} onChoose={swapChat} />}>
        <ChatGate key={chatId} chatId={chatId}>
          {() => <OpenChat chatId={chatId} />}
        </ChatGate>
      </ChatPanes>
    </Page>
  );
}
