import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Age } from '@/components/shell/Age';
import { classes } from '@/components/ui/classes';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { openMenu } from '@/components/ui/sheets';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { selectPreview } from '@/lib/chat/preview';
import { selectChatTitle, selectConversation, selectIsMuted, selectUnread } from '@/lib/chat/selectors';
import { selectThread } from '@/lib/chat/thread';
import { quoted } from '@/lib/format/quoted';
import { shortAge } from '@/lib/format/time';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { muteChatAction } from './chatActions';
import { ChatAvatar, ChatName } from './ChatIdentity';

interface ChatRowProps {
  chatId: string;
  selected: boolean;
  /** Beside an open chat, a row swaps that chat instead of stacking another screen. */
  onChoose?(chatId: string): void;
}

export const ChatRow = memo(function ChatRow({ chatId, selected, onChoose }: ChatRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const title = useAppSelector((state) => selectChatTitle(state, chatId));
  const preview = useAppSelector((state) => selectPreview(state, chatId));
  const unread = useAppSelector((state) => selectUnread(state, chatId).length);
  const muted = useAppSelector((state) => selectIsMuted(state, chatId));
  const failed = useAppSelector((state) => selectThread(state, chatId).some(({ unsent }) => unsent?.failure));
  const time = useAppSelector(
    (state) =>
      selectThread(state, chatId).at(-1)?.message.createdAt ?? selectConversation(state, chatId)?.lastMessageAt,
  );
  const age = useNow((now) => (time ? shortAge(time, now) : null));
  // In the order in which they are shown, so that voice control finds the row by its words.
  const facts = [title, age, preview, unread > 0 && `${unread} unread`, muted && 'muted', failed && 'not sent'];

  return (
    <Tap
      testID="chat-row"
      label={facts.filter(Boolean).join(', ')}
      aria-current={selected ? 'page' : undefined}
      href={onChoose ? undefined : routes.chat(chatId)}
      onPress={() => onChoose?.(chatId)}
      onLongPress={() => openMenu(title, [muteChatAction(dispatch, chatId, muted)])}
      className={classes('flex-row items-center gap-3 px-4 py-3', selected ? 'bg-raised' : 'web:hover:bg-card')}
    >
      <ChatAvatar chatId={chatId} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <ChatName chatId={chatId} />
          {time ? <Age time={time} color={unread > 0 && !muted ? 'link' : 'faint'} /> : null}
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <Txt variant="row" color={unread > 0 ? 'ink' : 'soft'} numberOfLines={1} className="flex-1">
            {quoted(preview)}
          </Txt>
          {failed && <Icon name="alert-circle" color="bad" size={18} />}
          {muted && <Icon name="bell-off-outline" color="faint" size={16} />}
          <CountBadge count={unread} />
        </View>
      </View>
    </Tap>
  );
});
