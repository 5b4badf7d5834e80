import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReelComment } from '@/domain/reels/reel';
import type { PreparedVideo } from '@/lib/media/prepared';
import { rootReducer } from '@/lib/store/rootReducer';

interface ReelsState {
  muted: boolean;
  /** The files of this run's uploads, by Reel, so that a retry from the profile needn't ask for one again. */
  videos: Record<string, PreparedVideo>;
  /** Comments posted or deleted on this device, which a page loaded earlier doesn't know of. */
  changedComments: Record<string, ReelComment>;
}

const slice = createSlice({
  name: 'reels',
  initialState: { muted: false, videos: {}, changedComments: {} } as ReelsState,
  reducers: {
    mutedChanged: (state, { payload }: PayloadAction<boolean>) => void (state.muted = payload),
    videoKept: (state, { payload }: PayloadAction<{ id: string; video: PreparedVideo }>) =>
      void (state.videos[payload.id] = payload.video),
    commentChanged: (state, { payload }: PayloadAction<ReelComment>) =>
      void (state.changedComments[payload.id] = payload),
  },
}).injectInto(rootReducer);

export const { mutedChanged, videoKept, commentChanged } = slice.actions;
export const selectReelsState: (state: object) => ReelsState = slice.selectSlice;
