import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { selectIsForeground, selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { markRead } from './entries';
import type { EntryGroup } from './rows';
import { selectUnread, unreadChanged } from './unreadSlice';

/**
 * Marks everything read while the list is in front, and remembers what was unread, for its tint. The tint lasts through
 * opening other rows, and ends when the person goes anywhere else.
 */
export function useNewEntries(): { newIds: ReadonlySet<string>; onOpen(group: EntryGroup): void } {
  const dispatch = useAppDispatch();
  const unread = useAppSelector((state) => selectUnread(state).entries);
  const present = useAppSelector((state) => selectIsForeground(state) && selectIsOnline(state));
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const leftByRow = useRef(false);

  useFocusEffect(
    useCallback(() => {
      leftByRow.current = false;
      dispatch(unreadChanged({ listInFront: true }));
      return () => {
        dispatch(unreadChanged({ listInFront: false }));
        if (!leftByRow.current) setNewIds(new Set());
      };
    }, [dispatch]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!present || unread.length === 0) return;
      const ids = unread.map(({ id }) => id);
      setNewIds((earlier) => new Set([...earlier, ...ids]));
      dispatch(markRead(ids));
    }, [dispatch, present, unread]),
  );

  const onOpen = useCallback(({ entries }: EntryGroup) => {
    leftByRow.current = true;
    setNewIds((earlier) => new Set([...earlier].filter((id) => !entries.some((entry) => entry.id === id))));
  }, []);

  return { newIds, onOpen };
}
