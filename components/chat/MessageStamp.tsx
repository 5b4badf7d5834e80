import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classes } from '@/components/ui/classes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { Message } from '@/domain/chat/message';
import { type Tick, tickOf } from '@/domain/chat/receipt';
import { selectChat } from '@/lib/chat/chatsSlice';
import type { Unsent } from '@/lib/chat/thread';
import { clockTime } from '@/lib/format/time';
import { useAppSelector } from '@/lib/store/hooks';
import type { ColorName } from '@/lib/theme/tokens';

type Stage = Tick | 'sending' | 'failed';

export const STAGES: Record<Stage, { icon: IconName; label: string }> = {
  failed: { icon: 'alert-circle-outline', label: 'Failed' },
  sending: { icon: 'clock-outline', label: 'Sending' },
  sent: { icon: 'check', label: 'Sent' },
  delivered: { icon: 'check-all', label: 'Delivered' },
  read: { icon: 'check-all', label: 'Read' },
};

/** What every kind of bubble is given. */
export interface BubbleProps {
  message: Message;
  unsent: Unsent | null;
  own: boolean;
  onMenu(): void;
}

function Ticks({ message, unsent, color }: BubbleProps & { color: ColorName }): ReactElement {
  const stage = useAppSelector((state): Stage => {
    if (unsent) return unsent.failure ? 'failed' : 'sending';
    const chat = selectChat(state, message.conversationId);
    return chat ? tickOf(message, chat.conversation, chat.receipts) : 'sent';
  });
  const { icon, label } = STAGES[stage];
  // Read ticks sit in a filled pill, so that colour is not all that tells them from delivered ones.
  const [fill, ink] = color === 'page' ? (['bg-page', 'link'] as const) : (['bg-link', 'page'] as const);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={classes('rounded-full px-[3px]', stage === 'read' && fill)}
    >
      <Icon name={icon} size={14} color={stage === 'read' ? ink : color} />
    </View>
  );
}

/** A message's time, and on the viewer's own, how far it has come. */
export function MessageStamp(props: BubbleProps & { color: ColorName }): ReactElement {
  const { message, unsent, own, color } = props;
  return (
    <View className="ml-auto flex-row items-center gap-1">
      <Txt variant="meta" color={color} className="tabular-nums">
        {unsent ? (unsent.failure ? 'Not sent' : 'Sending…') : clockTime(message.createdAt)}
      </Txt>
      {own && message.status === 'sent' && <Ticks {...props} />}
    </View>
  );
}
