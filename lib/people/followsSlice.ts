import { createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '@/lib/account/sessionSlice';
import { markWritten } from '@/lib/marks/marksSlice';
import { bundleReceived } from '@/lib/store/actions';
import { rootReducer } from '@/lib/store/rootReducer';

interface FollowsState {
  /** The circle's `following`, as last heard. */
  confirmed: string[];
  /** Follows and unfollows that have left the outbox and that the circle does not show yet. */
  unconfirmed: Record<string, boolean>;
  /** Each person's followers, leaving out the viewer. Kept apart because most bundles bring a count without its mark. */
  otherFollowers: Record<string, number>;
}

/** Whom a mark follows, or null for any other kind of mark. */
export function followeeOf(markPath: string): string | null {
  return /^follows\/[^_]+_(.+)$/.exec(markPath)?.[1] ?? null;
}

const followsSlice = createSlice({
  name: 'follows',
  initialState: { confirmed: [], unconfirmed: {}, otherFollowers: {} } as FollowsState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(markWritten, ({ confirmed, unconfirmed }, { payload: { path, stored } }) => {
        const id = followeeOf(path);
        if (id && (id in unconfirmed || confirmed.includes(id) !== stored)) unconfirmed[id] = stored;
      })
      .addCase(accountChanged, (follows, { payload: { circle } }) => {
        const hasBecome = (id: string, on: boolean): boolean =>
          circle.following.includes(id) === on && follows.confirmed.includes(id) !== on;
        follows.unconfirmed = Object.fromEntries(
          Object.entries(follows.unconfirmed).filter(([id, on]) => !hasBecome(id, on) && !circle.blocked.includes(id)),
        );
        follows.confirmed = circle.following;
      })
      .addCase(bundleReceived, ({ otherFollowers }, { payload: { users = [], marks = {} } }) => {
        for (const [path, counted] of Object.entries(marks)) {
          const followeeId = followeeOf(path);
          const user = followeeId && users.find(({ id }) => id === followeeId);
          if (user) otherFollowers[user.id] = user.followerCount - Number(counted);
        }
      }),
}).injectInto(rootReducer);

export const selectFollows: (state: object) => FollowsState = followsSlice.selectSlice;
