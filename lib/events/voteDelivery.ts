import { type ReportVote, votePath, VOTING_LASTS_MS } from '@/domain/events/report';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { type QuerySpec, SERVER_TIME, type Stop, storedTime } from '@/lib/firebase/documents';
import type { Courier } from '@/lib/store/appFeature';
import { selectChirp } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';

import { type OwnVotes, selectVotes, votesHeard, voteSent, voteStored } from './votesSlice';

const SAVED_VOTES = 'reportVotes';

const saveVotes: AppThunk = (_dispatch, getState, { local }) =>
  void local.writeValue(SAVED_VOTES, selectVotes(getState()).stored);

export const voteCourier: Courier<'vote'> = {
  deliver:
    ({ payload: { chirpId, vote } }) =>
    async (dispatch, getState, { documents }) => {
      const userId = selectViewerId(getState());
      const report = selectChirp(getState(), chirpId);
      if (report) dispatch(voteSent({ report, sentAt: Date.now() }));

      const path = votePath(userId, chirpId);
      await (vote ? documents.merge(path, { userId, chirpId, vote, createdAt: SERVER_TIME }) : documents.remove(path));
      if (userId !== selectViewerId(getState())) return;
      dispatch(voteStored({ chirpId, vote }));
      dispatch(saveVotes);
    },
  gaveUp:
    ({ id, refusal }) =>
    (dispatch, _getState, { outbox }) => {
      outbox.discard(id);
      dispatch(toastError(refusal ? 'That report can’t take your answer any more.' : 'Couldn’t send your answer.'));
    },
};

/** One listener for all the viewer's votes that can still be changed, so that no list has to read them. */
export const watchOwnVotes =
  (uid: string): AppThunk<Stop> =>
  (dispatch, _getState, { documents, local, clock }) => {
    let wantsSaved = true;
    void local.readValue<OwnVotes>(SAVED_VOTES).then((saved) => saved && wantsSaved && dispatch(votesHeard(saved)));

    const recent: QuerySpec = {
      collection: 'reportVotes',
      where: [
        ['userId', '==', uid],
        ['createdAt', '>', storedTime(clock.now() - VOTING_LASTS_MS)],
      ],
      orderBy: [['createdAt', 'desc']],
    };
    const stop = documents.watchList<ReportVote>(recent, (votes) => {
      wantsSaved = false;
      dispatch(votesHeard(Object.fromEntries(votes.map(({ chirpId, vote }) => [chirpId, vote]))));
      dispatch(saveVotes);
    });
    return () => {
      wantsSaved = false;
      stop();
    };
  };
