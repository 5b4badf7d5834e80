import { MIN_INTERESTS } from '@/domain/topics';
import { z } from 'zod';

import { distinct } from '@/domain/collections';
import { MAX_CHARS } from '@/domain/limits';
import { textSchema, topicSchema } from '@/domain/schemas';

import { handleProblem, normalizeHandle } from './handle';

export const handleSchema = z
  .string()
  .transform(normalizeHandle)
  .superRefine((handle, ctx) => {
    const message = handleProblem(handle);
    if (message) ctx.addIssue({ code: 'custom', message });
  });

/** The fields of Onboarding and Edit profile, for their forms and for the server. */
export const profileSchema = z.object({
  handle: handleSchema,
  displayName: textSchema(MAX_CHARS.displayName, 'Enter the name that people will see.').transform((name) =>
    name.replace(/\s+/g, ' '),
  ),
  bio: textSchema(MAX_CHARS.bio),
  interests: z
    .array(topicSchema)
    .transform((topics) => distinct(topics))
    .refine((topics) => topics.length >= MIN_INTERESTS, `Choose at least ${MIN_INTERESTS} interests.`),
});

export type ProfileFields = z.infer<typeof profileSchema>;
