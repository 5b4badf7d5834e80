import { copyText } from '@/lib/chirps/copy';
import { shareLink } from '@/lib/device/shareLink';

import type { AppThunk } from './store';

/** Shares a link to one of the app's screens, or copies it where there is no share sheet. */
export const sharePath =
  (path: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { webUrl }) => {
    if (!(await shareLink(webUrl + path))) await dispatch(copyText(webUrl + path, 'Link copied'));
  };
