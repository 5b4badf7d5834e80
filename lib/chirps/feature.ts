import type { AppFeature } from '@/lib/store/appFeature';

export const chirps: AppFeature = {};
