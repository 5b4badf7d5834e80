import { distinct } from '@/domain/collections';

import type { NotifiedItems } from './calls';
import type { Notification } from './notification';

export function itemsNamedBy(entries: readonly Notification[]): NotifiedItems {
  const targets = (type: Notification['targetType']): string[] =>
    distinct(entries.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId));
  return {
    users: distinct(entries.map(({ actorId }) => actorId)),
    chirps: targets('chirp'),
    clusters: targets('cluster'),
  };
}
