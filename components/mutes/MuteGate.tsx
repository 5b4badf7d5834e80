import { type ReactElement, type ReactNode, useContext, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { MuteKind } from '@/domain/mutes/mute';
import type { Subject } from '@/domain/people/lens';
import { routes } from '@/domain/routes';
import { selectMuteFinder } from '@/lib/mutes/mutes';
import { LiftedMutes } from '@/lib/mutes/useLens';
import { useAppSelector } from '@/lib/store/hooks';

// None of these repeats the word, which is what the person asked not to see.
const REASONS: Record<MuteKind, string> = {
  word: 'Has a word you muted',
  hashtag: 'Has a hashtag you muted',
  person: 'From someone you muted',
  source: 'From a source you muted',
};

interface MuteGateProps {
  subject: Subject;
  /** One line in place of an item, rather than a notice in place of a page. */
  compact?: boolean;
  /** Takes the place of the usual reason. */
  title?: string;
  /** Stays above a page's notice. */
  header?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Keeps something muted behind "Show", which lifts the mutes on it for what is inside, and for nothing else. */
export function MuteGate({ subject, compact, title, header, className, children }: MuteGateProps): ReactElement {
  const liftedAbove = useContext(LiftedMutes);
  const [liftedHere, setLiftedHere] = useState<string[]>([]);
  const lifted = useMemo(() => [...liftedAbove, ...liftedHere], [liftedAbove, liftedHere]);
  const standing = useAppSelector(selectMuteFinder)(subject).filter(({ id }) => !lifted.includes(id));
  const [first] = standing;
  if (!first) return <LiftedMutes value={lifted}>{children}</LiftedMutes>;

  const reason = title ?? REASONS[first.kind];
  const show = (): void => setLiftedHere([...liftedHere, ...standing.map(({ id }) => id)]);
  if (compact) {
    return (
      <Card testID="muted" className={classes('flex-row items-center gap-2 pl-3', className)}>
        <Icon name="volume-off" size={18} color="faint" />
        <Txt variant="small" color="soft" className="shrink grow py-2">
          {reason}
        </Txt>
        <Button small look="text" title="Show" onPress={show} />
      </Card>
    );
  }
  return (
    <ScrollView testID="muted" className={className}>
      {header}
      <EmptyState icon="volume-off" color="soft" title={reason} message="You can look without ending the mute.">
        <Button small title="Show" onPress={show} />
        <Button small look="quiet" title="Your mutes" href={routes.mutes} />
      </EmptyState>
    </ScrollView>
  );
}
