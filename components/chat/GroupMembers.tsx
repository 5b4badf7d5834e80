import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { askToConfirm } from '@/components/ui/sheets';
import type { Conversation } from '@/domain/chat/conversation';
import { removeFromGroup } from '@/lib/chat/conversations';
import { selectPersonName } from '@/lib/chat/selectors';
import { useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';

function RemoveButton({ chatId, userId }: { chatId: string; userId: string }): ReactElement {
  const name = useAppSelector((state) => selectPersonName(state, userId));
  const [run, busy] = useAttempt();

  async function remove(): Promise<void> {
    const question = { title: `Remove ${name}?`, message: 'They’ll no longer be able to read or write in this group.' };
    if (await askToConfirm({ ...question, confirm: 'Remove', destructive: true }))
      await run(removeFromGroup(chatId, userId));
  }

  return (
    <IconButton
      icon="account-remove-outline"
      label={`Remove ${name}`}
      color="soft"
      disabled={busy}
      onPress={() => void remove()}
    />
  );
}

const ADMIN = (
  <View>
    <Pill title="Admin" color="link" />
  </View>
);

export function GroupMembers({ group, isAdmin }: { group: Conversation; isAdmin: boolean }): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionHeading title="Members" className="px-1" />
      <Card>
        {group.memberIds.map((userId) => (
          <PersonRow
            key={userId}
            userId={userId}
            end={userId === group.adminId ? ADMIN : isAdmin && <RemoveButton chatId={group.id} userId={userId} />}
          />
        ))}
      </Card>
    </View>
  );
}
