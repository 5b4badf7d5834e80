import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { selectChatTitle, selectPeerId } from '@/lib/chat/selectors';
import { useAppSelector } from '@/lib/store/hooks';

export function ChatAvatar({ chatId, size }: { chatId: string; size: number }): ReactElement {
  const peerId = useAppSelector((state) => selectPeerId(state, chatId));
  if (peerId) return <UserAvatar userId={peerId} size={size} />;
  return (
    <View className="items-center justify-center rounded-full bg-violet/15" style={{ width: size, height: size }}>
      <Icon name="account-group" color="violet" size={Math.round(size * 0.52)} />
    </View>
  );
}

interface ChatNameProps {
  chatId: string;
  variant?: 'body' | 'heading' | 'title';
  numberOfLines?: number;
}

export function ChatName({ chatId, variant = 'body', numberOfLines = 1 }: ChatNameProps): ReactElement {
  const peerId = useAppSelector((state) => selectPeerId(state, chatId));
  const title = useAppSelector((state) => selectChatTitle(state, chatId));
  if (peerId) return <UserName userId={peerId} variant={variant} numberOfLines={numberOfLines} />;
  return (
    <Txt
      variant={variant}
      weight={variant === 'body' ? 'strong' : 'heavy'}
      numberOfLines={numberOfLines}
      className="shrink"
    >
      {title}
    </Txt>
  );
}
