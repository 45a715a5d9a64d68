import {
  combineReducers,
  configureStore,
  type ListenerMiddlewareInstance,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { identitySlice, type Identity } from '../features/auth/identitySlice';
import type { KeyValueStorage } from '../platform';
import { generatedApi } from '../services/generatedApi';
import type { SyncRootState } from '../sync';
import { syncSlice } from '../sync/syncSlice';
import type { Services } from '../sync/syncThunk';
import { persistedReducers, transientReducers } from './featureReducers';

const rootReducer = combineReducers({
  ...persistedReducers,
  ...transientReducers,
  identity: identitySlice.reducer,
  sync: syncSlice.reducer,
  [generatedApi.reducerPath]: generatedApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** Creates one user's store. Nothing in it outlives that user's session in memory. */
export function createStore(
  identity: Identity,
  storage: KeyValueStorage,
  services: Services,
  listeners: ListenerMiddlewareInstance<SyncRootState>,
) {
  const reducer = persistReducer<RootState>(
    {
      key: 'features',
      version: 1,
      storage,
      whitelist: Object.keys(persistedReducers),
      stateReconciler: autoMergeLevel2,
      // redux-persist treats a timeout as empty state and writes that back.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole replica on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(generatedApi.middleware),
  });
  store.dispatch(identitySlice.actions.identityLoaded(identity));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
