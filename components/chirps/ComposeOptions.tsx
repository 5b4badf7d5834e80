import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ReportTownField } from '@/components/local/ReportTownField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/MenuRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ChirpDraft } from '@/lib/chirps/draft';

import { LinkCardContent } from './LinkCardContent';
import { TopicChips } from './TopicChips';

interface FieldProps {
  control: Control<ChirpDraft>;
}

export function LinkCardField({ control }: FieldProps): ReactElement | null {
  const { value: newsRef, onChange } = useController({ control, name: 'newsRef' }).field;
  if (!newsRef) return null;
  return (
    <Card testID="link-card" className="ml-[52px] mt-2 flex-row">
      <LinkCardContent newsRef={newsRef} />
      <IconButton icon="close" label="Remove link" size={18} color="soft" onPress={() => onChange(null)} />
    </Card>
  );
}

export function ReportFields({ control }: FieldProps): ReactElement {
  const isReport = useController({ control, name: 'isReport' }).field;
  const town = useController({
    control,
    name: 'town',
    rules: { validate: (chosen, draft) => !draft.isReport || chosen !== null },
  }).field;
  return (
    <Card>
      <SwitchRow
        icon="bullhorn-outline"
        color="alert"
        title="Community report"
        detail="Shown to people nearby."
        value={isReport.value}
        onChange={isReport.onChange}
      />
      {isReport.value && (
        <View className="border-t border-line">
          <ReportTownField town={town.value} onChange={town.onChange} />
        </View>
      )}
    </Card>
  );
}

export function TopicsField({ control }: FieldProps): ReactElement {
  const { value: chosen, onChange } = useController({ control, name: 'topics' }).field;
  return (
    <View className="gap-1">
      <SectionHeading title="Topics" />
      <TopicChips label="Topics" chosen={chosen} onChange={onChange} />
    </View>
  );
}
