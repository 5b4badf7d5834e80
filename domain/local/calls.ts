import { z } from 'zod';

import type { Bundle } from '@/domain/bundle';
import { idSchema, timeSchema } from '@/domain/schemas';

import { LOCAL_KINDS, type LocalRow } from './local';

const cursorSchema = z.object({ at: timeSchema, key: idSchema });

export type LocalCursor = z.infer<typeof cursorSchema>;

export const localRequestSchema = z.object({
  townId: z.number().int(),
  filter: z.enum(['all', ...LOCAL_KINDS]),
  cursor: cursorSchema.nullable(),
});

export type LocalRequest = z.infer<typeof localRequestSchema>;

export interface LocalPage {
  /** Newest first. */
  items: LocalRow[];
  cursor: LocalCursor | null;
  bundle: Bundle;
  /** False while the news sources cannot be reached. */
  newsAvailable: boolean;
}

declare module '@/domain/calls' {
  interface Calls {
    getLocal: { input: LocalRequest; output: LocalPage };
  }
}
