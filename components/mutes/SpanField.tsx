import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Txt } from '@/components/ui/Txt';
import type { MuteSpan } from '@/domain/mutes/mute';

const SPANS: { span: MuteSpan; title: string }[] = [
  { span: 'day', title: 'A day' },
  { span: 'week', title: 'A week' },
  { span: 'forGood', title: 'For good' },
];

/** A labelled row of chips, of which one is chosen. */
export function ChipChoice({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1">
      <Txt variant="row" weight="strong" color="soft" aria-hidden>
        {label}
      </Txt>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </View>
  );
}

export function SpanField({ value, onChange }: { value?: MuteSpan; onChange(span: MuteSpan): void }): ReactElement {
  return (
    <ChipChoice label="How long">
      {SPANS.map(({ span, title }) => (
        <Chip key={span} role="radio" title={title} selected={span === value} onPress={() => onChange(span)} />
      ))}
    </ChipChoice>
  );
}
