import type { ReactElement } from 'react';

import { classes } from '@/components/ui/classes';
import { Box } from '@/components/ui/elements';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { takesVotes, type Vote } from '@/domain/events/report';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectQueuedChirp } from '@/lib/chirps/selectors';
import { selectOwnVote, selectVoteCount, toggleVote } from '@/lib/events/votes';
import { votesText } from '@/lib/events/wording';
import { compactCount, counted } from '@/lib/format/count';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { askToResolve } from './amendActions';

const VOTE_LOOKS: Record<Vote, { title: string; icon: IconName; fill: string }> = {
  confirm: { title: 'I see it too', icon: 'eye-outline', fill: 'border-alert bg-alert' },
  dispute: { title: 'No longer true', icon: 'close-circle-outline', fill: 'border-ink bg-ink' },
};

interface AnswerProps extends TapProps {
  title: string;
  icon: IconName;
  count?: number;
  /** The classes of a chosen answer. */
  fill?: string;
}

function Answer({ title, icon, count = 0, fill, ...props }: AnswerProps): ReactElement {
  return (
    <Tap className="min-h-11 max-w-full justify-center rounded-full" {...props}>
      <Box
        className={classes(
          'min-h-8 flex-row items-center gap-1.5 rounded-full border px-2.5',
          fill ?? 'border-line bg-card',
        )}
      >
        <Icon name={icon} size={15} color={fill ? 'page' : 'soft'} />
        <Txt variant="small" weight="strong" color={fill ? 'page' : 'soft'} className="shrink">
          {title}
        </Txt>
        {count > 0 && (
          <Txt variant="small" weight="heavy" color={fill ? 'page' : 'ink'} className="tabular-nums">
            {compactCount(count)}
          </Txt>
        )}
      </Box>
    </Tap>
  );
}

function VoteAnswer({ chirpId, vote, count }: { chirpId: string; vote: Vote; count: number }): ReactElement {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectOwnVote(state, chirpId) === vote);
  const { title, icon, fill } = VOTE_LOOKS[vote];
  return (
    <Answer
      role="checkbox"
      aria-checked={chosen}
      label={`${title}, ${counted(count, 'person', 'people')}`}
      title={title}
      icon={icon}
      count={count}
      fill={chosen ? fill : undefined}
      onPress={() => dispatch(toggleVote(chirpId, vote))}
    />
  );
}

/** A report's two counts: as buttons for those who can answer, and as words for everyone else. */
export function ReportAnswers({ report, inert }: { report: Chirp; inert: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const own = useAppSelector(selectViewerId) === report.authorId;
  const actionable = useAppSelector((state) => !inert && !selectQueuedChirp(state, report.id));
  const confirms = useAppSelector((state) => selectVoteCount(state, report, 'confirm'));
  const disputes = useAppSelector((state) => selectVoteCount(state, report, 'dispute'));
  const mayVote = useNow((now) => actionable && !own && takesVotes(report, now));
  const mayResolve = actionable && own && !report.resolvedAt;
  const summary = mayVote ? '' : votesText(confirms, disputes);
  if (!mayVote && !mayResolve && !summary) return null;

  return (
    <Box className="mt-1 flex-row flex-wrap items-center gap-x-2" touchesPass="self">
      {mayVote && <VoteAnswer chirpId={report.id} vote="confirm" count={confirms} />}
      {mayVote && <VoteAnswer chirpId={report.id} vote="dispute" count={disputes} />}
      {mayResolve && (
        <Answer title="Mark resolved" icon="check" onPress={() => void askToResolve(dispatch, report.id)} />
      )}
      {summary ? (
        <Box className="max-w-full flex-row items-center gap-1.5 py-1" touchesPass="all">
          <Icon name="account-multiple-outline" size={15} color="soft" />
          <Txt variant="small" color="soft" className="shrink">
            {summary}
          </Txt>
        </Box>
      ) : null}
    </Box>
  );
}
