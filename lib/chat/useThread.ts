import { useMemo, useState } from 'react';

import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { selectChat } from './chatsSlice';
import { fetchOlder } from './history';
import { selectUnread } from './selectors';

/** Where the unread messages began when the chat was opened. The line drawn there stays put while they are read. */
export function useFirstUnreadId(chatId: string): string | null {
  const [atOpening, setAtOpening] = useState<string | null>();
  const now = useAppSelector((state) => {
    const known = selectChat(state, chatId)?.receipts[selectViewerId(state)];
    return known && (selectUnread(state, chatId).at(-1)?.id ?? null);
  });
  if (atOpening === undefined && now !== undefined) setAtOpening(now);
  return atOpening ?? null;
}

interface OlderMessages {
  state: 'more' | 'loading' | 'failed' | 'none';
  load(): void;
}

export function useOlderMessages(chatId: string): OlderMessages {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const hasMore = useAppSelector((state) => selectChat(state, chatId)?.history?.reachedStart === false);
  const [progress, setProgress] = useState<OlderMessages['state']>('more');
  const state = hasMore ? progress : 'none';

  return useMemo(() => {
    function load(): void {
      if (state === 'none' || state === 'loading') return;
      if (!online) return setProgress('failed');
      setProgress('loading');
      dispatch(fetchOlder(chatId)).then(
        () => setProgress('more'),
        () => setProgress('failed'),
      );
    }
    return { state, load };
  }, [chatId, dispatch, online, state]);
}
