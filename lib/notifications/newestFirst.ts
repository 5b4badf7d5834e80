import { type Notification, NOTIFICATIONS_PAGE_SIZE } from '@/domain/notifications/notification';
import type { QuerySpec } from '@/lib/firebase/documents';
import { pageByTime } from '@/lib/firebase/pageByTime';

export function newestFirst(uid: string, after?: Notification): QuerySpec {
  return {
    collection: 'notifications',
    where: [['userId', '==', uid]],
    ...pageByTime('createdAt', NOTIFICATIONS_PAGE_SIZE, after),
  };
}
