import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Platform } from '../platform';
import type { ApiClient } from '../services/ApiClient';
import type { SyncRootState } from './selectors';
import type { SyncStorage } from './storage/SyncStorage';

/** The extra argument of every thunk. Each signed-in user has their own. */
export interface Services {
  apiClient: ApiClient;
  syncStorage: SyncStorage;
  platform: Platform;
}

export type SyncThunk<Result = Promise<void>> = ThunkAction<
  Result,
  SyncRootState,
  Services,
  UnknownAction
>;
