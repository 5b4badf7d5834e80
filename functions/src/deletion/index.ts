import type { Feature } from '@/functions/src/core/feature';

import { deleteAccount } from './deleteAccount';
import { eraseAtOnce, finishDeletions } from './erasure';

export const deletion: Feature = { calls: { deleteAccount }, triggers: { eraseAtOnce }, jobs: { finishDeletions } };
