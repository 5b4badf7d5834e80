import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { openSheet } from '@/components/ui/sheets';
import type { Conversation } from '@/domain/chat/conversation';
import { addToGroup, renameGroup } from '@/lib/chat/conversations';
import { counted } from '@/lib/format/count';
import { useAttempt } from '@/lib/store/useAttempt';

import { GroupNameField, isGroupName } from './GroupNameField';
import { PeoplePicker } from './PeoplePicker';

interface GroupFormProps {
  group: Conversation;
  onDone(): void;
}

function RenameForm({ group, onDone }: GroupFormProps): ReactElement {
  const [name, setName] = useState(group.name ?? '');
  const [run, busy] = useAttempt();
  const save = (): void => void run(renameGroup(group.id, name)).then((saved) => saved && onDone());
  return (
    <View className="gap-4 px-5 pb-2">
      <GroupNameField autoFocus name={name} onChange={setName} onSubmit={save} />
      <Button title="Save" disabled={!isGroupName(name)} busy={busy} onPress={save} />
    </View>
  );
}

function AddForm({ group, onDone }: GroupFormProps): ReactElement {
  const [chosen, setChosen] = useState<string[]>([]);
  const [run, busy] = useAttempt();
  const add = (): void => void run(addToGroup(group.id, chosen)).then((added) => added && onDone());
  const title = chosen.length > 0 ? `Add ${counted(chosen.length, 'person', 'people')}` : 'Add';
  return (
    <>
      <PeoplePicker memberIds={group.memberIds} chosen={chosen} onChange={setChosen} />
      <View className="border-t border-line px-4 py-3">
        <Button title={title} disabled={chosen.length === 0} busy={busy} onPress={add} />
      </View>
    </>
  );
}

export function openRenameGroup(group: Conversation): void {
  openSheet({ title: 'Rename group', render: (close) => <RenameForm group={group} onDone={close} /> });
}

export function openAddMembers(group: Conversation): void {
  openSheet({ title: 'Add members', tall: true, render: (close) => <AddForm group={group} onDone={close} /> });
}
