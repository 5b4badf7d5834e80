import { useRetoldStory } from '@/lib/mutes/useRetoldStory';
import type { ReactElement } from 'react';

import { BADGE_LOOK } from '@/components/people/UserName';
import { Age } from '@/components/shell/Age';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { REASON_LABELS, type ReportReason } from '@/domain/moderation/report';
import { whatHappened } from '@/domain/notifications/kinds';
import { MAX_NOTIFIED_MARKS, type Notification } from '@/domain/notifications/notification';
import { digestText } from '@/lib/events/wording';
import { counted } from '@/lib/format/count';
import { quoted } from '@/lib/format/quoted';
import { useUser } from '@/lib/people/useUser';
import { selectChirp, selectCluster } from '@/lib/store/entities';
import { useAppSelector, useRuntime } from '@/lib/store/hooks';

function useTargetChirp({ targetType, targetId }: Notification): Chirp | undefined {
  return useAppSelector((state) => (targetType === 'chirp' ? selectChirp(state, targetId) : undefined));
}

function Name({ userId }: { userId: string }): ReactElement {
  const user = useUser(userId);
  const badge = user?.badge && BADGE_LOOK[user.badge];
  return (
    <Txt variant="row" weight="strong">
      {user?.displayName}
      {badge && '\u00A0'}
      {badge && <Icon name={badge.icon} color={badge.color} size={13} />}
    </Txt>
  );
}

/** Once a Chirp has more likes or reposts than get an entry, only its counter knows how many. */
function crowdSize({ type }: Notification, chirp: Chirp | undefined, listed: number): number {
  const total = type === 'like' || type === 'repost' ? (chirp?.[`${type}Count`] ?? 0) : 0;
  return total > MAX_NOTIFIED_MARKS ? total : listed;
}

/** "Ada and 3 others liked your Chirp · 5m" */
export function EntrySentence({ entry, actorIds }: { entry: Notification; actorIds: string[] }): ReactElement {
  const [first, second] = actorIds;
  const others = crowdSize(entry, useTargetChirp(entry), actorIds.length) - 1;
  const happening = whatHappened(entry);
  return (
    // The sentence runs its own way, even when it starts with a right-to-left name.
    <Txt variant="row" color="soft" directionOf={happening}>
      {first && <Name userId={first} />}
      {others === 1 && second && (
        <>
          {' and '}
          <Name userId={second} />
        </>
      )}
      {others > 1 && ` and ${counted(others, 'other')}`}
      {first ? (
        ` ${happening}`
      ) : (
        <Txt variant="row" weight="strong">
          {happening}
        </Txt>
      )}
      <Age time={entry.createdAt} prefix={'\u00A0·\u00A0'} color="soft" />
    </Txt>
  );
}

function whyHidden(reason: ReportReason | null, contactEmail: string): string {
  const rule = reason && reason !== 'other' ? ` on ${REASON_LABELS[reason].toLowerCase()}` : '';
  return `It goes against the community guidelines${rule}. To appeal, write to ${contactEmail}.`;
}

const QUOTATION = { variant: 'body', color: 'ink', numberOfLines: 4 } as const;
const REMINDER = { variant: 'small', color: 'soft', numberOfLines: 2 } as const;

/** The Chirp or headline that an entry is about, as it reads now. */
export function EntryDetail({ entry }: { entry: Notification }): ReactElement | null {
  const { contactEmail } = useRuntime();
  const chirp = useTargetChirp(entry);
  const headline = useRetoldStory(useAppSelector((state) => selectCluster(state, entry.targetId)))?.title;
  if (entry.type === 'hidden') {
    return (
      <Txt variant="small" color="soft">
        {whyHidden(entry.reason, contactEmail)}
      </Txt>
    );
  }

  const quote = chirp?.text ?? headline;
  if (!quote) return null;
  // People know what they wrote themselves, so that is only a reminder.
  const isOwn = chirp?.authorId === entry.userId;
  const correction = chirp?.correction?.text;
  const outdated = Boolean(correction) || entry.type === 'resolved';
  return (
    <>
      <Txt {...(isOwn || outdated ? REMINDER : QUOTATION)} directionOf={quote}>
        {quoted(quote)}
      </Txt>
      {correction ? (
        <Txt {...(isOwn ? REMINDER : QUOTATION)} directionOf={correction}>
          {`Correction: ${quoted(correction)}`}
        </Txt>
      ) : null}
      {entry.digest && (
        <Txt variant="small" weight="strong" color="mint">
          {digestText(entry.digest)}
        </Txt>
      )}
    </>
  );
}
