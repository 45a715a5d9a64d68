import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useIsOnline } from '../../../hooks';

/** Admin reads from the replica, but its writes are online-only. */
export function ReadOnlyNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice tone="warning" icon="cloud-off-outline" message={t('admin.offline')} />
  );
}
