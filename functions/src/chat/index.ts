import type { Feature } from '@/functions/src/core/feature';

export const chat: Feature = {};
