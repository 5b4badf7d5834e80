import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Txt } from '@/components/ui/Txt';
import { MIN_INTERESTS, type ProfileFields } from '@/domain/account/profile';
import { topicLabel, TOPICS } from '@/domain/topics';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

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
      <View role="group" aria-label="Interests" className="flex-row flex-wrap gap-x-2">
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            title={topicLabel(topic)}
            icon={TOPIC_LOOK[topic].icon}
            selected={chosen.includes(topic)}
            onPress={() =>
              onChange(chosen.includes(topic) ? chosen.filter((other) => other !== topic) : [...chosen, topic])
            }
          />
        ))}
      </View>
    </View>
  );
}
