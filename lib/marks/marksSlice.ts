import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '@/domain/time';
import { bundleReceived } from '@/lib/store/actions';

/** How long after a write the server may still answer without it: counters and caches follow by trigger. */
const SETTLING_MS = 5 * SECOND_MS;

export interface MarkState {
  /** Whether the document exists, as far as this device knows. */
  stored: boolean;
  /** Whether the count that came with the target includes it. */
  counted: boolean;
  /** When this device last wrote it. */
  writtenAt: number;
}

export const marksSlice = createSlice({
  name: 'marks',
  initialState: {} as Record<string, MarkState>,
  reducers: {
    markWritten: {
      prepare: (path: string, stored: boolean) => ({ payload: { path, stored, writtenAt: Date.now() } }),
      reducer(
        marks,
        { payload: { path, ...written } }: PayloadAction<{ path: string; stored: boolean; writtenAt: number }>,
      ) {
        marks[path] = { counted: marks[path]?.counted ?? !written.stored, ...written };
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(bundleReceived, (marks, { payload, meta }) => {
      for (const [path, exists] of Object.entries(payload.marks ?? {})) {
        const known = marks[path];
        if (known && known.writtenAt > meta.askedAt - SETTLING_MS) known.counted = exists;
        else marks[path] = { stored: exists, counted: exists, writtenAt: 0 };
      }
    }),
});

export const { markWritten } = marksSlice.actions;
