import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@suindara/shared/schemas/member';

import type { StorageErrorCode } from '../storage/storage-error';

export interface SessionState {
  /** `open`: the user's local database is open. */
  status: 'loading' | 'signedOut' | 'noCompany' | 'open' | 'storageError';
  user: User | null;
  hasToken: boolean;
  /** The user was removed from their company, and the device has erased its data. */
  wasRemoved: boolean;
  storageErrorCode: StorageErrorCode | null;
}

const initialState: SessionState = {
  status: 'loading',
  user: null,
  hasToken: false,
  wasRemoved: false,
  storageErrorCode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionClosed: () => initialState,
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { sessionClosed, sessionChanged } = sessionSlice.actions;
