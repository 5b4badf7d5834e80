import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { MuteSpan, MuteTarget } from '@/domain/mutes/mute';
import { selectMutesOf, setMute, unmute } from '@/lib/mutes/mutes';
import { muteStatus, selectTargetName } from '@/lib/mutes/wording';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { MUTE_LOOKS } from './looks';
import { ChipChoice, SpanField } from './SpanField';

interface MuteSheetProps {
  targets: [MuteTarget, ...MuteTarget[]];
  onDone(): void;
}

function TargetChip({ target, ...chip }: { target: MuteTarget; selected: boolean; onPress(): void }): ReactElement {
  const name = useAppSelector((state) => selectTargetName(state, target));
  return <Chip role="radio" title={name} {...chip} />;
}

/** Makes a mute, or changes or ends one that is in force. */
export function MuteSheet({ targets, onDone }: MuteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [target, setTarget] = useState(targets[0]);
  const current = useAppSelector((state) => selectMutesOf(state, target)[0]);
  const [chosen, setChosen] = useState<MuteSpan>();
  const span = chosen ?? (current ? undefined : 'forGood');

  function save(): void {
    if (span && dispatch(setMute(target, span))) onDone();
  }

  function end(): void {
    dispatch(unmute(target));
    onDone();
  }

  return (
    <View className="gap-4 px-5 pb-2">
      {targets.length > 1 && (
        <ChipChoice label="What to mute">
          {targets.map((each, index) => (
            <TargetChip key={index} target={each} selected={each === target} onPress={() => setTarget(each)} />
          ))}
        </ChipChoice>
      )}
      <Txt variant="row" color="soft">
        {MUTE_LOOKS[target.kind].effect}
      </Txt>
      {current && <Notice icon="volume-off" message={muteStatus(current)} />}
      <SpanField value={span} onChange={setChosen} />
      <View className="gap-2.5">
        <Button title={current ? 'Save' : 'Mute'} disabled={!span} onPress={save} />
        {current && <Button look="quiet" title="Unmute" onPress={end} />}
      </View>
    </View>
  );
}
