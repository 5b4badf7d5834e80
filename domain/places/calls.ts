import { z } from 'zod';

import { MAX_TOWN_QUERY_LENGTH, type Town } from './place';

export const searchTownsSchema = z.object({
  query: z.string().max(MAX_TOWN_QUERY_LENGTH, `Use at most ${MAX_TOWN_QUERY_LENGTH} characters.`),
});

export const nearestTownSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

declare module '@/domain/calls' {
  interface Calls {
    searchTowns: { input: z.infer<typeof searchTownsSchema>; output: Town[] };
    /** The position is used for this answer only: it is never stored or logged. */
    nearestTown: { input: z.infer<typeof nearestTownSchema>; output: Town | null };
  }
}
