import { useMemo } from 'react';

import { normalizeHandle } from '@/domain/account/handle';
import type { User } from '@/domain/people/user';
import { receive, selectUser } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';
import { type Loaded, useLoad } from '@/lib/store/usePages';

export interface Profile extends Pick<Loaded<unknown>, 'error' | 'retry'> {
  handle: string;
  /** Null when nobody has the handle, and undefined until that is known. */
  user: User | null | undefined;
  /** False while `user` is only what the device already held. */
  confirmed: boolean;
}

const loadProfile =
  (handle: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { call }) =>
    (await dispatch(receive(call('getProfile', { handle })))).userId;

/** The person behind a handle as it stands in a link. One whom the store holds shows at once, and offline. */
export function useProfile(typed: string): Profile {
  const handle = normalizeHandle(typed);
  const { value: userId, error, retry } = useLoad(useMemo(() => loadProfile(handle), [handle]));
  const user = useAppSelector((state) => {
    if (userId === undefined) return Object.values(state.entities.users).find((held) => held.handle === handle);
    return userId === null ? null : selectUser(state, userId);
  });
  return { handle, user, confirmed: userId !== undefined, error, retry };
}
