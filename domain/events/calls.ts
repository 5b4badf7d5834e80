import { z } from 'zod';

import type { Chirp } from '@/domain/chirps/chirp';
import { MAX_CHARS } from '@/domain/limits';
import { plainIdSchema, textSchema } from '@/domain/schemas';

export const resolveReportSchema = z.object({ chirpId: plainIdSchema });

export const correctChirpSchema = z.object({
  chirpId: plainIdSchema,
  text: textSchema(MAX_CHARS.chirp, 'Write the correction first.'),
});

/** What an author can add to a Chirp, each once. */
export type Amendment = Pick<Chirp, 'correction' | 'resolvedAt'>;

declare module '@/domain/calls' {
  interface Calls {
    correctChirp: { input: z.infer<typeof correctChirpSchema>; output: Amendment };
    resolveReport: { input: z.infer<typeof resolveReportSchema>; output: Amendment };
  }
}
