import type { Feature } from '@/functions/src/core/feature';

import { packPool } from './packedPool';
import { readFeed } from './readFeed';
import { noteUndoneRepost } from './undoneReposts';

export const feed: Feature = {
  calls: { readFeed },
  triggers: { noteUndoneRepost },
  jobs: { packFeedPool: { everyMinutes: 5, memory: '1GiB', run: packPool } },
};
