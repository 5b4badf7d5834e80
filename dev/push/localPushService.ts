import type { PushPayload } from '@/domain/notifications/push';
import type { FirebaseConnection } from '@/lib/firebase/connection';
import type { Stop } from '@/lib/firebase/documents';
import { newestFirst } from '@/lib/notifications/newestFirst';
import type { PushService } from '@/lib/services/pushService';

export interface LocalDelivery {
  id: string;
  payload: PushPayload;
}

type Connection = Pick<FirebaseConnection, 'documents' | 'identity'>;

function watchDeliveries({ documents }: Connection, uid: string, handler: (payload: PushPayload) => void): Stop {
  let seen: Set<string> | undefined;
  return documents.watchList<{ delivery?: LocalDelivery }>(newestFirst(uid), (entries) => {
    const deliveries = entries.flatMap(({ delivery }) => delivery ?? []);
    // What is there at the first look came while the app was closed.
    seen ??= new Set(deliveries.map(({ id }) => id));
    for (const { id, payload } of deliveries.reverse()) {
      if (!seen.has(id)) handler(payload);
      seen.add(id);
    }
  });
}

/** Receives pushes through the in-app list. It registers the phone's real token, though nothing is sent to that. */
export function createLocalPushService(firebase: Connection): PushService {
  return {
    register: async () => (await import('@/lib/device/notifications')).readDeviceToken(),
    onMessage(handler) {
      let stopDeliveries: Stop | undefined;
      const stopIdentity = firebase.identity.watch((uid) => {
        stopDeliveries?.();
        stopDeliveries = uid ? watchDeliveries(firebase, uid, handler) : undefined;
      });
      return () => {
        stopIdentity();
        stopDeliveries?.();
      };
    },
  };
}
