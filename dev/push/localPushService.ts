import type { FirebaseConnection } from '@/lib/firebase/connection';
import type { PushService } from '@/lib/services/pushService';

export function createLocalPushService(_firebase: FirebaseConnection): PushService | null {
  return null;
}
