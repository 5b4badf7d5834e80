import { z } from 'zod';

import { idSchema } from '@/domain/schemas';

export const deleteChirpSchema = z.object({ chirpId: idSchema });

declare module '@/domain/calls' {
  interface Calls {
    deleteChirp: { input: z.infer<typeof deleteChirpSchema>; output: null };
  }
}
