import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { TopicChips } from '@/components/chirps/TopicChips';
import { Txt } from '@/components/ui/Txt';
import type { ProfileFields } from '@/domain/account/profile';
import { MIN_INTERESTS } from '@/domain/topics';

export function InterestsField({ control }: { control: Control<ProfileFields> }): ReactElement {
  const { value: chosen, onChange } = useController({ control, name: 'interests' }).field;
  const missing = MIN_INTERESTS - chosen.length;
  const request = chosen.length === 0 ? `Choose at least ${missing}` : `Choose ${missing} more`;
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <Txt variant="row" weight="strong" color="soft">
          Interests
        </Txt>
        <Txt variant="small" weight="strong" color={missing > 0 ? 'alert' : 'good'} aria-live="polite">
          {missing > 0 ? request : `${chosen.length} chosen`}
        </Txt>
      </View>
      <TopicChips label="Interests" chosen={chosen} onChange={onChange} />
    </View>
  );
}
