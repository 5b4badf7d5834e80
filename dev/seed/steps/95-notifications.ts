import type { SeedStep } from '@/dev/seed/seed';
import type { Notification } from '@/domain/notifications/notification';
import { MINUTE_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';

/** The triggers have made the entries. As if everyone had looked half an hour ago, only the newest stay unread. */
const seedNotifications: SeedStep = async ({ ctx: { db, clock } }) => {
  const lookedAt = clock.now() - 30 * MINUTE_MS;
  const batch = db.batch();
  for (const { id, createdAt } of await readQuery<Notification>(db.collection('notifications'))) {
    if (createdAt < lookedAt) batch.update(db.doc(`notifications/${id}`), { read: true });
  }
  await batch.commit();
};

export default seedNotifications;
