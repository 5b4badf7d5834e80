import type { ReelForm } from '@/domain/reels/calls';
import { Refusal } from '@/domain/refusal';
import type { PreparedVideo } from '@/lib/media/prepared';
import { UPLOAD_NEEDS_CONNECTION, uploadMedia } from '@/lib/media/uploadMedia';
import type { UploadOptions } from '@/lib/services/mediaStore';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { receive, selectReel } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

import { amendReel } from './reels';
import { videoKept } from './reelsSlice';

/** Posts a Reel. After a failure it is left as failed, with its caption, and the same `id` tries it again. */
export const postReel =
  (id: string, form: ReelForm, video: PreparedVideo, { onProgress, signal }: UploadOptions): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    if (!selectIsOnline(getState())) throw new Refusal('failed-precondition', UPLOAD_NEEDS_CONNECTION);
    await dispatch(
      receive(call('startReel', { id, ...form, durationSec: video.durationSec, portrait: video.height > video.width })),
    );
    // An earlier try got through, and only its answer was lost.
    if (selectReel(getState(), id)?.status === 'ready') return;

    dispatch(videoKept({ id, video }));
    try {
      const videoKey = await dispatch(uploadMedia(video, 'reel', { onProgress, signal }));
      const thumbKey = await dispatch(uploadMedia(video.thumbnail, 'thumb', { signal }));
      await dispatch(receive(call('finishReel', { id, videoKey, thumbKey })));
    } catch (error) {
      dispatch(amendReel(id, () => ({ status: 'failed' })));
      // If the server can't be told, it finds the Reel abandoned.
      await call('failReel', { id }).catch(() => undefined);
      throw error;
    }
  };
