import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useCurrentUser } from '../../hooks';
import { useAppNavigation, useOpenSection } from '../../navigation';

export function NoInsights() {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentUser();
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  return (
    <EmptyState
      icon="lightbulb-on-outline"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
      action={{ label: t('insights.empty.action'), onPress: () => openSection('Accounts') }}
    >
      {isAdmin && (
        <Button
          variant="text"
          label={t('imports.kinds.sales.action')}
          onPress={() => navigation.navigate('Imports', { kind: 'sales' })}
        />
      )}
    </EmptyState>
  );
}

export function NoMatchingInsights({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('insights.empty.filteredTitle')}
      message={t('insights.empty.filteredMessage')}
      action={{ label: t('insights.empty.showAll'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
