import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { createGroup, ensureDirectChat } from '@/lib/chat/conversations';
import { newId } from '@/lib/device/ids';
import { useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';

import { GroupNameField, isGroupName } from './GroupNameField';
import { PeoplePicker } from './PeoplePicker';

export function NewChatScreen(): ReactElement {
  const uid = useAppSelector(selectViewerId);
  const [chosen, setChosen] = useState<string[]>([]);
  const [name, setName] = useState('');
  // Fixed here, so that trying again after a lost answer makes no second group.
  const [groupId] = useState(newId);
  const [run, busy] = useAttempt();
  const [firstId] = chosen;
  const isGroup = chosen.length > 1;

  function start(): void {
    if (!firstId) return;
    void run(async (dispatch) => {
      const chatId = await dispatch(isGroup ? createGroup(groupId, name, chosen) : ensureDirectChat(firstId));
      router.replace(routes.chat(chatId));
    });
  }

  return (
    <Page title="New chat">
      <PageHeader title="New chat" subtitle="Two or more make a group" backTo={routes.chats} />
      <PeoplePicker memberIds={[uid]} chosen={chosen} onChange={setChosen} />
      <View className="gap-3 border-t border-line px-4 py-3">
        {isGroup && <GroupNameField name={name} onChange={setName} onSubmit={start} />}
        <Button
          title={isGroup ? 'Create group' : 'Start chat'}
          disabled={isGroup ? !isGroupName(name) : !firstId}
          busy={busy}
          onPress={start}
        />
      </View>
    </Page>
  );
}
