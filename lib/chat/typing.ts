import { typingPath } from '@/domain/chat/conversation';
import { TYPING_EVERY_MS, TYPING_LASTS_MS } from '@/domain/chat/message';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { SERVER_TIME, type Stop } from '@/lib/firebase/documents';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import type { AppThunk } from '@/lib/store/store';

const MOST_TYPISTS = 5;

/** `conversations/{conversationId}/typing/{uid}`. */
export interface TypingSignal {
  id: string;
  at: number;
}

/** When each signal was last written, by a clock that the person cannot set. */
const signalledAt = new Map<string, number>();

export const signalTyping =
  (chatId: string): AppThunk =>
  (_dispatch, getState, { documents }) => {
    const path = `${typingPath(chatId)}/${selectViewerId(getState())}`;
    const sinceLast = performance.now() - (signalledAt.get(path) ?? -Infinity);
    if (sinceLast < TYPING_EVERY_MS || !selectIsOnline(getState())) return;
    signalledAt.set(path, performance.now());
    // A signal that is late is worth nothing, so it is not tried again.
    documents.merge(path, { at: SERVER_TIME }).catch(() => undefined);
  };

/** Reports the live signals. Each lasts from when it arrives, so neither device's clock has to be right. */
export const watchTyping =
  (chatId: string, onChange: (signals: TypingSignal[]) => void): AppThunk<Stop> =>
  (_dispatch, getState, { clock, documents }) => {
    const live = new Map<string, { signal: TypingSignal; timer: ReturnType<typeof setTimeout> }>();
    const report = (): void => onChange([...live.values()].map(({ signal }) => signal));
    let previous: TypingSignal[] | undefined;

    function end(id: string): void {
      clearTimeout(live.get(id)?.timer);
      live.delete(id);
      report();
    }

    function lifeLeft({ id, at }: TypingSignal): number {
      if (previous) return previous.some((old) => old.id === id && old.at === at) ? 0 : TYPING_LASTS_MS;
      // Only the clock can date a signal that was there already. If it is wrong, the next signal puts that right.
      return TYPING_LASTS_MS - Math.abs(clock.now() - at);
    }

    const query = { collection: typingPath(chatId), orderBy: [['at', 'desc']], limit: MOST_TYPISTS } as const;
    const stop = documents.watchList<TypingSignal>(query, (signals) => {
      for (const signal of signals) {
        const lastsMs = lifeLeft(signal);
        // When a member leaves, an old signal moves up into the page.
        const isOld = signal.at < (previous?.at(-1)?.at ?? 0);
        if (lastsMs <= 0 || isOld || signal.id === selectViewerId(getState())) continue;
        clearTimeout(live.get(signal.id)?.timer);
        live.set(signal.id, { signal, timer: setTimeout(() => end(signal.id), lastsMs) });
        report();
      }
      previous = signals;
    });
    return () => {
      stop();
      [...live.keys()].forEach(end);
    };
  };
