import { forgetThisDevice } from '@/lib/notifications/device';
import type { AppThunk } from '@/lib/store/store';

import { endSession } from './session';

export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(forgetThisDevice());
  await dispatch(endSession());
};

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    await call('deleteAccount', {});
    await dispatch(endSession());
  };
