import { routes } from '@/domain/routes';
import { copyText } from '@/lib/chirps/copy';
import { shareLink } from '@/lib/device/shareLink';
import type { AppThunk } from '@/lib/store/store';

export const shareProfile =
  (handle: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { webUrl }) => {
    const url = webUrl + routes.profile(handle);
    if (!(await shareLink(url))) await dispatch(copyText(url, 'Link copied'));
  };
