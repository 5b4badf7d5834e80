import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { ChatList } from './ChatList';
import { ChatPanes } from './ChatPanes';

export function ChatsScreen(): ReactElement {
  const wide = useShellWidth() !== 'phone';
  return (
    <Page tab title="Chats" column="full">
      <ChatPanes list={<ChatList />}>
        {wide && (
          <EmptyState
            icon="forum-outline"
            color="soft"
            title="No chat is open"
            message="Choose one from the list, or start a new one."
          />
        )}
      </ChatPanes>
    </Page>
  );
}
