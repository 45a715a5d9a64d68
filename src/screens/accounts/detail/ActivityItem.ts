import type { ListRowProps } from '../../../components';

/** A row of an account's Activity tab. */
export interface ActivityItem {
  id: string;
  occurredAt: string;
  /** The tab adds the date and this user's name. */
  userId: string | null;
  row: Pick<ListRowProps, 'title' | 'icon' | 'tone' | 'trailing' | 'actions' | 'onPress'>;
  /** Free text below the row's title, such as a note. */
  text?: string | null;
}

export function sortNewestFirst(items: readonly ActivityItem[]): ActivityItem[] {
  return [...items].sort(
    (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );
}
