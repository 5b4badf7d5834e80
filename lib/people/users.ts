import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import { bundleReceived } from '@/lib/store/actions';
import { selectUser } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

/** Fetches those of the profiles that the store does not hold yet. */
export const ensureUsers =
  (ids: Iterable<string | null | undefined>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const missing = distinct(ids).filter((id) => !selectUser(getState(), id));
    if (missing.length === 0) return;
    const users = await Promise.all(missing.map((id) => documents.get<User>(`users/${id}`)));
    dispatch(bundleReceived({ users: distinct(users) }));
  };
