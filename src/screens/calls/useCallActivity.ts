import type { ActivityItem } from '../accounts/detail/ActivityItem';

export function useCallActivity(_accountId: string): ActivityItem[] {
  return [];
}
