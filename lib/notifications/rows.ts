import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { chirpSubject } from '@/domain/chirps/subject';
import { clusterSubject } from '@/domain/feed/subject';
import { NOTIFICATION_KINDS } from '@/domain/notifications/kinds';
import type { Notification } from '@/domain/notifications/notification';
import type { Lens } from '@/domain/people/lens';
import type { RootState } from '@/lib/store/store';

type Entities = RootState['entities'];

/** One row: an entry, or all the likes or reposts of one thing in one period. */
export interface EntryGroup {
  key: string;
  /** Set on the first row of each period. */
  heading: string | null;
  newest: Notification;
  entries: Notification[];
}

function periodOf(time: number, now: number): string {
  const days = differenceInCalendarDays(now, time);
  if (days < 1) return 'Today';
  if (days < 2) return 'Yesterday';
  return days < 7 ? 'This week' : 'Earlier';
}

/** Judges by what the store holds, so an entry whose items are not loaded is judged by its actor alone. */
export function mayShow(entry: Notification, { users, chirps, clusters }: Entities, lens: Lens): boolean {
  const { actorId, targetType, targetId, type } = entry;
  // A newer server can send a kind that this release has no words for.
  if (!(type in NOTIFICATION_KINDS)) return false;
  if (NOTIFICATION_KINDS[type].switch === null) return true;
  if (actorId && (users[actorId]?.deleted || !lens({ authorId: actorId }))) return false;

  const chirp = targetType === 'chirp' ? chirps[targetId] : undefined;
  if (chirp) return chirp.status === 'visible' && lens(chirpSubject(chirp));
  const cluster = targetType === 'cluster' ? clusters[targetId] : undefined;
  return !cluster || lens(clusterSubject(cluster));
}

export function groupEntries(
  entries: readonly Notification[],
  entities: Entities,
  lens: Lens,
  now: number,
): EntryGroup[] {
  const groups = new Map<string, EntryGroup>();
  const headed = new Set<string>();
  for (const entry of entries.filter((each) => mayShow(each, entities, lens))) {
    const period = periodOf(entry.createdAt, now);
    // Two stories that both broke can turn out to be one.
    const targetId = entities.clusters[entry.targetId]?.mergedInto ?? entry.targetId;
    const key = NOTIFICATION_KINDS[entry.type].grouped ? `${period} ${entry.type} ${targetId}` : entry.id;
    const group = groups.get(key) ?? { key, heading: headed.has(period) ? null : period, newest: entry, entries: [] };
    group.entries.push(entry);
    groups.set(key, group);
    headed.add(period);
  }
  return [...groups.values()];
}
