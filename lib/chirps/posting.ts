import { tidyText } from '@/domain/text/graphemes';
import { newId } from '@/lib/device/ids';
import type { AppThunk } from '@/lib/store/store';

import type { ChirpDraft } from './draft';

/** One lane for all of a person's Chirps, so that they appear in the order in which they were written. */
const CHIRP_LANE = 'chirps';

/** Queues a Chirp, which shows at once. Returns its id: a new one also when it takes a refused entry's place. */
export const postChirp =
  (draft: ChirpDraft, refusedId?: string): AppThunk<string> =>
  (dispatch, _getState, { outbox }) => {
    const id = newId();
    const payload = { ...draft, text: tidyText(draft.text), town: draft.isReport ? draft.town : null };
    void outbox.add({ id, lane: CHIRP_LANE, kind: 'chirp', payload });
    if (refusedId) dispatch(discardChirp(refusedId));
    return id;
  };

export const retryChirp =
  (id: string): AppThunk =>
  (_dispatch, _getState, { outbox }) =>
    outbox.retry(id);

/** Shows as deleted at once, also offline. If the server can't do it, the Chirp comes back. */
export const deleteChirp =
  (chirpId: string): AppThunk =>
  (_dispatch, _getState, { outbox }) => {
    const id = `delete-${chirpId}`;
    void outbox.add({ id, lane: id, kind: 'chirpDeletion', payload: { chirpId } });
  };

export const discardChirp =
  (id: string): AppThunk =>
  (dispatch, _getState, { outbox }) => {
    // It may have arrived although no answer did. Even if it was refused, an earlier try may still be on its way.
    dispatch(deleteChirp(id));
    outbox.discard(id);
  };
