import type { AppFeature } from '@/lib/store/appFeature';

import { viewCourier } from './recordView';
import { watchRings } from './watchRings';

export const stories: AppFeature = { watch: watchRings, couriers: { storyView: viewCourier } };
