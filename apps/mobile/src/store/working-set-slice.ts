import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WorkingSet } from '../sync/view/working-set';
import { sessionClosed } from './session-slice';

/** The engine's working set, replaced whole: its parts are immutable and shared between versions. */
export const workingSetSlice = createSlice({
  name: 'workingSet',
  initialState: null as WorkingSet | null,
  reducers: {
    // Immer skips a frozen value. Otherwise it would walk every row of every table.
    workingSetChanged: (_state, { payload }: PayloadAction<WorkingSet>) => Object.freeze(payload),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => null),
});

export const { workingSetChanged } = workingSetSlice.actions;
