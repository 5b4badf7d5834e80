import type { AppFeature } from '@/lib/store/appFeature';

import { checkFeed } from './checkFeed';
import { keepFeedSaved, restoreSavedFeed } from './savedFeed';

export const feed: AppFeature = {
  watch: () => (dispatch) => {
    void dispatch(restoreSavedFeed()).then((rows) => (rows.length > 0 ? dispatch(checkFeed('forYou')) : null));
    return dispatch(keepFeedSaved());
  },
};
