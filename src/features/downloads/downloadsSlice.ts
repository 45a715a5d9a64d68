import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../services/apiError';

export type Download =
  | { status: 'downloading'; progress: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; error: ApiError };

/** By file store key. A key without an entry has not been looked up since the app started. */
type DownloadsState = Record<string, Download | undefined>;

const initialState: DownloadsState = {};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadChanged(state, action: PayloadAction<{ key: string; download: Download }>) {
      state[action.payload.key] = action.payload.download;
    },
    fileRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});
