import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const ChatScreen = lazyScreen(async () => (await import('@/components/chat/screens')).ChatScreen);

export default function ChatRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChatScreen chatId={id} />;
}
