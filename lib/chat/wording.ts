import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_CHARS = 80;
const DAYS_IN_WEEK = 7;

/** The start of a text, for a toast or the chats list. */
export function oneLine(text: string): string {
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  return graphemes.slice(0, LINE_CHARS).join('') + (graphemes.length > LINE_CHARS ? '…' : '');
}

/** "Today", "Yesterday", "Monday", "3 January", "3 January 2026". */
export function dayLabel(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < DAYS_IN_WEEK) return format(time, 'EEEE');
  return format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM yyyy');
}
