import { z } from 'zod';

import { plainIdSchema } from '@/domain/schemas';

export const settleMuteSchema = z.object({ id: plainIdSchema });

declare module '@/domain/calls' {
  interface Calls {
    /** Does now what the trigger on a mute will do, so that the next page and the next push already heed it. */
    settleMute: { input: z.infer<typeof settleMuteSchema>; output: null };
  }
}
