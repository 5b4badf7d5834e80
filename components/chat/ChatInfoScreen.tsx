import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { reportAction } from '@/components/moderation/reportAction';
import { blockAction } from '@/components/people/personActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow, SwitchRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Txt } from '@/components/ui/Txt';
import { type Conversation, peerIn } from '@/domain/chat/conversation';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { setChatMuted } from '@/lib/chat/mutes';
import { selectChatSubtitle } from '@/lib/chat/preview';
import { selectIsFrozen, selectIsMuted } from '@/lib/chat/selectors';
import { useUser } from '@/lib/people/useUser';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { askToLeave } from './chatActions';
import { ChatGate } from './ChatGate';
import { ChatAvatar, ChatName } from './ChatIdentity';
import { GroupMembers } from './GroupMembers';
import { openAddMembers, openRenameGroup } from './groupSheets';

function PeerRows({ chatId, peerId }: { chatId: string; peerId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const peer = useUser(peerId);
  const frozen = useAppSelector((state) => selectIsFrozen(state, chatId));
  if (!peer || peer.deleted) return null;
  const report = reportAction({ targetType: 'user', targetId: peerId });
  return (
    <Card>
      <MenuRow icon="account-outline" title="View profile" href={routes.profile(peer.handle)} />
      {(frozen ? [report] : [blockAction(dispatch, peer), report]).map(({ icon, title, onPress }) => (
        <MenuRow key={title} icon={icon} title={title} color="bad" end={null} onPress={onPress} />
      ))}
    </Card>
  );
}

function ChatInfo({ conversation }: { conversation: Conversation }): ReactElement {
  const dispatch = useAppDispatch();
  const chatId = conversation.id;
  const uid = useAppSelector(selectViewerId);
  const subtitle = useAppSelector((state) => selectChatSubtitle(state, chatId));
  const muted = useAppSelector((state) => selectIsMuted(state, chatId));
  const peerId = peerIn(conversation, uid);
  const isAdmin = conversation.adminId === uid;
  return (
    <>
      <PageHeader title={peerId ? 'Chat info' : 'Group info'} backTo={routes.chat(chatId)} />
      <ScrollView contentContainerClassName="gap-6 px-4 pb-10">
        <View className="items-center gap-1 pt-2">
          <ChatAvatar chatId={chatId} size={88} />
          <View className="max-w-full flex-row pt-2">
            <ChatName chatId={chatId} variant="title" numberOfLines={3} />
          </View>
          <Txt color="soft">{subtitle}</Txt>
        </View>
        <Card>
          <SwitchRow
            icon="bell-off-outline"
            title="Mute chat"
            detail="No alerts or badge. Nobody is told."
            value={muted}
            onChange={(value) => dispatch(setChatMuted(chatId, value))}
          />
          {isAdmin && (
            <>
              <MenuRow icon="pencil-outline" title="Rename group" onPress={() => openRenameGroup(conversation)} />
              <MenuRow icon="account-plus-outline" title="Add members" onPress={() => openAddMembers(conversation)} />
            </>
          )}
        </Card>
        {peerId ? (
          <PeerRows chatId={chatId} peerId={peerId} />
        ) : (
          <>
            <GroupMembers group={conversation} isAdmin={isAdmin} />
            <Button
              look="danger"
              icon="exit-to-app"
              title="Leave group"
              onPress={() => void dispatch(askToLeave(chatId))}
            />
          </>
        )}
        <Txt variant="small" color="faint" className="px-4 text-center">
          Only members can open this chat. It isn’t end-to-end encrypted: moderators see a reported message and the few
          before it.
        </Txt>
      </ScrollView>
    </>
  );
}

export function ChatInfoScreen({ chatId }: { chatId: string }): ReactElement {
  return (
    <Page title="Chat info">
      <ChatGate key={chatId} chatId={chatId}>
        {(conversation) => <ChatInfo conversation={conversation} />}
      </ChatGate>
    </Page>
  );
}
