import type { AppFeature } from '@/lib/store/appFeature';

import { correctionCourier, resolutionCourier } from './amendments';
import { voteCourier, watchOwnVotes } from './voteDelivery';

export const events: AppFeature = {
  couriers: { vote: voteCourier, correction: correctionCourier, resolution: resolutionCourier },
  watch: watchOwnVotes,
};
