import { deleteMatching } from '@/functions/src/core/documents';
import type { Feature } from '@/functions/src/core/feature';

import { announceChirp, announceComment, announceFollow, announceLike } from './activity';
import { announceBreaking } from './breaking';
import { devicesOf, forgetDevice, registerDevice } from './devices';
import { continueFanOut, resumeFanOuts } from './fanOut';
import { getNotifiedItems } from './getNotifiedItems';

export const notifications: Feature = {
  calls: { getNotifiedItems, registerDevice, forgetDevice },
  triggers: { announceChirp, announceComment, announceLike, announceFollow, announceBreaking, continueFanOut },
  jobs: { resumeFanOuts },
  async erase({ db }, uid) {
    await deleteMatching(devicesOf(db, uid));
    await db.doc(`notificationSettings/${uid}`).delete();
    for (const field of ['userId', 'actorId'])
      await deleteMatching(db.collection('notifications').where(field, '==', uid));
  },
};
