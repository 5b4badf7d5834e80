import { receiptsPath } from '@/domain/chat/conversation';
import { isIncoming } from '@/domain/chat/message';
import {
  encodeRanges,
  hasRead,
  joinReceipts,
  type Receipt,
  sameReceipt,
  type StoredReceipt,
} from '@/domain/chat/receipt';
import { SECOND_MS } from '@/domain/time';
import { type Stop, storedTime } from '@/lib/firebase/documents';
import { backoffMs } from '@/lib/firebase/timeout';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk, RootState } from '@/lib/store/store';

import { type Chat, selectChat, selectChatsState } from './chatsSlice';
import { takeOwnReceipt, takeReceipts } from './receipts';
import { selectIncoming, selectIsInView } from './selectors';

const WAIT_MS = {
  /** Nothing more is about to be seen, and a phone may be about to suspend the app. */
  outOfView: 0,
  /** A screenful reports itself in a few steps. */
  seen: 250,
  /** In an open chat, being seen usually follows, and one write then says both. */
  delivered: SECOND_MS,
  /** Scrolling back through a backlog is written once: at its end, or when the reader has stopped. */
  partWay: 30 * SECOND_MS,
};

function receiptToWrite({ history, progress }: Chat, uid: string): Receipt {
  const deliveredTo = history?.messages.find((message) => isIncoming(message, uid))?.createdAt ?? 0;
  return deliveredTo > progress.deliveredTo ? joinReceipts(progress, { deliveredTo, read: [] }) : progress;
}

/** How long the chat's receipt can wait to be written, or null if the server already has it. */
function waitFor(state: RootState, chat: Chat, uid: string): number | null {
  const { id } = chat.conversation;
  const stored = chat.receipts[uid];
  const wanted = receiptToWrite(chat, uid);
  if (!stored || sameReceipt(stored, wanted)) return null;
  if (!selectIsInView(state, id)) return WAIT_MS.outOfView;
  const incoming = selectIncoming(state, id);
  const [newest] = incoming;
  const sawNewest = newest && hasRead(wanted, newest) && !hasRead(stored, newest);
  if (sawNewest || incoming.every((message) => hasRead(wanted, message))) return WAIT_MS.seen;
  return wanted.deliveredTo > stored.deliveredTo ? WAIT_MS.delivered : WAIT_MS.partWay;
}

const writeReceipt =
  (id: string, uid: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    let written: Receipt | undefined;
    // Neither what another of the person's devices has read nor, should this land late, a later receipt may be undone.
    await documents.revise<StoredReceipt>(`${receiptsPath(id)}/${uid}`, (stored) => {
      dispatch(takeOwnReceipt(id, uid, stored));
      const chat = selectChat(getState(), id);
      written = chat && waitFor(getState(), chat, uid) !== null ? receiptToWrite(chat, uid) : undefined;
      return written ? { deliveredTo: storedTime(written.deliveredTo), read: encodeRanges(written.read) } : null;
    });
    if (written) dispatch(takeReceipts(id, { [uid]: written }));
  };

/** Tells the server what has been delivered and read, in as few writes as keep the ticks prompt. */
export const keepReceiptsWritten =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { subscribe }) => {
    const planned = new Map<string, { waitMs: number; progress: Receipt; timer: ReturnType<typeof setTimeout> }>();
    const failures = new Map<string, number>();
    const writing = new Set<string>();
    let stopped = false;

    async function write(id: string): Promise<void> {
      planned.delete(id);
      writing.add(id);
      await dispatch(writeReceipt(id, uid)).then(
        () => failures.delete(id),
        () => failures.set(id, (failures.get(id) ?? 0) + 1),
      );
      writing.delete(id);
      review();
    }

    function review(): void {
      const state = getState();
      if (stopped || !selectIsOnline(state)) return;
      for (const [id, chat] of Object.entries(selectChatsState(state).byId)) {
        const waitMs = writing.has(id) ? null : waitFor(state, chat, uid);
        const plan = planned.get(id);
        const stillScrolling = plan?.waitMs === WAIT_MS.partWay && plan.progress !== chat.progress;
        if (waitMs === null || (plan && plan.waitMs <= waitMs && !stillScrolling)) continue;
        clearTimeout(plan?.timer);
        const failed = failures.get(id);
        const timer = setTimeout(() => void write(id), failed ? backoffMs(failed) : waitMs);
        planned.set(id, { waitMs, timer, progress: chat.progress });
      }
    }

    const unsubscribe = subscribe(review);
    return () => {
      stopped = true;
      unsubscribe();
      planned.forEach(({ timer }) => clearTimeout(timer));
    };
  };
