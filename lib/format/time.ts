import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** "now", "5m", "3h", "2d", and after a week the date. */
export function shortAge(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE_MS) return 'now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)}m`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)}h`;
  if (age < 7 * DAY_MS) return `${Math.floor(age / DAY_MS)}d`;
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "14:05" */
export function clockTime(time: number): string {
  return format(time, 'HH:mm');
}

/** "14:05 · 7 Jan 2027" */
export function fullTime(time: number): string {
  return format(time, 'HH:mm · d MMM yyyy');
}
