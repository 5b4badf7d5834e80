import type { Conversation } from '@/domain/chat/conversation';
import { PAGE_SIZE } from '@/domain/limits';
import { describeFailure } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { type QuerySpec, type Stop, storedTime } from '@/lib/firebase/documents';
import { pageByTime } from '@/lib/firebase/pageByTime';
import type { AppThunk } from '@/lib/store/store';

import { chatListChanged, selectChatsState } from './chatsSlice';
import { checkMembership, storeConversation } from './conversations';

function recentChats(uid: string): QuerySpec {
  return {
    collection: 'conversations',
    where: [
      ['memberIds', 'array-contains', uid],
      ['lastMessageAt', '>', storedTime(0)],
    ],
    ...pageByTime('lastMessageAt', PAGE_SIZE),
  };
}

const cursorAfter = (page: Conversation[]): Conversation | null => page[PAGE_SIZE - 1] ?? null;

/** One page is enough to listen to, since a new message brings its chat to the top. */
export const watchChatList =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { documents }) => {
    // A chat that is missing from the page has either moved down the list or been taken away.
    const expected = new Set(Object.keys(selectChatsState(getState()).byId));

    function take(page: Conversation[]): void {
      for (const id of expected) {
        if (page.some((conversation) => conversation.id === id)) continue;
        expected.delete(id);
        dispatch(checkMembership(id)).catch(() => expected.add(id));
      }
      // With no chat in common with the page before, there may be others in between: paging starts again from here.
      const { activity, cursor } = selectChatsState(getState()).list;
      const continues = activity !== 'loading' && expected.has(page.at(-1)?.id ?? '');
      for (const conversation of page) {
        expected.add(conversation.id);
        dispatch(storeConversation(conversation));
      }
      dispatch(chatListChanged({ activity: 'idle', error: null, cursor: continues ? cursor : cursorAfter(page) }));
    }

    return documents.watchList(recentChats(uid), take, (error) =>
      dispatch(chatListChanged({ error: describeFailure(error) })),
    );
  };

/** Fetches the next page, or the first if the listener has not managed to. */
export const fetchMoreChats =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const { activity, cursor } = selectChatsState(getState()).list;
    if (activity === 'paging') return;
    dispatch(chatListChanged({ activity: cursor ? 'paging' : activity, error: null }));
    try {
      const startAfter = cursor ? [storedTime(cursor.lastMessageAt ?? 0), cursor.id] : undefined;
      const page = await documents.list<Conversation>({ ...recentChats(selectViewerId(getState())), startAfter });
      for (const conversation of page) dispatch(storeConversation(conversation));
      dispatch(chatListChanged({ activity: 'idle', cursor: cursorAfter(page) }));
    } catch (error) {
      dispatch(chatListChanged({ activity, error: describeFailure(error) }));
    }
  };
