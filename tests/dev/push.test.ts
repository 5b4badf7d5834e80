import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { FIREBASE_OPTIONS, HOST, PORTS } from '@/dev/addresses';
import { createLocalPushSender } from '@/dev/push/localPushSender';
import { createLocalPushService } from '@/dev/push/localPushService';
import { createFirestoreDocuments } from '@/lib/firebase/firestoreDocuments';
import type { Identity } from '@/lib/firebase/identity';
import { newestFirst } from '@/lib/notifications/newestFirst';
import { describePushContract } from '@/tests/support/pushContract';

jest.mock('@/lib/device/notifications', () => ({ readDeviceToken: async () => 'device-token' }));

describePushContract({
  sender: ({ db }) => createLocalPushSender(db),
  device({ projectId }, uid) {
    const app = initializeApp({ ...FIREBASE_OPTIONS, projectId }, randomUUID());
    connectFirestoreEmulator(getFirestore(app), HOST, PORTS.firestore, { mockUserToken: { sub: uid } });
    const documents = createFirestoreDocuments(initializeAuth(app));
    const watch: Identity['watch'] = (onChange) => {
      onChange(uid);
      return () => undefined;
    };
    return {
      service: createLocalPushService({ documents, identity: { watch } as Identity }),
      listening: () => documents.list(newestFirst(uid)),
      close: () => deleteApp(app),
    };
  },
});
