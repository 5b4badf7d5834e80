import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/core/services';

import type { LocalDelivery } from './localPushService';

/** Writes each push onto the in-app entry that it announces, where `createLocalPushService` finds it. */
export function createLocalPushSender(db: Firestore): PushSender {
  return {
    async send(_userId, payload) {
      const delivery: LocalDelivery = { id: randomUUID(), payload };
      await db.doc(`notifications/${payload.notificationId}`).update({ delivery });
    },
  };
}
