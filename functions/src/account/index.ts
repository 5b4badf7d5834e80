import type { Feature } from '@/functions/src/core/feature';

import { getAccount } from './getAccount';

export const account: Feature = { calls: { getAccount } };
