import { messageRefSchema } from '@/domain/chat/calls';
import { wasMemberAt } from '@/domain/chat/conversation';
import { type Message, type MessageContent, messagePath } from '@/domain/chat/message';
import { distinct } from '@/domain/collections';
import { MAX_MEDIA_BYTES } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, Change, ServerContext } from '@/functions/src/core/feature';
import { hasHolder } from '@/functions/src/media/holders';
import { removeMedia } from '@/functions/src/media/removals';

import { requireMembership } from './conversations';
import { WITHHELD } from './revisions';

const URL_LASTS_MS = HOUR_MS;
const FILE_FIELDS = ['mediaKey', 'thumbKey'] as const;

function filesOf(content: MessageContent | null): string[] {
  return distinct(FILE_FIELDS.map((field) => content?.[field]));
}

/** The app checks before it uploads, but only the store knows what really arrived. */
export async function filesAreAllowed({ media }: ServerContext, message: Message): Promise<boolean> {
  const files = await Promise.all(filesOf(message).map((key) => media?.describe(key)));
  return files.every((file) => file && file.bytes <= MAX_MEDIA_BYTES.chat);
}

export function isFileInUse({ db }: ServerContext, key: string): Promise<boolean> {
  const queries = [db.collectionGroup('messages'), db.collection(WITHHELD)].flatMap((holders) =>
    FILE_FIELDS.map((field) => holders.where(field, '==', key)),
  );
  return hasHolder(db, queries);
}

/** Deletes the files that a write let go of. As a trigger, it covers every way in which a message can lose them. */
export async function removeDroppedFiles(ctx: ServerContext, { before, after }: Change<MessageContent>): Promise<void> {
  const kept = filesOf(after);
  for (const key of filesOf(before)) {
    if (!kept.includes(key) && !(await isFileInUse(ctx, key))) await removeMedia(ctx, key);
  }
}

export const getMessageUrls: Callable<'getMessageUrls'> = {
  access: 'member',
  input: messageRefSchema,
  async run(ctx, uid, ref) {
    const { db, clock, media } = ctx;
    const conversation = await requireMembership(db, ref.conversationId, uid);
    const message = await readDoc<Message>(db, messagePath(ref));
    const readable = message && wasMemberAt(conversation, uid, message.createdAt);
    if (!media || !readable || !message.mediaKey || !(await filesAreAllowed(ctx, message)))
      throw new Refusal('not-found', 'This file is no longer available.');

    const expiresAt = clock.now() + URL_LASTS_MS;
    return {
      url: await media.urlFor(message.mediaKey, expiresAt),
      thumbUrl: message.thumbKey ? await media.urlFor(message.thumbKey, expiresAt) : null,
      lastsMs: URL_LASTS_MS,
    };
  },
};
