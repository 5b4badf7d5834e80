import type { Feature } from '@/functions/src/core/feature';

import { onRemovalQueued, removeAllMediaOf, retryRemovals } from './removals';
import { sweepOrphans } from './sweepOrphans';

export const media: Feature = {
  triggers: { onRemovalQueued },
  jobs: {
    retryMediaRemovals: { everyMinutes: 5, run: retryRemovals },
    sweepOrphanedMedia: { everyMinutes: 60, run: sweepOrphans },
  },
  erase: removeAllMediaOf,
};
