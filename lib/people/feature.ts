// The slice must be in the store before the first follow is delivered.
import './followsSlice';

import { withChanges } from '@/domain/people/circle';
import { amendAccount } from '@/lib/account/session';
import { selectCircle } from '@/lib/account/sessionSlice';
import { markCourier } from '@/lib/marks/marks';
import type { AppFeature, Courier } from '@/lib/store/appFeature';

const blockCourier: Courier<'block'> = {
  deliver:
    (entry) =>
    async (dispatch, getState, { call }) => {
      const { userId } = entry.payload;
      await dispatch(markCourier.deliver({ ...entry, kind: 'mark' }));
      const { blocked } = await call('settleBlock', { userId });
      const circle = selectCircle(getState());
      const following = circle.following.filter((id) => !blocked || id !== userId);
      dispatch(
        amendAccount({ circle: { ...circle, following, blocked: withChanges(circle.blocked, [[userId, blocked]]) } }),
      );
    },
  gaveUp: (entry) => (dispatch) => markCourier.gaveUp && dispatch(markCourier.gaveUp({ ...entry, kind: 'mark' })),
};

export const people: AppFeature = { couriers: { block: blockCourier } };
