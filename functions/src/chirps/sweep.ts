import { REFUSAL_KEPT_MS } from '@/domain/chirps/retention';
import { deleteMatching } from '@/functions/src/core/documents';
import type { Job } from '@/functions/src/core/feature';

import { WITHDRAWN } from './withdrawal';

/** Clears away old refusals, and the copies of deleted Chirps whose time is up. */
export const sweepChirps: Job = {
  everyMinutes: 30,
  async run({ db, clock }) {
    await deleteMatching(db.collection('chirps').where('refusedAt', '<=', new Date(clock.now() - REFUSAL_KEPT_MS)));
    await deleteMatching(db.collection(WITHDRAWN).where('expiresAt', '<=', new Date(clock.now())));
  },
};
