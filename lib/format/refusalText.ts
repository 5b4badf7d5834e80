import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { RefusalReason } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time';
import { clockTime } from '@/lib/format/time';

/** Why a Chirp or Reel was not posted and, after a rate limit, from which minute it can be. */
export function refusalText({ message, retryAt }: RefusalReason, now: number): string {
  if (retryAt === null) return message;
  if (retryAt <= now) return 'You had reached the posting limit. You can post again now.';
  const minute = Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS;
  return `${message} You can post again ${isSameDay(minute, addDays(now, 1)) ? 'tomorrow ' : ''}at ${clockTime(minute)}.`;
}
