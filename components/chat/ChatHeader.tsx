import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { selectChatSubtitle } from '@/lib/chat/preview';
import { selectIsMuted, selectPeerId } from '@/lib/chat/selectors';
import { useTypingLine } from '@/lib/chat/useTypingLine';
import { goBack } from '@/lib/device/navigation';
import { useAppSelector } from '@/lib/store/hooks';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { ChatAvatar, ChatName } from './ChatIdentity';

export function ChatHeader({ chatId }: { chatId: string }): ReactElement {
  const onPhone = useShellWidth() === 'phone';
  const typing = useTypingLine(chatId);
  const subtitle = useAppSelector((state) => selectChatSubtitle(state, chatId));
  const muted = useAppSelector((state) => selectIsMuted(state, chatId));
  const isGroup = useAppSelector((state) => selectPeerId(state, chatId) === null);
  const infoPath = routes.chatInfo(chatId);
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-3 py-2">
      {onPhone && (
        <IconButton icon="chevron-left" label="Back" look="framed" size={26} onPress={() => goBack(routes.chats)} />
      )}
      <Tap href={infoPath} className="min-h-11 flex-1 flex-row items-center gap-3 pl-1">
        <ChatAvatar chatId={chatId} size={40} />
        <View className="flex-1">
          <View role="heading" aria-level={onPhone ? 1 : 2} className="flex-row items-center gap-1.5">
            <ChatName chatId={chatId} variant="heading" />
            {muted && <Icon name="bell-off-outline" color="faint" size={16} />}
          </View>
          <Txt variant="small" color={typing ? 'link' : 'soft'} numberOfLines={1}>
            {typing || subtitle}
          </Txt>
        </View>
      </Tap>
      <IconButton
        icon="information-outline"
        color="soft"
        label={isGroup ? 'Group info' : 'Chat info'}
        href={infoPath}
      />
    </View>
  );
}
