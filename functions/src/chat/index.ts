import type { Message, MessageContent } from '@/domain/chat/message';
import type { Feature, Trigger } from '@/functions/src/core/feature';

import { admitMessage } from './arrival';
import { startDirectChat } from './conversations';
import { eraseChats } from './erase';
import { getMessageUrls, isFileInUse, removeDroppedFiles } from './files';
import { addToGroup, createGroup, removeFromGroup, renameGroup } from './groups';
import { moderatedMessage } from './moderated';
import { deleteMessage, purgeDeletedMessages, WITHHELD } from './revisions';

const MESSAGES = 'conversations/{conversationId}/messages';

const messageSent: Trigger<Message> = { collection: MESSAGES, run: admitMessage };
const messageFiles: Trigger<MessageContent> = { collection: MESSAGES, run: removeDroppedFiles };
const withheldFiles: Trigger<MessageContent> = { collection: WITHHELD, run: removeDroppedFiles };

export const chat: Feature = {
  calls: { startDirectChat, createGroup, renameGroup, addToGroup, removeFromGroup, deleteMessage, getMessageUrls },
  triggers: { messageSent, messageFiles, withheldFiles },
  jobs: { purgeDeletedMessages },
  moderated: { message: moderatedMessage },
  usesMedia: { chat: isFileInUse },
  erase: eraseChats,
};
