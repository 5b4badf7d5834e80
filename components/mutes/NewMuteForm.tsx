import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { MuteKind, MuteSpan } from '@/domain/mutes/mute';
import { readTypedMute, type TypedKind } from '@/domain/mutes/typed';
import { setMute } from '@/lib/mutes/mutes';
import { useAppDispatch } from '@/lib/store/hooks';

import { MUTE_LOOKS } from './looks';
import { openMuteSheet } from './muteAction';
import { PeopleToMute } from './PeopleToMute';
import { SpanField } from './SpanField';

const KINDS = [
  { value: 'word', title: 'Word' },
  { value: 'hashtag', title: 'Hashtag' },
  { value: 'person', title: 'Person' },
  { value: 'source', title: 'Source' },
] as const;

const FIELDS = {
  word: { label: 'Word or phrase', placeholder: 'season finale', inputMode: 'text' },
  hashtag: { label: 'Hashtag', placeholder: '#transfers', inputMode: 'text' },
  person: { label: 'Name or handle', placeholder: 'Search people', inputMode: 'search' },
  source: { label: 'Web address or link', placeholder: 'example.com', inputMode: 'url' },
} as const;

export function NewMuteForm({ onDone }: { onDone(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const [kind, setKind] = useState<MuteKind>('word');
  const [typed, setTyped] = useState('');
  const [span, setSpan] = useState<MuteSpan>('forGood');
  const [refused, setRefused] = useState<{ kind: MuteKind; typed: string; problem: string }>();

  function submit(as: TypedKind): void {
    const read = readTypedMute(as, typed);
    if ('problem' in read) setRefused({ kind, typed, ...read });
    else if (dispatch(setMute(read.target, span))) onDone();
  }

  function choosePerson(userId: string): void {
    onDone();
    dispatch(openMuteSheet({ kind: 'person', value: userId }));
  }

  return (
    <View className="gap-4 px-5 pb-2">
      <SegmentedControl<MuteKind> label="What to mute" options={KINDS} value={kind} onChange={setKind} />
      <TextField
        {...FIELDS[kind]}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        hint={MUTE_LOOKS[kind].effect}
        error={refused?.kind === kind && refused.typed === typed ? refused.problem : undefined}
        onChangeText={setTyped}
        onSubmitEditing={() => kind !== 'person' && submit(kind)}
      />
      {kind === 'person' ? (
        <PeopleToMute typed={typed} onChoose={choosePerson} />
      ) : (
        <>
          <SpanField value={span} onChange={setSpan} />
          <Button title="Mute" onPress={() => submit(kind)} />
        </>
      )}
    </View>
  );
}
