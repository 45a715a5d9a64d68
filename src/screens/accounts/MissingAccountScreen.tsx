import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { useOpenSection } from '../../navigation';

export function MissingAccountScreen() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return (
    <Screen title={t('accounts.detailTitle')}>
      <EmptyState
        icon="store-off-outline"
        title={t('accounts.empty.missingTitle')}
        message={t('accounts.empty.missingMessage')}
        action={{ label: t('accounts.empty.showAll'), onPress: () => openSection('Accounts') }}
      />
    </Screen>
  );
}
