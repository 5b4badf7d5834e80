import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Chirp } from '@/domain/chirps/chirp';
import { type Vote, votesFor } from '@/domain/events/report';
import { SECOND_MS } from '@/domain/time';
import { bundleReceived } from '@/lib/store/actions';
import { rootReducer } from '@/lib/store/rootReducer';

/** By then totals include a vote even if they look the same, because someone else's has cancelled it out. */
const COUNTED_WITHIN_MS = 30 * SECOND_MS;

export type OwnVotes = Record<string, Vote | null>;

/** A report's totals from before the viewer's latest vote. */
interface StaleTotals {
  totals: string;
  /** The vote of theirs that those totals include. */
  counted: Vote | null;
  sentAt: number;
}

interface VotesState {
  /** The viewer's votes that the server has, by report. */
  stored: OwnVotes;
  stale: Record<string, StaleTotals | undefined>;
}

const totalsOf = (chirp: Chirp): string => `${votesFor(chirp, 'confirm')}:${votesFor(chirp, 'dispute')}`;

const votesSlice = createSlice({
  name: 'reportVotes',
  initialState: { stored: {}, stale: {} } as VotesState,
  reducers: {
    votesHeard: (votes, { payload }: PayloadAction<OwnVotes>) => void (votes.stored = payload),
    voteSent({ stored, stale }, { payload: { report, sentAt } }: PayloadAction<{ report: Chirp; sentAt: number }>) {
      stale[report.id] = { totals: totalsOf(report), counted: stored[report.id] ?? null, ...stale[report.id], sentAt };
    },
    voteStored({ stored }, { payload: { chirpId, vote } }: PayloadAction<{ chirpId: string; vote: Vote | null }>) {
      stored[chirpId] = vote;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(bundleReceived, ({ stale }, { payload: { chirps = [] }, meta: { askedAt } }) => {
      for (const chirp of chirps) {
        const held = stale[chirp.id];
        if (held && (held.totals !== totalsOf(chirp) || askedAt > held.sentAt + COUNTED_WITHIN_MS))
          stale[chirp.id] = undefined;
      }
    }),
}).injectInto(rootReducer);

export const { votesHeard, voteSent, voteStored } = votesSlice.actions;
export const selectVotes: (state: object) => VotesState = votesSlice.selectSlice;
