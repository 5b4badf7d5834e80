import { type ReactElement, useEffect, useMemo } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';
import { fetchMoreChats } from '@/lib/chat/chatList';
import { selectChatsState } from '@/lib/chat/chatsSlice';
import { selectChatIds } from '@/lib/chat/selectors';
import { markLaunched } from '@/lib/device/launch';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { ChatRow } from './ChatRow';
import { UNANCHORED } from './Choice';

export function ChatList({ openId, onChoose }: { openId?: string; onChoose?(chatId: string): void }): ReactElement {
  const dispatch = useAppDispatch();
  const chatIds = useAppSelector(selectChatIds);
  const list = useAppSelector((state) => selectChatsState(state).list);
  // Offline, a listener neither answers nor fails.
  const stranded = useAppSelector(
    (state) => !selectIsOnline(state) && selectChatsState(state).restored && list.activity === 'loading',
  );
  // The chats come from listeners that wait for launch.
  useEffect(markLaunched, []);

  const pages = useMemo(() => {
    const fetchMore = (): void => void dispatch(fetchMoreChats());
    const error = stranded ? 'You’re offline.' : list.error;
    return { ...list, error, hasMore: list.cursor !== null, loadMore: fetchMore, refresh: fetchMore, retry: fetchMore };
  }, [dispatch, list, stranded]);

  return (
    <>
      <PageHeader tab title="Chats">
        <IconButton icon="square-edit-outline" label="New chat" look="framed" size={20} href={routes.newChat} />
      </PageHeader>
      <PagedList
        pages={pages}
        items={chatIds}
        extraData={openId}
        // The list is live, so there is nothing to pull for.
        pull={null}
        maintainVisibleContentPosition={UNANCHORED}
        keyExtractor={(chatId) => chatId}
        renderItem={({ item }) => <ChatRow chatId={item} selected={item === openId} onChoose={onChoose} />}
        empty={
          <EmptyState
            icon="chat-outline"
            title="Start a conversation"
            message="Message someone you follow, or bring a few people together in a group."
          >
            <Button small title="Choose people" href={routes.newChat} />
          </EmptyState>
        }
      />
    </>
  );
}
