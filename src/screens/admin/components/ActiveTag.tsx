import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components';

export function ActiveTag({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  return isActive ? (
    <Tag tone="success" label={t('admin.active')} />
  ) : (
    <Tag icon="archive-outline" label={t('admin.inactive')} />
  );
}
