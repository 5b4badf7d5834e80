import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { type Topic, topicLabel, TOPICS } from '@/domain/topics';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

interface TopicChipsProps {
  /** What a screen reader calls the group. */
  label: string;
  chosen: readonly Topic[];
  onChange(chosen: Topic[]): void;
}

export function TopicChips({ label, chosen, onChange }: TopicChipsProps): ReactElement {
  const toggled = (topic: Topic): Topic[] =>
    chosen.includes(topic) ? chosen.filter((other) => other !== topic) : [...chosen, topic];
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {TOPICS.map((topic) => (
        <Chip
          key={topic}
          title={topicLabel(topic)}
          icon={TOPIC_LOOK[topic].icon}
          selected={chosen.includes(topic)}
          onPress={() => onChange(toggled(topic))}
        />
      ))}
    </View>
  );
}
