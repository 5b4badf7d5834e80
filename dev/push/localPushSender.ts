import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/core/services';

export function createLocalPushSender(_db: Firestore): PushSender | null {
  return null;
}
