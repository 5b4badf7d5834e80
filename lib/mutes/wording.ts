import { format } from 'date-fns/format';

import type { Mute, MuteSpan, MuteTarget } from '@/domain/mutes/mute';
import { DELETED_USER_NAME } from '@/domain/people/user';
import { selectUser } from '@/lib/store/entities';
import type { RootState } from '@/lib/store/store';

export const SPAN_WORDS: Record<MuteSpan, string> = { day: 'for a day', week: 'for a week', forGood: 'for good' };

/** “rain”, #rain, @ada or herald.example. */
export function selectTargetName(state: RootState, { kind, value }: MuteTarget): string {
  if (kind !== 'person') return { word: `“${value}”`, hashtag: `#${value}`, source: value }[kind];
  const user = selectUser(state, value);
  if (!user) return 'an account';
  return user.deleted ? DELETED_USER_NAME : `@${user.handle}`;
}

/** "Muted for good", "Muted until Fri 8 Jan, 14:05". */
export function muteStatus({ until }: Mute): string {
  return until === null ? 'Muted for good' : `Muted until ${format(until, 'EEE d MMM, HH:mm')}`;
}
