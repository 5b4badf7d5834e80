import type { Chirp } from '@/domain/chirps/chirp';
import { type Vote, votesFor } from '@/domain/events/report';
import { newId } from '@/lib/device/ids';
import { isOfKind } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import type { AppThunk, RootState } from '@/lib/store/store';

import { selectVotes } from './votesSlice';

const laneOf = (chirpId: string): string => `vote-${chirpId}`;

/** The viewer's answer to a report. One still in the outbox wins, so a tap shows at once and a refusal undoes it. */
export function selectOwnVote(state: RootState, chirpId: string): Vote | null {
  const queued = selectOutbox(state).findLast(({ lane }) => lane === laneOf(chirpId));
  return queued && isOfKind(queued, 'vote') ? queued.payload.vote : (selectVotes(state).stored[chirpId] ?? null);
}

/** The server's total, put right for what the viewer has done since. */
export function selectVoteCount(state: RootState, report: Chirp, vote: Vote): number {
  const { stored, stale } = selectVotes(state);
  const { counted } = stale[report.id] ?? { counted: stored[report.id] };
  const own = Number(selectOwnVote(state, report.id) === vote);
  return Math.max(own, votesFor(report, vote) + own - Number(counted === vote));
}

/** Gives an answer in place of any other, or takes it back if it is the viewer's already. */
export const toggleVote =
  (chirpId: string, answer: Vote): AppThunk =>
  (_dispatch, getState, { outbox }) => {
    const vote = selectOwnVote(getState(), chirpId) === answer ? null : answer;
    void outbox.add({ id: newId(), lane: laneOf(chirpId), kind: 'vote', payload: { chirpId, vote } });
  };
