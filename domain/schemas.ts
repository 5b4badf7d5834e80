import { z } from 'zod';

import { fitsLimit, tidyText } from './text/graphemes';
import { TOPICS } from './topics';

const NOT_AN_ID = 'That is not a valid id.';

/** Ids are used as keys of plain objects, where names such as "constructor" are taken. */
const isFreeAsKey = (id: string): boolean => !(id in Object.prototype);

/** A document id. The pattern keeps slashes and Firestore's reserved `__names__` out of paths. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,299}$/, NOT_AN_ID)
  .refine(isFreeAsKey, NOT_AN_ID);

/** An id made on a device. It has no underscore, so it can be part of a derived id. */
export const plainIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9]{1,64}$/, NOT_AN_ID)
  .refine(isFreeAsKey, NOT_AN_ID);

export const topicSchema = z.enum(TOPICS);

/** A time in milliseconds that a Firestore timestamp can hold. */
export const timeSchema = z.number().min(0).max(Date.UTC(9999, 0));

/** The last document of a newest-first page. It carries its time, since it may be gone when the next is asked for. */
export const datedCursorSchema = z.object({ createdAt: timeSchema, id: idSchema });
export type DatedCursor = z.infer<typeof datedCursorSchema>;

export const noInputSchema = z.object({});
export type NoInput = z.infer<typeof noInputSchema>;

/** Text of at most `maxChars` graphemes, tidied. `whenEmpty` makes it required, with that message. */
export function textSchema(maxChars: number, whenEmpty?: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => fitsLimit(text, maxChars), `Use at most ${maxChars} characters.`)
    .transform(tidyText)
    .refine((text) => text !== '' || whenEmpty === undefined, whenEmpty);
}
