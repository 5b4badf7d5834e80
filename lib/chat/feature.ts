import type { AppFeature } from '@/lib/store/appFeature';

import { messageCourier } from './sendMessage';

export const chat: AppFeature = { couriers: { message: messageCourier } };
