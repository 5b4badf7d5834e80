import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChirpRow } from '@/components/chirps/ChirpRow';
import { ArticleRow } from '@/components/news/ArticleRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Txt } from '@/components/ui/Txt';
import type { Milestone, Moment } from '@/domain/events/timeline';
import { dayName } from '@/lib/events/wording';
import { clockTime } from '@/lib/format/time';
import { useNow } from '@/lib/store/useNow';

const MILESTONES: Record<Milestone, ReactElement> = {
  first: <Pill title="First outlet" icon="flag-variant" color="link" />,
  broke: <Pill title="Became breaking" icon="lightning-bolt" color="bad" />,
  beforeTheNews: <Pill title="Before any outlet" icon="eye-outline" color="alert" />,
};

function DayHeading({ time }: { time: number }): ReactElement {
  return <SectionHeading title={useNow((now) => dayName(time, now))} className="px-4 pt-5" />;
}

interface TimelineRowProps {
  moment: Moment;
  milestone: Milestone | null;
  opensDay: boolean;
  isLatest: boolean;
}

/** The time sits on the line that runs down through the rows' pictures. */
export const TimelineRow = memo(function TimelineRow({
  moment: { id, createdAt, article },
  milestone,
  opensDay,
  isLatest,
}: TimelineRowProps): ReactElement {
  return (
    <View testID="moment" className="pb-2">
      {opensDay && <DayHeading time={createdAt} />}
      <View className="min-h-7 flex-row items-center gap-2.5 pb-0.5 pl-3.5 pr-4 pt-2">
        <Txt
          variant="row"
          weight="heavy"
          color={isLatest ? 'link' : 'ink'}
          className="min-w-11 text-center tabular-nums"
        >
          {clockTime(createdAt)}
        </Txt>
        {milestone && MILESTONES[milestone]}
        <View className="h-px flex-1 bg-line" />
      </View>
      {article ? <ArticleRow article={article} /> : <ChirpRow chirpId={id} inThread="ancestor" />}
    </View>
  );
});
