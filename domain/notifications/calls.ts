import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { idSchema } from '@/domain/schemas';

import { NOTIFICATIONS_PAGE_SIZE } from './notification';

const pageOfIds = z.array(idSchema).max(NOTIFICATIONS_PAGE_SIZE);

export const notifiedItemsSchema = z.object({ users: pageOfIds, chirps: pageOfIds, clusters: pageOfIds });

export type NotifiedItems = z.infer<typeof notifiedItemsSchema>;

/** Long enough for a browser's whole push subscription. */
export const deviceSchema = z.object({ token: z.string().min(1).max(4096) });

declare module '@/domain/calls' {
  interface Calls {
    /** What a page of entries names, as it is now. */
    getNotifiedItems: { input: NotifiedItems; output: { bundle: Bundle } };
    /** Takes the token from whoever had it before. */
    registerDevice: { input: z.infer<typeof deviceSchema>; output: null };
    forgetDevice: { input: z.infer<typeof deviceSchema>; output: null };
  }
}
