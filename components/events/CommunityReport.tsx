import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import { type ReportStage, stageOf, waitedToBePosted } from '@/domain/events/report';
import { selectIsQueued } from '@/lib/events/amendments';
import { selectVoteCount } from '@/lib/events/votes';
import { dayAndTime } from '@/lib/events/wording';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';
import type { ColorName } from '@/lib/theme/tokens';

import { ReportAnswers } from './ReportAnswers';

const STAGE_LOOKS: Record<ReportStage, { title: string; icon: IconName; color: ColorName; ink: ColorName }> = {
  current: { title: 'Community report', icon: 'map-marker-radius', color: 'alert', ink: 'ink' },
  stale: { title: 'Community report', icon: 'map-marker-radius-outline', color: 'faint', ink: 'soft' },
  resolved: { title: 'Resolved report', icon: 'map-marker-check', color: 'good', ink: 'soft' },
};

function Footnote({ icon, color = 'faint', text }: { icon: IconName; color?: ColorName; text: string }): ReactElement {
  return (
    <Box className="mt-2 flex-row items-center gap-1.5" touchesPass="all">
      <Icon name={icon} size={15} color={color} />
      <Txt variant="small" color={color} className="shrink">
        {text}
      </Txt>
    </Box>
  );
}

function WrittenEarlier({ report: { writtenAt, createdAt } }: { report: Chirp }): ReactElement {
  const text = useNow((now) => `Written ${dayAndTime(writtenAt, now)} · posted ${dayAndTime(createdAt, now)}`);
  return <Footnote icon="clock-edit-outline" text={text} />;
}

function AllClear({ chirpId, at }: { chirpId: string; at: number }): ReactElement {
  const queued = useAppSelector((state) => selectIsQueued(state, 'resolution', chirpId));
  const when = useNow((now) => (queued ? 'not sent yet' : dayAndTime(at, now)));
  return <Footnote icon="check-circle" color="good" text={`All clear, says its author · ${when}`} />;
}

interface CommunityReportProps {
  report: Chirp;
  /** Follows the place. */
  note?: string;
  /** Inside a link, where nothing can be tapped. */
  inert: boolean;
  /** Draws what the Chirp says, with its text in this colour. */
  children(ink: ColorName): ReactNode;
}

/** What surrounds a report's words: where it is from, how it stands, and what others have answered. */
export function CommunityReport({ report, note, inert, children }: CommunityReportProps): ReactElement {
  const confirmations = useAppSelector((state) => selectVoteCount(state, report, 'confirm'));
  const stage = useNow((now) => stageOf(report, confirmations, now));
  const { title, icon, color, ink } = STAGE_LOOKS[stage];
  return (
    <>
      <Box className="mb-1 mt-0.5 flex-row items-center gap-1" touchesPass="all">
        <Icon name={icon} size={15} color={color} />
        <Txt variant="small" weight="strong" color={color} className="shrink">
          {distinct([title, report.place?.city, note]).join(' · ')}
        </Txt>
      </Box>
      {children(ink)}
      {waitedToBePosted(report) && <WrittenEarlier report={report} />}
      {stage === 'stale' && <Footnote icon="history" text="Unconfirmed, and may be out of date" />}
      {report.resolvedAt ? <AllClear chirpId={report.id} at={report.resolvedAt} /> : null}
      <ReportAnswers report={report} inert={inert} />
    </>
  );
}
