import { z } from 'zod';

import type { AccountView } from './account';
import { handleSchema, profileSchema } from './profile';

export const createProfileSchema = profileSchema.extend({ photoKey: z.string().nullable() });
export const changeHandleSchema = z.object({ handle: handleSchema });

declare module '@/domain/calls' {
  interface Calls {
    createProfile: { input: z.infer<typeof createProfileSchema>; output: AccountView };
    changeHandle: { input: z.infer<typeof changeHandleSchema>; output: null };
  }
}
