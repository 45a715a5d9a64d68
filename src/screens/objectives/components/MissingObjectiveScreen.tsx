import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';

export function MissingObjectiveScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('objectives.objective')}>
      <EmptyState
        icon="target"
        title={t('objectives.missing.title')}
        message={t('objectives.missing.message')}
      />
    </Screen>
  );
}
