import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Badges {
  chats: number;
  notifications: number;
}

/** The unread counts on the tabs. Features report them here, so that drawing the tabs loads none of their code. */
export const badgesSlice = createSlice({
  name: 'badges',
  initialState: { chats: 0, notifications: 0 } as Badges,
  reducers: {
    badgesChanged: (badges, { payload }: PayloadAction<Partial<Badges>>) => void Object.assign(badges, payload),
  },
});

export const { badgesChanged } = badgesSlice.actions;
