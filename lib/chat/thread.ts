import { createSelector } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';

import { isGroupEvent, type Message, type MessageBody } from '@/domain/chat/message';
import { MINUTE_MS } from '@/domain/time';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { AppThunk, RootState } from '@/lib/store/store';

import { selectUploadsIn } from './attachments';
import { selectChat } from './chatsSlice';
import { selectMessages, selectQueued } from './selectors';
import { discardMessage, resendMessage } from './sendMessage';
import { discardUpload, runUpload } from './uploads';

/** One person's messages this close together are drawn as one run. */
const RUN_GAP_MS = 5 * MINUTE_MS;

/** A message that the server does not have yet. */
export interface Unsent {
  /** Why it has stopped; null while it is on its way. */
  failure: string | null;
  /** The share uploaded, while its file is. */
  progress: number | null;
  retry: AppThunk<unknown>;
  discard: AppThunk;
}

interface Line {
  message: Message;
  unsent: Unsent | null;
}

export interface ThreadRow extends Line {
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

function inOneRun(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || isGroupEvent(earlier.kind) || isGroupEvent(later.kind)) return false;
  const close = later.createdAt - earlier.createdAt < RUN_GAP_MS && isSameDay(earlier.createdAt, later.createdAt);
  return close && earlier.senderId === later.senderId;
}

const selectUnsent = createSelector(
  [selectMessages, selectQueued, selectUploadsIn, (state: RootState) => selectViewerId(state), (_, id: string) => id],
  (messages, queued, uploads, senderId, conversationId): Line[] => {
    // A slow device clock must not date it before the message above it.
    const draft = (id: string, body: MessageBody, at: number): Message => {
      return {
        ...body,
        id,
        conversationId,
        senderId,
        status: 'sent',
        createdAt: Math.max(at, messages[0]?.createdAt ?? 0),
      };
    };
    const sending = queued.map((entry) => ({
      message: draft(entry.id, entry.payload.body, entry.queuedAt),
      unsent: {
        failure: entry.state === 'sending' ? null : (entry.refusal?.message ?? 'Failed to send.'),
        progress: null,
        retry: resendMessage(entry),
        discard: discardMessage(entry),
      },
    }));
    const uploading = uploads
      .filter(({ id }) => !queued.some((entry) => entry.id === id))
      .map(({ id, body, startedAt, failure, progress }) => ({
        message: draft(id, body, startedAt),
        unsent: { failure, progress, retry: runUpload(id), discard: discardUpload(id) },
      }));
    return [...sending, ...uploading].filter(({ message }) => !messages.some(({ id }) => id === message.id));
  },
);

/** What a conversation draws, oldest first: the server's messages in its order, then those still on their way. */
export const selectThread: (state: RootState, chatId: string) => ThreadRow[] = createSelector(
  [selectMessages, selectUnsent, (state: RootState, id: string) => selectChat(state, id)?.history?.reachedStart],
  (messages, unsent, reachedStart = false) => {
    const lines = [...messages.map((message): Line => ({ message, unsent: null })).reverse(), ...unsent];
    return lines.map((line, index) => {
      const earlier = lines[index - 1]?.message;
      return {
        ...line,
        startsDay: earlier ? !isSameDay(earlier.createdAt, line.message.createdAt) : reachedStart,
        startsRun: !inOneRun(earlier, line.message),
        endsRun: !inOneRun(line.message, lines[index + 1]?.message),
      };
    });
  },
);
