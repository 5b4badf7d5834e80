import { setStringAsync } from 'expo-clipboard';

import { shareLink } from '@/lib/device/shareLink';

import type { AppThunk } from './store';
import { toast, toastError } from './toastsSlice';

export const copyText =
  (text: string, success: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const copied = await setStringAsync(text).catch(() => false);
    dispatch(copied ? toast(success) : toastError('Couldn’t copy that.'));
  };

/** Copies a link to one of the app's screens. */
export const copyPath =
  (path: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { webUrl }) =>
    dispatch(copyText(webUrl + path, 'Link copied'));

/** Shares such a link, or copies it where there is no share sheet. */
export const sharePath =
  (path: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { webUrl }) => {
    if (!(await shareLink(webUrl + path))) await dispatch(copyPath(path));
  };
