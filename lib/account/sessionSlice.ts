import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AccountView } from '@/domain/account/account';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { sessionEnded } from '@/lib/store/actions';

/** `unreachable` is signed in, with no saved account and no way to fetch it. */
export type SessionPhase = 'starting' | 'signedOut' | 'unreachable' | 'onboarding' | 'member';

interface SessionState {
  phase: SessionPhase;
  account: AccountView | null;
  /** After someone signs out, the next person must not be taken to the screen that they left. */
  endedOnPurpose: boolean;
}

const initialState: SessionState = { phase: 'starting', account: null, endedOnPurpose: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    phaseChanged(session, { payload }: PayloadAction<Exclude<SessionPhase, 'member'>>) {
      session.phase = payload;
      session.account = null;
    },
    accountChanged: (_, { payload }: PayloadAction<AccountView>) => ({
      ...initialState,
      phase: 'member' as const,
      account: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (_, { payload }) => ({
      phase: 'signedOut',
      account: null,
      endedOnPurpose: payload.onPurpose,
    })),
  selectors: {
    selectPhase: (session) => session.phase,
    selectAccount: (session) => session.account,
    /** Empty only while the members' screens are closing after a sign-out. */
    selectViewerId: (session) => session.account?.user.id ?? '',
    selectViewer: (session) => session.account?.user,
    selectCircle: (session) => session.account?.circle ?? EMPTY_CIRCLE,
  },
});

export const { phaseChanged, accountChanged } = sessionSlice.actions;
export const { selectPhase, selectAccount, selectViewerId, selectViewer, selectCircle } = sessionSlice.selectors;
