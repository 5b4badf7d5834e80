import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from './entry';

/** A mirror of the outbox, from which screens draw whatever is still on its way. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as readonly OutboxEntry[],
  reducers: { outboxChanged: (_, { payload }: PayloadAction<readonly OutboxEntry[]>) => payload },
  selectors: { selectOutbox: (entries) => entries },
});

export const { outboxChanged } = outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;
