import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, ListRow, RowGroup, Screen, SectionTitle, StatCard } from '../../components';
import { useOrg, useRecords, useSyncRefresh } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useBreakpoint } from '../../theme';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

function countActive(records: readonly { active: boolean }[]): number {
  return records.filter(record => record.active).length;
}

function OrgSummary() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { navigate } = useAppNavigation();
  const users = useRecords('users');
  const markets = useRecords('markets');
  const accounts = useRecords('accounts');
  const activeAccounts = accounts.filter(account => !account.archived);
  const unownedCount = activeAccounts.filter(account => !account.ownerUserId).length;
  const invitedCount = users.filter(user => user.status === 'invited').length;
  return (
    <View className="flex-row flex-wrap gap-3">
      <StatCard
        icon="account-group-outline"
        label={t('admin.hub.activeUsers')}
        value={formatNumber(users.filter(user => user.status === 'active').length)}
        details={[{ label: t('admin.hub.invitationCount', { count: invitedCount }) }]}
        onPress={() => navigate('AdminUsers')}
      />
      <StatCard
        icon="store-outline"
        tone="gold"
        label={t('admin.accounts')}
        value={formatNumber(activeAccounts.length)}
        details={[
          {
            label:
              unownedCount > 0
                ? t('admin.markets.unownedCount', { count: unownedCount })
                : t('admin.hub.inMarkets', { count: countActive(markets) }),
          },
        ]}
        onPress={() => navigate('AdminMarkets')}
      />
    </View>
  );
}

export function AdminScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { isMedium } = useBreakpoint();
  const org = useOrg();
  const pullChanges = useSyncRefresh();
  const distributorCount = countActive(useRecords('distributors'));
  const supplierCount = countActive(useRecords('suppliers'));
  const productCount = countActive(useRecords('products'));
  const columnClassName = isMedium ? 'flex-1 gap-3' : 'gap-3';

  return (
    <Screen
      title={t('common.navigation.sections.Admin')}
      hero={<Hero title={org.name} subtitle={t('admin.hub.subtitle')} />}
      width="wide"
      onRefresh={pullChanges}
    >
      <OrgSummary />
      <View className={isMedium ? 'flex-row gap-3' : 'gap-3'}>
        <View className={columnClassName}>
          <Section title={t('admin.hub.organization')}>
            <ListRow
              icon="account-group-outline"
              title={t('admin.users.title')}
              subtitle={t('admin.hub.users')}
              onPress={() => navigate('AdminUsers')}
            />
            <ListRow
              icon="map-outline"
              title={t('admin.markets.title')}
              subtitle={t('admin.hub.markets')}
              onPress={() => navigate('AdminMarkets')}
            />
            <ListRow
              icon="tune-variant"
              title={t('admin.settings.title')}
              subtitle={t('admin.hub.settings')}
              onPress={() => navigate('AdminSettings')}
            />
          </Section>
          <Section title={t('admin.hub.catalog')}>
            <ListRow
              icon="truck-outline"
              tone="gold"
              title={t('admin.distributors.title')}
              subtitle={t('admin.distributorCount', { count: distributorCount })}
              onPress={() => navigate('AdminDistributors')}
            />
            <ListRow
              icon="factory"
              tone="gold"
              title={t('admin.suppliers.title')}
              subtitle={t('admin.supplierCount', { count: supplierCount })}
              onPress={() => navigate('AdminSuppliers')}
            />
            <ListRow
              icon="bottle-wine-outline"
              tone="gold"
              title={t('admin.products.title')}
              subtitle={t('admin.productCount', { count: productCount })}
              onPress={() => navigate('AdminProducts')}
            />
          </Section>
        </View>
        <View className={columnClassName}>
          <Section title={t('admin.hub.fieldWork')}>
            <ListRow
              icon="target"
              tone="success"
              title={t('common.navigation.sections.Objectives')}
              subtitle={t('admin.hub.objectives')}
              onPress={() => navigate('Objectives')}
            />
            <ListRow
              icon="clipboard-list-outline"
              tone="success"
              title={t('admin.hub.surveysTitle')}
              subtitle={t('admin.hub.surveys')}
              onPress={() => navigate('Surveys')}
            />
            <ListRow
              icon="presentation"
              tone="success"
              title={t('common.navigation.sections.Documents')}
              subtitle={t('admin.hub.documents')}
              onPress={() => navigate('Documents')}
            />
          </Section>
          <Section title={t('admin.hub.data')}>
            <ListRow
              icon="file-upload-outline"
              title={t('admin.hub.importTitle')}
              subtitle={t('admin.hub.import')}
              onPress={() => navigate('Imports')}
            />
          </Section>
        </View>
      </View>
    </Screen>
  );
}
