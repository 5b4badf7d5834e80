import type { Amendment } from '@/domain/events/calls';
import { tidyText } from '@/domain/text/graphemes';
import type { OutboxEntry } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { bundleReceived } from '@/lib/store/actions';
import type { Courier } from '@/lib/store/appFeature';
import { selectChirp } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';
import { toast, toastError } from '@/lib/store/toastsSlice';

import { amendmentLane } from './queued';

type AmendmentKind = 'correction' | 'resolution';

const entryId = (kind: AmendmentKind, chirpId: string): string => `${kind}-${chirpId}`;

/** The draft stays until the server has the correction, so a refusal loses nothing. */
export const correctionDraftKey = (chirpId: string): string => `correction:${chirpId}`;

export function selectIsQueued(state: RootState, kind: AmendmentKind, chirpId: string): boolean {
  return selectOutbox(state).some(({ id }) => id === entryId(kind, chirpId));
}

export const correctChirp =
  (chirpId: string, text: string): AppThunk =>
  (_dispatch, _getState, { outbox }) => {
    const payload = { chirpId, text: tidyText(text) };
    void outbox.add({ id: entryId('correction', chirpId), lane: amendmentLane(chirpId), kind: 'correction', payload });
  };

export const resolveReport =
  (chirpId: string): AppThunk =>
  (_dispatch, _getState, { outbox }) => {
    const payload = { chirpId };
    void outbox.add({ id: entryId('resolution', chirpId), lane: amendmentLane(chirpId), kind: 'resolution', payload });
  };

const storeAmendment =
  (chirpId: string, amendment: Amendment, success: string): AppThunk =>
  (dispatch, getState) => {
    const chirp = selectChirp(getState(), chirpId);
    if (chirp?.status === 'visible') dispatch(bundleReceived({ chirps: [{ ...chirp, ...amendment }] }));
    dispatch(toast(success));
  };

const giveUp =
  (failure: string) =>
  ({ id, refusal }: OutboxEntry): AppThunk =>
  (dispatch, _getState, { outbox }) => {
    outbox.discard(id);
    dispatch(toastError(`${failure} ${refusal?.message ?? 'Try again.'}`));
  };

export const correctionCourier: Courier<'correction'> = {
  deliver:
    ({ payload }) =>
    async (dispatch, _getState, { call, local }) => {
      dispatch(storeAmendment(payload.chirpId, await call('correctChirp', payload), 'Correction added'));
      void local.writeValue(correctionDraftKey(payload.chirpId), null);
    },
  gaveUp: giveUp('Your correction wasn’t added.'),
};

export const resolutionCourier: Courier<'resolution'> = {
  deliver:
    ({ payload }) =>
    async (dispatch, _getState, { call }) => {
      dispatch(storeAmendment(payload.chirpId, await call('resolveReport', payload), 'Report marked resolved'));
    },
  gaveUp: giveUp('Your report wasn’t marked resolved.'),
};
