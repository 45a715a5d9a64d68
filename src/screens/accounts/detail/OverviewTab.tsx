import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  Columns,
  DetailList,
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  Tag,
  Text,
} from '../../../components';
import { splitAddress } from '../../../features/accounts/address';
import { hasApproximateLocation } from '../../../features/accounts/types';
import { useExternalApps, useRecord, useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { LatestNote } from '../../notes/LatestNote';
import { AccountSalesOverview } from '../../sales/AccountSalesOverview';
import { AccountShelfStat } from '../../shelf/AccountShelfStat';
import { useVisitStatusContext } from '../useVisitStatusContext';
import { VisitStatusTag } from '../VisitStatusTag';
import type { AccountProps } from './AccountProps';
import { ContactsSection } from './ContactsSection';
import { NextSteps } from './NextSteps';

function AddressCard({ account }: AccountProps) {
  const { t } = useTranslation();
  const { openAddress } = useExternalApps();
  const distributorsById = useRecordsById('distributors');
  const { street, locality } = splitAddress(account.address);
  const names = account.distributorIds.flatMap(id => distributorsById[id]?.name ?? []).join(', ');
  return (
    <RowGroup>
      <ListRow
        icon="map-marker-outline"
        tone="neutral"
        title={street}
        subtitle={locality}
        trailing={<Icon name="open-in-new" />}
        onPress={() => openAddress(account.address)}
      >
        <Text variant="secondary">
          {names
            ? t('accounts.overview.servedBy', { names })
            : t('accounts.overview.noDistributor')}
        </Text>
        {hasApproximateLocation(account) && (
          <View className="mt-1">
            <Tag icon="map-marker-radius-outline" label={t('accounts.overview.approximatePin')} />
          </View>
        )}
      </ListRow>
    </RowGroup>
  );
}

export function OverviewTab({ account }: AccountProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const statusContext = useVisitStatusContext();
  const market = useRecord('markets', account.marketId);
  const owner = useRecord('users', account.ownerUserId);
  const intervalDays = statusContext.intervalDaysByTier[account.tier];
  return (
    <Columns>
      <Column>
        <AccountSalesOverview
          account={account}
          shelfStat={<AccountShelfStat account={account} />}
        />
        <AddressCard account={account} />
        <ContactsSection account={account} />
      </Column>
      <Column>
        <NextSteps account={account} />
        <LatestNote accountId={account.id} />
        <SectionTitle title={t('accounts.overview.details')} />
        <DetailList
          items={[
            {
              label: t('accounts.filters.status'),
              value: <VisitStatusTag account={account} statusContext={statusContext} />,
            },
            {
              label: t('accounts.fields.lastVisit'),
              value: account.lastVisitAt && formatDate(account.lastVisitAt, 'medium'),
            },
            {
              label: t('accounts.fields.tier'),
              value: `${account.tier} · ${t('accounts.overview.everyDays', { count: intervalDays })}`,
            },
            { label: t('accounts.fields.market'), value: market?.name },
            {
              label: t('accounts.fields.owner'),
              value: account.ownerUserId ? owner?.name : t('accounts.overview.unassigned'),
            },
            { label: t('accounts.fields.licenseNumber'), value: account.licenseNumber },
            { label: t('accounts.fields.externalId'), value: account.externalId },
          ]}
        />
      </Column>
    </Columns>
  );
}
