import type { Feature } from '@/functions/src/core/feature';

export const notifications: Feature = {};
