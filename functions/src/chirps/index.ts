import type { Feature } from '@/functions/src/core/feature';

import { admitChirps } from './admission';
import { countLikes, countRepliesAndReposts } from './counters';
import { eraseChirps } from './erase';
import { limitLikes } from './limitLikes';
import { sweepChirps } from './sweep';
import { deleteChirp, moderatedChirp } from './withdrawal';

export const chirps: Feature = {
  calls: { deleteChirp },
  triggers: { admitChirps, countRepliesAndReposts, countLikes, limitLikes },
  jobs: { sweepChirps },
  moderated: { chirp: moderatedChirp },
  erase: eraseChirps,
};
