import { deleteMatching } from '@/functions/src/core/documents';
import type { Feature } from '@/functions/src/core/feature';

import { correctChirp, resolveReport } from './amendments';
import { fileLinkedChirp, refileAfterMerge, refileAfterMove } from './filing';
import { announceArticle, announceReport } from './followers';
import { matchNewlyListed, matchRewordedStory } from './nearbyReports';
import { countVotes } from './votes';

export const events: Feature = {
  calls: { correctChirp, resolveReport },
  triggers: {
    countVotes,
    fileLinkedChirp,
    refileAfterMove,
    refileAfterMerge,
    matchNewlyListed,
    matchRewordedStory,
    announceArticle,
    announceReport,
  },
  async erase({ db }, uid) {
    for (const name of ['reportVotes', 'eventFollows'])
      await deleteMatching(db.collection(name).where('userId', '==', uid));
  },
};
