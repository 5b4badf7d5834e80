import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageUrls } from '@/domain/chat/calls';
import { type Message, type MessageBody, refOf } from '@/domain/chat/message';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { PreparedMedia } from '@/lib/media/prepared';
import type { MediaFile } from '@/lib/services/mediaStore';
import { rootReducer } from '@/lib/store/rootReducer';
import type { AppThunk, RootState } from '@/lib/store/store';

/** A bubble crops a picture that is narrower or wider than this. The full-screen view shows all of it. */
const ASPECTS = { narrowest: 0.7, widest: 1.8 };

export const bubbleAspect = (aspect = 1): number => Math.min(ASPECTS.widest, Math.max(ASPECTS.narrowest, aspect));

/** A message whose files are still on the device. */
export interface Attachment {
  body: MessageBody;
  file: MediaFile;
  thumbnail: MediaFile | null;
}

/** `id` becomes the message's. */
export interface Upload extends Attachment {
  id: string;
  conversationId: string;
  startedAt: number;
  /** The share sent so far. */
  progress: number;
  failure: string | null;
}

export type FileUrls = Omit<MessageUrls, 'lastsMs'>;

export function attachmentOf({ type, width, height, durationSec, thumbnail, ...file }: PreparedMedia): Attachment {
  const aspect = bubbleAspect(width / height);
  return {
    file,
    thumbnail,
    body: type === 'photo' ? { kind: 'image', aspect } : { kind: 'video', aspect, durationSec },
  };
}

const slice = createSlice({
  name: 'chatFiles',
  initialState: { uploads: [] as Upload[], urls: {} as Record<string, FileUrls & { goodUntil: number }> },
  reducers: {
    uploadAdded({ uploads, urls }, { payload }: PayloadAction<Upload>) {
      if (uploads.some(({ id }) => id === payload.id)) return;
      uploads.push(payload);
      urls[payload.id] = { url: payload.file.uri, thumbUrl: payload.thumbnail?.uri ?? null, goodUntil: Infinity };
    },
    uploadChanged({ uploads }, { payload }: PayloadAction<Pick<Upload, 'id' | 'progress' | 'failure'>>) {
      const upload = uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadEnded(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ id }) => id !== payload);
    },
    urlsReceived({ urls }, { payload: { id, ...found } }: PayloadAction<FileUrls & { id: string; goodUntil: number }>) {
      urls[id] = found;
    },
  },
  selectors: { selectUploads: ({ uploads }) => uploads, selectUrls: ({ urls }) => urls },
}).injectInto(rootReducer);

export const { uploadAdded, uploadChanged, uploadEnded } = slice.actions;
export const selectUploads: (state: object) => Upload[] = slice.selectors.selectUploads;

export const selectUploadsIn: (state: RootState, chatId: string) => Upload[] = createSelector(
  [(state: RootState) => selectUploads(state), (_: RootState, id: string) => id],
  (uploads, id) => uploads.filter(({ conversationId }) => conversationId === id),
);

/** Where a message's files can be loaded from. Others' files get expiring URLs, once the server has checked who asks. */
export const fetchUrls =
  (message: Message): AppThunk<Promise<FileUrls>> =>
  async (dispatch, getState, { call, clock, media }) => {
    const { id, senderId, mediaKey, thumbKey } = message;
    const known = slice.selectors.selectUrls(getState() as object)[id];
    if (known && known.goodUntil > clock.now()) return known;
    if (media && mediaKey && senderId === selectViewerId(getState()))
      return { url: await media.urlFor(mediaKey), thumbUrl: thumbKey ? await media.urlFor(thumbKey) : null };

    const { lastsMs, ...urls } = await call('getMessageUrls', refOf(message));
    // Half its life is left over for playing to the end.
    dispatch(slice.actions.urlsReceived({ id, ...urls, goodUntil: clock.now() + lastsMs / 2 }));
    return urls;
  };
