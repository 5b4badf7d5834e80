import { MuteGate } from '@/components/mutes/MuteGate';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Button } from '@/components/ui/Button';
import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { isGroupEvent, type Message } from '@/domain/chat/message';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { messageSubject, selectEventLine } from '@/lib/chat/preview';
import type { ThreadRow, Unsent } from '@/lib/chat/thread';
import { dayLabel } from '@/lib/chat/wording';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { Bubble } from './Bubble';
import { openMessageMenu } from './messageMenu';

const ON_WEB = Platform.OS === 'web';

function Divider({ title, accented }: { title: string; accented?: boolean }): ReactElement {
  const rule = <View className={classes('h-px flex-1', accented ? 'bg-link/40' : 'bg-line')} />;
  return (
    <View className="flex-row items-center gap-3 px-1 pb-1 pt-4">
      {rule}
      <Txt variant="label" color={accented ? 'link' : 'faint'}>
        {title}
      </Txt>
      {rule}
    </View>
  );
}

function DayDivider({ time }: { time: number }): ReactElement {
  return <Divider title={useNow((now) => dayLabel(time, now))} />;
}

function GroupEventLine({ message }: { message: Message }): ReactElement {
  return (
    <Txt variant="small" color="soft" className="px-6 pt-3 text-center">
      {useAppSelector((state) => selectEventLine(state, message))}
    </Txt>
  );
}

function Failure({ unsent: { failure, retry, discard } }: { unsent: Unsent }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View className="items-end pt-1">
      <Txt role="alert" variant="meta" color="bad" className="max-w-[80%] text-right">
        {failure}
      </Txt>
      <View className="flex-row gap-2">
        <Button small look="text" title="Discard" onPress={() => dispatch(discard)} />
        <Button small look="quiet" icon="refresh" title="Retry" onPress={() => void dispatch(retry)} />
      </View>
    </View>
  );
}

interface MessageRowProps extends ThreadRow {
  inGroup: boolean;
  startsUnread: boolean;
  onView(message: Message): void;
}

function Said({ message, unsent, startsRun, endsRun, inGroup, onView }: MessageRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const own = useAppSelector(selectViewerId) === message.senderId;
  const showsSender = inGroup && !own;
  const onMenu = (): void => dispatch(openMessageMenu(message, unsent));
  return (
    <View testID="message" className={classes(startsRun ? 'pt-3' : 'pt-[3px]', ON_WEB && 'group')}>
      {showsSender && startsRun && (
        <View className="flex-row pb-1 pl-12">
          <UserName userId={message.senderId} variant="meta" />
        </View>
      )}
      <View className={classes('flex-row items-end gap-2', own && 'justify-end')}>
        {showsSender && <View className="w-7">{endsRun && <UserAvatar userId={message.senderId} size={28} />}</View>}
        <View className="max-w-[80%] shrink">
          <MuteGate compact key={message.id} subject={messageSubject(message)}>
            <Bubble {...{ message, unsent, own, endsRun, onMenu }} onView={() => onView(message)} />
          </MuteGate>
          {/* A mouse and a keyboard have no long press. */}
          {ON_WEB && (
            <View
              className={classes(
                'absolute inset-y-0 justify-center opacity-0 focus-within:opacity-100 group-hover:opacity-100',
                own ? '-left-11' : '-right-11',
              )}
            >
              <IconButton icon="dots-horizontal" label="Message actions" color="soft" size={18} onPress={onMenu} />
            </View>
          )}
        </View>
      </View>
      {unsent?.failure ? <Failure unsent={unsent} /> : null}
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, startsDay, startsUnread } = props;
  return (
    <View className="px-3">
      {startsDay && <DayDivider time={message.createdAt} />}
      {startsUnread && <Divider accented title="New" />}
      {isGroupEvent(message.kind) ? <GroupEventLine message={message} /> : <Said {...props} />}
    </View>
  );
});
