import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const ChatInfoScreen = lazyScreen(async () => (await import('@/components/chat/screens')).ChatInfoScreen);

export default function ChatInfoRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChatInfoScreen chatId={id} />;
}
