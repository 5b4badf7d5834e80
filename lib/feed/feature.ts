import type { AppFeature } from '@/lib/store/appFeature';

import { checkSavedChirps } from './checkFeed';
import { keepFeedSaved, restoreSavedFeed } from './savedFeed';

export const feed: AppFeature = {
  watch: () => (dispatch) => {
    void dispatch(restoreSavedFeed()).then((rows) => (rows.length > 0 ? dispatch(checkSavedChirps()) : null));
    return dispatch(keepFeedSaved());
  },
};
