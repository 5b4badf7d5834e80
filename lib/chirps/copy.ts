import { setStringAsync } from 'expo-clipboard';

import { routes } from '@/domain/routes';
import type { AppThunk } from '@/lib/store/store';
import { toast, toastError } from '@/lib/store/toastsSlice';

export const copyText =
  (text: string, success: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const copied = await setStringAsync(text).catch(() => false);
    dispatch(copied ? toast(success) : toastError('Couldn’t copy that.'));
  };

export const copyChirpLink =
  (chirpId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { webUrl }) =>
    dispatch(copyText(webUrl + routes.chirp(chirpId), 'Link copied'));
