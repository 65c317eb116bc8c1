import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { sessionSlice } from './session-slice';
import { type DataServices, StoreRuntime } from './store-runtime';
import { syncSlice } from './sync-slice';
import { workingSetSlice } from './working-set-slice';

const rootReducer = combineSlices(sessionSlice, syncSlice, workingSetSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreRuntime, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreRuntime,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store is idle until `startSession` is dispatched. */
export function createAppStore(services: DataServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The working set holds Maps with thousands of rows, which these tools walk at every action.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: new StoreRuntime(services) },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
