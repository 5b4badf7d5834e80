import type { AppFeature } from '@/lib/store/appFeature';

import { commentCourier } from './comments';

export const reels: AppFeature = { couriers: { reelComment: commentCourier } };
