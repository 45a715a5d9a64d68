import { useCallback } from 'react';

import { saveDraft, selectDraft } from '../sync';
import { useReportActivity } from './useActivity';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Holds unsaved input across a lock, a restart or a sign-out, for the current user only. `key` must
 * name everything that the draft belongs to, such as `survey/<visitId>/<surveyId>/<version>`.
 */
export function useDraft<Value>(key: string) {
  const dispatch = useAppDispatch();
  const reportActivity = useReportActivity();
  const draft = useAppSelector(state => selectDraft<Value>(state, key));

  const setDraft = useCallback(
    (value: Value) => {
      // Typing on a phone's keyboard produces no touch event in the app.
      reportActivity();
      dispatch(saveDraft(key, value));
    },
    [dispatch, key, reportActivity],
  );
  const clearDraft = useCallback(() => {
    dispatch(saveDraft(key, undefined));
  }, [dispatch, key]);

  return { draft, setDraft, clearDraft };
}
