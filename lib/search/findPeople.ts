import { receive } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

/** The best matches for the start of a handle or name, as ids of stored users. */
export const findPeople =
  (query: string): AppThunk<Promise<string[]>> =>
  async (dispatch, _getState, { call }) =>
    (await dispatch(receive(call('searchPeople', { query, cursor: null })))).ids;
