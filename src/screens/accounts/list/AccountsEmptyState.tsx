import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useCurrentUser, useRecords } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';

interface AccountsEmptyStateProps {
  hasAnyAccount: boolean;
  onReset: () => void;
}

export function AccountsEmptyState({ hasAnyAccount, onReset }: AccountsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const { isAdmin } = useCurrentUser();
  const hasMarket = useRecords('markets').some(market => market.active);

  if (hasAnyAccount) {
    return (
      <EmptyState
        icon="store-search-outline"
        title={t('accounts.empty.noMatchesTitle')}
        message={t('accounts.empty.noMatchesMessage')}
        action={{ label: t('accounts.empty.reset'), variant: 'secondary', onPress: onReset }}
      />
    );
  }
  if (!hasMarket) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('accounts.empty.noMarketsTitle')}
        message={t(isAdmin ? 'accounts.empty.noMarketsAdmin' : 'accounts.empty.noMarketsRep')}
        action={
          isAdmin
            ? {
                label: t('accounts.empty.addMarket'),
                onPress: () => navigation.navigate('AdminMarkets'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <EmptyState
      icon="store-plus-outline"
      title={t('accounts.empty.noAccountsTitle')}
      message={t('accounts.empty.noAccountsMessage')}
      action={{
        label: t('accounts.empty.addAccount'),
        onPress: () => navigation.navigate('AccountForm'),
      }}
    >
      {isAdmin && (
        <Button
          variant="text"
          label={t('accounts.empty.importAccounts')}
          onPress={() => navigation.navigate('Imports', { kind: 'accounts' })}
        />
      )}
    </EmptyState>
  );
}
