import { z } from 'zod';

import { MAX_CHARS } from '@/domain/limits';
import { idSchema, plainIdSchema, textSchema } from '@/domain/schemas';

import { type Conversation, GROUP_FULL, GROUP_SIZE } from './conversation';
import type { MessageRef } from './message';

const groupNameSchema = textSchema(MAX_CHARS.groupName, 'Give the group a name.').transform((name) =>
  name.replace(/\s+/g, ' '),
);

const userIdsSchema = z.array(idSchema).min(1, 'Choose someone.').max(GROUP_SIZE.max, GROUP_FULL);
const chatSchema = z.object({ conversationId: idSchema });

export const startDirectChatSchema = z.object({ userId: idSchema });
export const createGroupSchema = z.object({
  // Made on the device, so that a repeat is harmless. With no underscore, it cannot take a direct chat's place.
  conversationId: plainIdSchema.min(8, 'That is not a valid id.'),
  name: groupNameSchema,
  userIds: userIdsSchema,
});
export const renameGroupSchema = chatSchema.extend({ name: groupNameSchema });
export const addToGroupSchema = chatSchema.extend({ userIds: userIdsSchema });
export const removeFromGroupSchema = chatSchema.extend({ userId: idSchema });
// With an underscore, its key could be that of a message in another chat.
export const messageRefSchema = chatSchema.extend({ messageId: plainIdSchema });

export interface MessageUrls {
  url: string;
  thumbUrl: string | null;
  /** A length of time rather than a moment, which a wrong device clock would misjudge. */
  lastsMs: number;
}

declare module '@/domain/calls' {
  interface Calls {
    startDirectChat: { input: z.infer<typeof startDirectChatSchema>; output: Conversation };
    createGroup: { input: z.infer<typeof createGroupSchema>; output: Conversation };
    renameGroup: { input: z.infer<typeof renameGroupSchema>; output: null };
    addToGroup: { input: z.infer<typeof addToGroupSchema>; output: null };
    /** Removing yourself is leaving. */
    removeFromGroup: { input: z.infer<typeof removeFromGroupSchema>; output: null };
    deleteMessage: { input: MessageRef; output: null };
    getMessageUrls: { input: MessageRef; output: MessageUrls };
  }
}
