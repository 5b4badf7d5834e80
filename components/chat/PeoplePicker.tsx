import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PagedList } from '@/components/shell/PagedList';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { GROUP_FULL, GROUP_SIZE } from '@/domain/chat/conversation';
import { selectPersonName } from '@/lib/chat/selectors';
import { usePeopleChoices } from '@/lib/chat/usePeopleChoices';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { toastError } from '@/lib/store/toastsSlice';

import { NobodyToChoose, PersonChoice, toggled, UNANCHORED } from './Choice';

function ChosenChip({ userId, onPress }: { userId: string; onPress(): void }): ReactElement {
  const name = useAppSelector((state) => selectPersonName(state, userId));
  return <Chip icon="close" title={name} label={`Remove ${name}`} onPress={onPress} />;
}

interface PeoplePickerProps {
  /** Those who are in the chat already, the viewer among them. */
  memberIds: readonly string[];
  chosen: readonly string[];
  onChange(chosen: string[]): void;
}

export function PeoplePicker({ memberIds, chosen, onChange }: PeoplePickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const pages = usePeopleChoices(query);

  function toggle(userId: string): void {
    const next = toggled(chosen, userId);
    if (memberIds.length + next.length > GROUP_SIZE.max) dispatch(toastError(GROUP_FULL));
    else onChange(next);
  }

  return (
    <View className="flex-1">
      <SearchField
        label="Search people"
        placeholder="Search people"
        value={query}
        onChangeText={setQuery}
        className="px-4 pb-2"
      />
      {chosen.length > 0 && (
        <View>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            {[...chosen].reverse().map((userId) => (
              <ChosenChip key={userId} userId={userId} onPress={() => toggle(userId)} />
            ))}
          </ScrollView>
        </View>
      )}
      <PagedList
        pages={pages}
        items={pages.items.filter((userId) => !memberIds.includes(userId))}
        maintainVisibleContentPosition={UNANCHORED}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => (
          <PersonChoice userId={item} checked={chosen.includes(item)} onPress={() => toggle(item)} />
        )}
        empty={<NobodyToChoose query={query} />}
      />
    </View>
  );
}
