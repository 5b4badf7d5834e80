import { useMemo, useState } from 'react';

import { typingLine } from '@/domain/chat/wording';
import { selectBlocksLens } from '@/lib/people/lens';
import { selectIsForeground, selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector, useWatch } from '@/lib/store/hooks';

import { selectIsFrozen, selectMessages, selectPersonName } from './selectors';
import { type TypingSignal, watchTyping } from './typing';

/** "Ada is typing…", or nothing. */
export function useTypingLine(chatId: string): string {
  const [signals, setSignals] = useState<TypingSignal[]>([]);
  // A listener that outlived a lost connection would take the signals that it missed for new ones.
  const listens = useAppSelector(
    (state) => selectIsOnline(state) && selectIsForeground(state) && !selectIsFrozen(state, chatId),
  );
  useWatch(useMemo(() => (listens ? watchTyping(chatId, setSignals) : null), [chatId, listens]));

  return useAppSelector((state) => {
    const hasSinceSent = ({ id, at }: TypingSignal): boolean =>
      selectMessages(state, chatId).some(({ senderId, createdAt }) => senderId === id && createdAt >= at);
    const typists = signals.filter(
      (signal) => selectBlocksLens(state)({ authorId: signal.id }) && !hasSinceSent(signal),
    );
    return typingLine(typists.map(({ id }) => selectPersonName(state, id) || 'Someone'));
  });
}
