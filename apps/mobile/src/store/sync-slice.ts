import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_STATE, type SyncState } from '../sync/sync-state';
import { sessionClosed } from './session-slice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    syncStateChanged(state, { payload }: PayloadAction<SyncState>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => INITIAL_SYNC_STATE),
});

export const { syncStateChanged } = syncSlice.actions;
