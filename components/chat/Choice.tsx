import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { selectChatSubtitle } from '@/lib/chat/preview';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';

import { ChatAvatar, ChatName } from './ChatIdentity';

const AVATAR_SIZE = 44;

/** For a list whose best rows arrive at the top, where they must come into view. */
export const UNANCHORED = { disabled: true };

interface ChoiceProps {
  checked: boolean;
  onPress(): void;
}

export function toggled(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

function Choice({
  avatar,
  name,
  detail,
  checked,
  onPress,
}: ChoiceProps & { avatar: ReactNode; name: ReactNode; detail: string }): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 web:hover:bg-white/[0.03]"
    >
      {avatar}
      <View className="flex-1">
        {name}
        <Txt variant="small" color="soft" numberOfLines={1}>
          {detail}
        </Txt>
      </View>
      <Icon name={checked ? 'check-circle' : 'circle-outline'} color={checked ? 'link' : 'faint'} size={24} />
    </Tap>
  );
}

export function PersonChoice({ userId, ...props }: ChoiceProps & { userId: string }): ReactElement {
  const handle = useUser(userId)?.handle ?? '';
  const avatar = <UserAvatar userId={userId} size={AVATAR_SIZE} />;
  return <Choice avatar={avatar} name={<UserName userId={userId} />} detail={`@${handle}`} {...props} />;
}

export function ChatChoice({ chatId, ...props }: ChoiceProps & { chatId: string }): ReactElement {
  const detail = useAppSelector((state) => selectChatSubtitle(state, chatId));
  const avatar = <ChatAvatar chatId={chatId} size={AVATAR_SIZE} />;
  return <Choice avatar={avatar} name={<ChatName chatId={chatId} />} detail={detail} {...props} />;
}

export function NobodyToChoose({ query }: { query: string }): ReactElement {
  return query.trim() ? (
    <EmptyState icon="account-search-outline" title="Nobody found" message="Check the spelling, or try their handle." />
  ) : (
    <EmptyState
      icon="account-search-outline"
      title="Find someone"
      message="Search by name or handle. People you follow are listed here."
    />
  );
}
