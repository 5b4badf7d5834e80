import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_CHARS = 80;
const DAYS_IN_WEEK = 7;

/** The start of a text, for a toast or the chats list. */
export function oneLine(text: string): string {
  const kept: string[] = [];
  for (const grapheme of splitGraphemes(text.replace(/\s+/g, ' '))) {
    if (kept.length === LINE_CHARS) return `${kept.join('')}…`;
    kept.push(grapheme);
  }
  return kept.join('');
}

/** "Today", "Yesterday", "Monday", "3 January", "3 January 2026". */
export function dayLabel(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < DAYS_IN_WEEK) return format(time, 'EEEE');
  return format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "0:07", "1:45". */
export function playingTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
