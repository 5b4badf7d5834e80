import { useCallback, useState } from 'react';

import { describeFailure } from '@/domain/refusal';

import { useAppDispatch } from './hooks';
import type { AppThunk } from './store';
import { toast, toastError } from './toastsSlice';

/** Runs something that needs the server now, and says so if it fails. Resolves to whether it worked. */
export const attempt =
  (work: AppThunk<Promise<unknown>>, success?: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await dispatch(work);
      if (success) dispatch(toast(success));
      return true;
    } catch (error) {
      dispatch(toastError(describeFailure(error)));
      return false;
    }
  };

/** `attempt`, with a flag for a button's spinner. */
export function useAttempt(): [run: (...args: Parameters<typeof attempt>) => Promise<boolean>, busy: boolean] {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const run = useCallback(
    (...args: Parameters<typeof attempt>) => {
      setBusy(true);
      return dispatch(attempt(...args)).finally(() => setBusy(false));
    },
    [dispatch],
  );
  return [run, busy];
}
