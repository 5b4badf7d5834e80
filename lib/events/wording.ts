import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { type Digest, UPDATE_NOUNS, type UpdateKind } from '@/domain/events/digest';
import type { BreakingBurst } from '@/domain/news/news';
import { MINUTE_MS } from '@/domain/time';
import { compactCount, counted } from '@/lib/format/count';
import { clockTime } from '@/lib/format/time';

/** "14:05" today, and otherwise "6 Jan, 14:05". */
export function dayAndTime(time: number, now: number): string {
  return differenceInCalendarDays(now, time) === 0 ? clockTime(time) : format(time, 'd MMM, HH:mm');
}

/** "Today", "Yesterday", "Tuesday 5 January". */
export function dayName(time: number, now: number): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, time)] ?? format(time, 'EEEE d MMMM');
}

/** "7 outlets in 42 min" */
export function burstText({ sourceCount, spanMs }: BreakingBurst): string {
  return `${counted(sourceCount, 'outlet')} in ${Math.max(1, Math.round(spanMs / MINUTE_MS))} min`;
}

/** "3 saw it too · 1 said no longer true" */
export function votesText(confirms: number, disputes: number): string {
  const parts = [
    confirms > 0 && `${compactCount(confirms)} saw it too`,
    disputes > 0 && `${compactCount(disputes)} said no longer true`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** "1 community report · 3 articles" */
export function digestText({ counts }: Digest): string {
  const kinds = Object.keys(UPDATE_NOUNS) as UpdateKind[];
  return kinds.flatMap((kind) => (counts[kind] ? counted(counts[kind], UPDATE_NOUNS[kind]) : [])).join(' · ');
}
