import { describeFailure } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { newId } from '@/lib/device/ids';
import { abandonUpload, uploadMedia } from '@/lib/media/uploadMedia';
import type { AppThunk } from '@/lib/store/store';

import { type Attachment, selectUploads, type Upload, uploadAdded, uploadChanged, uploadEnded } from './attachments';
import { selectChat } from './chatsSlice';
import { sendMessage, warnOfUnsent } from './sendMessage';

const SAVED_UPLOADS = 'chatUploads';

const running = new Map<string, AbortController>();

const saveUploads =
  (): AppThunk =>
  (_dispatch, getState, { local }) => {
    // A browser's `blob:` address dies with its page.
    const lasting = selectUploads(getState()).filter(({ file }) => !file.uri.startsWith('blob:'));
    void local.writeValue(SAVED_UPLOADS, lasting.length > 0 ? lasting : null);
  };

/** Offers again whatever an earlier run did not finish. */
export const restoreUploads =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { local }) => {
    const uid = selectViewerId(getState());
    const saved = (await local.readValue<Upload[]>(SAVED_UPLOADS)) ?? [];
    if (selectViewerId(getState()) !== uid) return;
    for (const upload of saved) dispatch(uploadAdded({ ...upload, failure: 'The upload didn’t finish.' }));
  };

export const discardUpload =
  (id: string): AppThunk =>
  (dispatch) => {
    running.get(id)?.abort();
    dispatch(uploadEnded(id));
    dispatch(saveUploads());
  };

/** Uploads the files, then queues the message. A failure keeps them, with its reason, for another try. */
export const runUpload =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const find = (): Upload | undefined => selectUploads(getState()).find((upload) => upload.id === id);
    const upload = find();
    if (!upload || running.has(id)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => void dispatch(uploadChanged({ id, progress, failure: null }));
    running.set(id, controller);
    onProgress(0);

    let thumbKey: string | null = null;
    try {
      thumbKey = upload.thumbnail && (await dispatch(uploadMedia(upload.thumbnail, 'chat', { signal })));
      const mediaKey = await dispatch(uploadMedia(upload.file, 'chat', { signal, onProgress }));
      // It was discarded, or its sender signed out, as the last bytes went.
      if (!find()) return;
      dispatch(sendMessage(upload.conversationId, { ...upload.body, mediaKey, ...(thumbKey && { thumbKey }) }, id));
      dispatch(discardUpload(id));
    } catch (error) {
      if (thumbKey) dispatch(abandonUpload(thumbKey));
      if (find()) dispatch(warnOfUnsent(upload.conversationId));
      dispatch(uploadChanged({ id, progress: 0, failure: describeFailure(error) }));
    } finally {
      running.delete(id);
    }
  };

/** Puts an attachment in its chat, unsent, with Retry and Discard. Returns its id. */
export const holdAttachment =
  (conversationId: string, attachment: Attachment): AppThunk<string> =>
  (dispatch, getState, { clock }) => {
    const id = newId();
    // The chat is gone after a removal or a sign-out, and nothing of it may stay behind.
    if (!selectChat(getState(), conversationId)) return id;
    const failure = 'You left before sending this.';
    dispatch(uploadAdded({ ...attachment, id, conversationId, startedAt: clock.now(), progress: 0, failure }));
    dispatch(saveUploads());
    return id;
  };

export const sendAttachment =
  (conversationId: string, attachment: Attachment): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(runUpload(dispatch(holdAttachment(conversationId, attachment))));
