import moment from 'moment';

import type { RecordOf } from '../../sync';

export type Notification = RecordOf<'notifications'>;

export const NOTIFICATION_TYPES: Notification['type'][] = [
  'objective',
  'visit',
  'insight',
  'document',
  'system',
];

/** The number of calendar days in each period, today included. */
const PERIOD_DAYS = { today: 1, week: 7, month: 30 };

export type Period = keyof typeof PERIOD_DAYS;

export interface NotificationFilter {
  type: Notification['type'] | null;
  isUnreadOnly: boolean;
  period: Period | null;
}

export const NO_FILTER: NotificationFilter = { type: null, isUnreadOnly: false, period: null };

/** Returns the notifications that match `filter`, newest first. */
export function filterNotifications(
  notifications: readonly Notification[],
  { type, isUnreadOnly, period }: NotificationFilter,
): Notification[] {
  const earliestTime = period
    ? moment()
        .startOf('day')
        .subtract(PERIOD_DAYS[period] - 1, 'days')
        .valueOf()
    : -Infinity;
  return notifications
    .filter(notification => type === null || notification.type === type)
    .filter(notification => !isUnreadOnly || !notification.read)
    .filter(notification => Date.parse(notification.createdAt) >= earliestTime)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
