import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { Conversation } from '@/domain/chat/conversation';
import { routes } from '@/domain/routes';
import { selectChatsState } from '@/lib/chat/chatsSlice';
import { useConversation } from '@/lib/chat/useOpenChat';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

/** Stands in for what a listener has yet to bring. A listener tries again by itself, so there is nothing to press. */
export function Awaited(): ReactElement {
  const stranded = useAppSelector((state) => !selectIsOnline(state) && selectChatsState(state).restored);
  return stranded ? <LoadFailure message="" onRetry={() => undefined} /> : <RowsSkeleton rows={4} lines={1} />;
}

interface ChatGateProps {
  chatId: string;
  children(conversation: Conversation): ReactElement;
}

/** Draws its children once the chat is known, and for as long as the viewer is in it. */
export function ChatGate({ chatId, children }: ChatGateProps): ReactElement {
  const { conversation, gone } = useConversation(chatId);
  if (conversation) return children(conversation);
  return (
    <View className="flex-1">
      <PageHeader title="Chat" backTo={routes.chats} />
      {gone ? (
        <EmptyState
          icon="lock-outline"
          color="soft"
          title="You’re not in this chat"
          message="Only its members can read it."
        >
          <Button small look="quiet" title="Go to Chats" href={routes.chats} />
        </EmptyState>
      ) : (
        <Awaited />
      )}
    </View>
  );
}
