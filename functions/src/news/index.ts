import type { Feature } from '@/functions/src/core/feature';

import { READ_EVERY_MINUTES, readNews } from './readNews';

export const news: Feature = {
  jobs: { readNews: { everyMinutes: READ_EVERY_MINUTES, memory: '1GiB', run: readNews } },
};
