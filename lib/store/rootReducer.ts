import { combineSlices } from '@reduxjs/toolkit';

import { sessionSlice } from '@/lib/account/sessionSlice';
import { marksSlice } from '@/lib/marks/marksSlice';
import { outboxSlice } from '@/lib/outbox/outboxSlice';

import { badgesSlice } from './badgesSlice';
import { deviceSlice } from './deviceSlice';
import { entitiesReducer } from './entities';
import { toastsSlice } from './toastsSlice';

/** The slices that every screen needs. A feature's own slice joins when its code loads: `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(sessionSlice, marksSlice, outboxSlice, badgesSlice, deviceSlice, toastsSlice, {
  entities: entitiesReducer,
});
