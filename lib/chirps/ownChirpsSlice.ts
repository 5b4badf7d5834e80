import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '@/lib/store/rootReducer';

/** What the viewer has done in this run, which lists that were loaded earlier don't know of. Newest first. */
interface OwnChirps {
  postedIds: string[];
  /** Those posted since the feed was last refreshed. */
  pinnedIds: string[];
  /** Keeps an answer that was already on its way from bringing a deleted Chirp back. */
  deletedIds: string[];
}

const ownChirpsSlice = createSlice({
  name: 'ownChirps',
  initialState: { postedIds: [], pinnedIds: [], deletedIds: [] } as OwnChirps,
  reducers: {
    chirpPosted(own, { payload: id }: PayloadAction<string>) {
      own.postedIds.unshift(id);
      own.pinnedIds.unshift(id);
    },
    chirpDeleted: (own, { payload: id }: PayloadAction<string>) => void own.deletedIds.unshift(id),
    deliveredChirpsForgotten: (own) => void (own.pinnedIds = []),
  },
}).injectInto(rootReducer);

export const { chirpPosted, chirpDeleted, deliveredChirpsForgotten } = ownChirpsSlice.actions;
export const selectOwnChirps: (state: object) => OwnChirps = ownChirpsSlice.selectSlice;
