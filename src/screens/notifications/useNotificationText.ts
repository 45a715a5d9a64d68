import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Notification } from '../../features/notifications/notificationFilter';
import { useFormatters } from '../../i18n';
import { en } from '../../i18n/en';

const PLAIN_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}/;

/**
 * Translates a notification. Any area can define `<area>.notifications.<code>.title` and `.body`;
 * the server's English text covers a code that this version of the app does not know.
 */
export function useNotificationText({ type, code, params, title, body }: Notification) {
  const { t, i18n } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();

  const formatParam = (value: unknown) => {
    if (typeof value === 'string' && INSTANT_PATTERN.test(value)) {
      return formatDateTime(value);
    }
    return typeof value === 'string' && PLAIN_DATE_PATTERN.test(value) ? formatDate(value) : value;
  };
  const values = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, formatParam(value)]),
  );
  // An insight's code is its kind, which can equal the code of another notification.
  const areas = Object.keys(en).filter(area => (area === 'insights') === (type === 'insight'));
  const translate = (part: 'title' | 'body') => {
    const key = areas
      .map(area => `${area}.notifications.${code}.${part}`)
      .find(candidate => i18n.exists(candidate, values));
    return key && String(t(key as ParseKeys, values));
  };
  return { title: translate('title') ?? title, body: translate('body') ?? body };
}
