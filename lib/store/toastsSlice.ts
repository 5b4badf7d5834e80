import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  id: string;
  message: string;
  tone: 'plain' | 'error';
  /** An app path that a tap on the toast opens. */
  href?: string;
}

const show = (_: Toast | null, { payload }: PayloadAction<Toast>): Toast => payload;

export const toastsSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toast: {
      prepare: (message: string, href?: string) => ({
        payload: { id: nanoid(), message, href, tone: 'plain' as const },
      }),
      reducer: show,
    },
    toastError: {
      prepare: (message: string) => ({ payload: { id: nanoid(), message, tone: 'error' as const } }),
      reducer: show,
    },
    toastEnded: () => null,
  },
});

export const { toast, toastError, toastEnded } = toastsSlice.actions;
