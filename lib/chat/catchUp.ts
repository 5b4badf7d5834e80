import { MESSAGE_PAGE } from '@/domain/chat/message';
import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import type { Stop } from '@/lib/firebase/documents';
import { backoffMs } from '@/lib/firebase/timeout';
import { bundleReceived } from '@/lib/store/actions';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk, RootState } from '@/lib/store/store';

import { type Chat, selectChat, selectChatsState } from './chatsSlice';
import { checkMembership } from './conversations';
import { fetchNewer, fetchOlder, fetchRevisions } from './history';
import { peopleNamedIn, selectIncoming, selectUnread } from './selectors';

/** A badge counts to 99, so no more than this many messages are fetched for its sake. */
const COUNTED_UNREAD = 2 * MESSAGE_PAGE;

function isBehind({ conversation, history }: Chat): boolean {
  return !history || (conversation.lastMessageAt ?? 0) > (history.messages[0]?.createdAt ?? 0);
}

function mayHaveMoreUnread(state: RootState, id: string): boolean {
  const unread = selectUnread(state, id).length;
  const held = selectChat(state, id)?.history?.messages.length ?? 0;
  return unread > 0 && unread === selectIncoming(state, id).length && held < COUNTED_UNREAD;
}

/** `fresh` holds the people already fetched in this run: a saved profile may since have been changed or deleted. */
const catchUp =
  (id: string, fresh: Set<string>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    await dispatch(fetchRevisions(id));
    const before = selectChat(getState(), id);
    if (before && isBehind(before)) await dispatch(fetchNewer(id));
    if (mayHaveMoreUnread(getState(), id)) await dispatch(fetchOlder(id));

    const chat = selectChat(getState(), id);
    const stale = chat ? peopleNamedIn(chat).filter((userId) => !fresh.has(userId)) : [];
    if (stale.length === 0) return;
    const users = await Promise.all(stale.map((userId) => documents.get<User>(`users/${userId}`)));
    stale.forEach((userId) => fresh.add(userId));
    dispatch(bundleReceived({ users: distinct(users) }));
  };

/** Brings each chat's messages onto the device whenever its conversation changes, whichever screen is open. */
export const keepCaughtUp =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { subscribe }) => {
    const handled = new Map<string, Chat>();
    const busy = new Map<string, ReturnType<typeof setTimeout> | undefined>();
    const fresh = new Set([uid]);
    let stopped = false;

    async function run(id: string, failures = 0): Promise<void> {
      try {
        await dispatch(catchUp(id, fresh)).catch((error: unknown) => {
          if (!(error instanceof Refusal)) throw error;
          return dispatch(checkMembership(id));
        });
        busy.delete(id);
        review();
      } catch {
        if (stopped) return;
        const retry = setTimeout(() => void run(id, failures + 1), backoffMs(failures + 1));
        busy.set(id, retry);
      }
    }

    function review(): void {
      const { byId, list } = selectChatsState(getState());
      if (stopped || list.activity === 'loading' || !selectIsOnline(getState())) return;
      for (const [id, chat] of Object.entries(byId)) {
        const last = handled.get(id);
        const unchanged = last?.conversation === chat.conversation && uid in last.receipts === uid in chat.receipts;
        if (unchanged || busy.has(id)) continue;
        handled.set(id, chat);
        busy.set(id, undefined);
        void run(id);
      }
    }

    const unsubscribe = subscribe(review);
    return () => {
      stopped = true;
      unsubscribe();
      busy.forEach((retry) => clearTimeout(retry));
    };
  };
