import type { AppFeature } from '@/lib/store/appFeature';

import { chirpCourier, deletionCourier } from './couriers';

export const chirps: AppFeature = { couriers: { chirp: chirpCourier, chirpDeletion: deletionCourier } };
