import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClasses, ListRow, Tag, Text } from '../../../components';
import { splitAddress } from '../../../features/accounts/address';
import { hasApproximateLocation, type Account } from '../../../features/accounts/types';
import type { VisitStatusContext } from '../../../features/accounts/visitStatus';
import { useAppSelector } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { Coordinates } from '../../../platform';
import { selectUnsyncedIds } from '../../../sync';
import { computeDistanceM } from '../../../utils/geo';
import { CHANNEL_ICONS } from '../accountAppearance';
import { VisitStatusTag } from '../VisitStatusTag';

export interface AccountRowProps {
  account: Account;
  statusContext: VisitStatusContext;
  position: Coordinates | null;
  isSelected?: boolean;
  onOpen: (accountId: string) => void;
}

export const AccountRow = memo(function AccountCard({
  account,
  statusContext,
  position,
  isSelected,
  onOpen,
}: AccountRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isUnsynced = useAppSelector(state => selectUnsyncedIds(state).has(account.id));
  const { street, city } = splitAddress(account.address);
  const distance = position && (
    <Text variant="secondaryStrong" color="muted">
      {`${hasApproximateLocation(account) ? '~' : ''}${formatDistance(computeDistanceM(position, account))}`}
    </Text>
  );
  return (
    <View
      className={joinClasses(
        'overflow-hidden rounded-card border bg-card',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <ListRow
        icon={CHANNEL_ICONS[account.channel]}
        title={account.name}
        subtitle={[street, city].filter(Boolean).join(', ')}
        trailing={distance}
        isSelected={isSelected}
        onPress={() => onOpen(account.id)}
        testID="account-row"
      >
        <View className="mt-1 flex-row flex-wrap gap-1">
          <Tag
            label={t('common.tier', { tier: account.tier })}
            tone={account.tier === 'A' ? 'gold' : 'neutral'}
          />
          {account.archived ? (
            <Tag label={t('accounts.archivedTag')} icon="archive-outline" />
          ) : (
            <VisitStatusTag account={account} statusContext={statusContext} />
          )}
          {isUnsynced && <Tag label={t('accounts.notSynced')} icon="cloud-upload-outline" />}
        </View>
      </ListRow>
    </View>
  );
});
