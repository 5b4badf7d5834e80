import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { Notification } from '@/domain/notifications/notification';
import { rootReducer } from '@/lib/store/rootReducer';
import type { RootState } from '@/lib/store/store';

interface UnreadState {
  /** The newest unread entries, kept live whichever screen is open. */
  entries: readonly Notification[];
  listInFront: boolean;
}

const unreadSlice = createSlice({
  name: 'unreadNotifications',
  initialState: { entries: [], listInFront: false } as UnreadState,
  reducers: { unreadChanged: (state, { payload }: PayloadAction<Partial<UnreadState>>) => ({ ...state, ...payload }) },
});

const injected = unreadSlice.injectInto(rootReducer);

export const { unreadChanged } = unreadSlice.actions;
export const selectUnread = (state: RootState & Partial<WithSlice<typeof unreadSlice>>): UnreadState =>
  injected.selectSlice(state);
