import { selectIsOnline } from '../sync';
import { useAppSelector } from './useAppStore';

/** Returns whether the API was reachable at the last attempt. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
