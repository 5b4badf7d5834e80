import { FlashList, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import type { Message } from '@/domain/chat/message';
import { selectChat } from '@/lib/chat/chatsSlice';
import { markSeen } from '@/lib/chat/receipts';
import { selectIsFrozen, selectIsInView, selectPeerId, selectUnread } from '@/lib/chat/selectors';
import { selectThread, type ThreadRow } from '@/lib/chat/thread';
import { useFirstUnreadId, useOlderMessages } from '@/lib/chat/useThread';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { Awaited } from './ChatGate';
import { MediaViewer } from './MediaViewer';
import { MessageRow } from './MessageRow';
import { useFollowEnd } from './useFollowEnd';

/** On screen means whole, or for a long message, filling a good part of the list. A fling past it is not reading. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 120 };
const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

/** Returns the list's handler for what is on screen, which is read whenever the person is looking. */
function useReading(chatId: string, covered: boolean): (info: { viewableItems: ViewToken<ThreadRow>[] }) => void {
  const dispatch = useAppDispatch();
  const [shownIds, setShownIds] = useState<string[]>([]);
  const looking = useAppSelector((state) => selectIsInView(state, chatId)) && !covered;
  useEffect(() => {
    if (looking) dispatch(markSeen(chatId, shownIds));
  }, [chatId, dispatch, looking, shownIds]);
  return useCallback(({ viewableItems }) => setShownIds(viewableItems.map(({ key }) => key)), []);
}

function Messages({ chatId, rows }: { chatId: string; rows: ThreadRow[] }): ReactElement {
  const [viewing, setViewing] = useState<Message | null>(null);
  const inGroup = useAppSelector((state) => selectPeerId(state, chatId) === null);
  const unread = useAppSelector((state) => selectUnread(state, chatId).length);
  const firstUnreadId = useFirstUnreadId(chatId);
  const older = useOlderMessages(chatId);
  const { atEnd, toEnd, listProps } = useFollowEnd(rows.findLast(({ unsent }) => unsent)?.message.id);
  // A message that is deleted while it is open closes.
  const viewed = rows.find(({ message }) => message.id === viewing?.id && message.status === 'sent')?.message;
  const onShown = useReading(chatId, viewed !== undefined);
  // The list reports only a change of positions, and other messages can come to stand in the same ones.
  useEffect(() => listProps.ref.current?.recomputeViewableItems(), [listProps.ref, rows]);

  return (
    <View testID="messages" className="flex-1">
      <FlashList
        {...listProps}
        data={rows}
        extraData={firstUnreadId}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            inGroup={inGroup}
            startsUnread={item.message.id === firstUnreadId}
            onView={setViewing}
          />
        )}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        viewabilityConfig={ON_SCREEN}
        onViewableItemsChanged={onShown}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        // One height in every state, so that nothing moves when a page arrives.
        ListHeaderComponent={
          <View className="h-12 items-center justify-center">
            {older.state === 'loading' && <Spinner label="Loading earlier messages" />}
            {(older.state === 'more' || older.state === 'failed') && (
              <Button small look="text" title="Load earlier messages" onPress={older.load} />
            )}
          </View>
        }
        ListFooterComponent={<View className="h-3" />}
      />
      {!atEnd && (
        <View className="absolute bottom-3 right-3 rounded-full border border-white/15 bg-hover">
          <IconButton
            icon="chevron-down"
            label={unread > 0 ? `Go to ${unread} new` : 'Go to the latest'}
            onPress={toEnd}
          />
          <CountBadge count={unread} className="absolute -right-1 -top-1" />
        </View>
      )}
      {viewed && <MediaViewer message={viewed} onClose={() => setViewing(null)} />}
    </View>
  );
}

export function MessageList({ chatId }: { chatId: string }): ReactElement {
  const rows = useAppSelector((state) => selectThread(state, chatId));
  const loaded = useAppSelector((state) => Boolean(selectChat(state, chatId)?.history));
  const frozen = useAppSelector((state) => selectIsFrozen(state, chatId));
  const older = useOlderMessages(chatId);
  // A whole page can be from someone who is blocked.
  useEffect(() => {
    if (loaded && rows.length === 0 && older.state === 'more') older.load();
  }, [loaded, older, rows.length]);

  if (rows.length > 0) return <Messages chatId={chatId} rows={rows} />;
  return (
    <View className="flex-1 justify-center">
      {!loaded && <Awaited />}
      {loaded && !frozen && (
        <EmptyState icon="hand-wave-outline" title="Say hello" message="Send a message, a photo or a voice note." />
      )}
    </View>
  );
}
