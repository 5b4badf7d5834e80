import type { Courier } from '@/lib/store/appFeature';
import type { AppThunk } from '@/lib/store/store';
import type { MessageRef } from '@/domain/chat/message';
import { MINUTE_MS } from '@/domain/time';
import type { Stop } from '@/lib/firebase/documents';

import { selectOutbox } from './outboxSlice';

type Discarded = { message: MessageRef } | { commentId: string };

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    takeBack: Discarded;
  }
}

export const TAKE_BACK_RETRY_MS = MINUTE_MS;

/**
 * Discards a queued message or comment. It may have arrived although no answer did, or be stalled on the way, so the
 * server is told too: it deletes what has arrived, and holds the id against what has not.
 */
export const takeBack =
  (entryId: string, discarded: Discarded): AppThunk =>
  (_dispatch, _getState, { outbox }) => {
    // In the entry's own lane it would wait behind failed ones, and set them going again.
    const id = `takeBack-${entryId}`;
    void outbox.add({ id, lane: id, kind: 'takeBack', payload: discarded });
    outbox.discard(entryId);
  };

export const takeBackCourier: Courier<'takeBack'> = {
  deliver:
    ({ payload }) =>
    async (_dispatch, _getState, { call }) => {
      if ('message' in payload) await call('deleteMessage', payload.message);
      else await call('deleteReelComment', { id: payload.commentId });
    },
  gaveUp:
    ({ id, state }) =>
    (_dispatch, _getState, { outbox }) => {
      if (state === 'refused') outbox.discard(id);
    },
};

/** No screen offers a Retry for these, and they fail just when a message has, so they are tried until they go. */
export const keepTakingBack =
  (): AppThunk<Stop> =>
  (_dispatch, getState, { outbox, subscribe }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const failedIds = (): string[] =>
      selectOutbox(getState()).flatMap(({ id, kind, state }) =>
        kind === 'takeBack' && state === 'failed' ? [id] : [],
      );

    function retry(): void {
      failedIds().forEach((id) => outbox.retry(id));
      timer = undefined;
    }

    retry();
    const unsubscribe = subscribe(() => {
      if (failedIds().length > 0) timer ??= setTimeout(retry, TAKE_BACK_RETRY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  };
