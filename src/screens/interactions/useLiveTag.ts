import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useDataVersion } from '../../features/dashboards/useDataVersion';
import { useAppDispatch, useSyncRefresh } from '../../hooks';
import { generatedApi } from '../../services/generatedApi';

/**
 * Refetches the queries of `tag` shortly after the server's data changes, while the screen is
 * focused. Returns the screen's `onRefresh`.
 */
export function useLiveTag(tag: 'objectives' | 'surveys' | 'visits') {
  const dispatch = useAppDispatch();
  const refreshRecords = useSyncRefresh();
  const dataVersion = useDataVersion(useIsFocused());
  const refetchQueries = useCallback(
    () => dispatch(generatedApi.util.invalidateTags([tag])),
    [dispatch, tag],
  );
  useEffect(() => {
    if (dataVersion > 0) refetchQueries();
  }, [dataVersion, refetchQueries]);

  return () => {
    refetchQueries();
    return refreshRecords();
  };
}
