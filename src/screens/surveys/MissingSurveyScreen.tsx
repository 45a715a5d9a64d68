import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';

export function MissingSurveyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('surveys.survey')}>
      <EmptyState
        icon="clipboard-off-outline"
        title={t('surveys.missing.title')}
        message={t('surveys.missing.message')}
      />
    </Screen>
  );
}
