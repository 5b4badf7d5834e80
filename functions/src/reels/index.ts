import type { Feature } from '@/functions/src/core/feature';

import { packReels } from './catalog';
import { admitComment, countComments, getReelComments } from './comments';
import { deleteReel, deleteReelComment, eraseReels, purgeDeletedReels } from './deleting';
import { markReelSeen, noteSave } from './history';
import { getAuthorReels, getReel, getSavedReels } from './lists';
import { recommendReels } from './recommendReels';
import { moderationOf, usesFile } from './takeDown';
import { failAbandonedReels, failReel, finishReel, startReel } from './upload';

export const reels: Feature = {
  calls: {
    startReel,
    finishReel,
    failReel,
    deleteReel,
    getReel,
    markReelSeen,
    recommendReels,
    getAuthorReels,
    getSavedReels,
    getReelComments,
    deleteReelComment,
  },
  triggers: { admitComment, countComments, noteSave },
  jobs: {
    packReels: { everyMinutes: 5, run: packReels },
    failAbandonedReels: { everyMinutes: 15, run: failAbandonedReels },
    purgeDeletedReels: { everyMinutes: 60, run: purgeDeletedReels },
  },
  moderated: { reel: moderationOf('reels'), comment: moderationOf('reelComments') },
  usesMedia: { reel: usesFile('videoKey'), thumb: usesFile('thumbKey') },
  erase: eraseReels,
};
