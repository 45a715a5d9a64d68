import { mdiLinkVariantOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Message } from './Message';

export function ExpiredMessage() {
  const { t } = useTranslation();
  return <Message icon={mdiLinkVariantOff} text={t('dashboards.expired')} />;
}
