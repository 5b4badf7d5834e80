import { type ReportVote, VOTE_COUNTERS } from '@/domain/events/report';
import type { Trigger } from '@/functions/src/core/feature';
import { syncTally } from '@/functions/src/core/tally';

export const countVotes: Trigger<ReportVote> = {
  collection: 'reportVotes',
  async run({ db }, { path }) {
    await syncTally<ReportVote>(db, path, ({ chirpId, vote }) => [
      { path: `chirps/${chirpId}`, field: VOTE_COUNTERS[vote] },
    ]);
  },
};
