import type { SyncRootState } from './selectors';
import { syncActions } from './syncSlice';
import type { SyncThunk } from './syncThunk';

export function selectDraft<Value>(state: SyncRootState, key: string): Value | undefined {
  return state.sync.drafts[key] as Value | undefined;
}

/**
 * Sets the draft `key` to a JSON value, or removes it if `value` is undefined. Every change is
 * written through, because a killed process gets no lifecycle event to save on.
 */
export function saveDraft(key: string, value: unknown): SyncThunk {
  return async (dispatch, _getState, { syncStorage, platform }) => {
    dispatch(
      value === undefined
        ? syncActions.draftRemoved(key)
        : syncActions.draftChanged({ key, value }),
    );
    try {
      await syncStorage.saveDraft(key, value);
    } catch (error) {
      platform.crashReporter.recordError(new Error(`Draft was not stored: ${error}`));
    }
  };
}
