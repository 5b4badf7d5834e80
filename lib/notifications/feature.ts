import type { AppFeature } from '@/lib/store/appFeature';

import { watchPushes } from './watchPushes';
import { watchUnread } from './watchUnread';

export const notifications: AppFeature = {
  watch: (uid) => (dispatch) => {
    const stops = [dispatch(watchUnread(uid)), ...dispatch(watchPushes(uid))];
    return () => stops.forEach((stop) => stop());
  },
};
