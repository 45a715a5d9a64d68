import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ScreenBody, Tabs } from '../../../components';
import type { Account } from '../../../features/accounts/types';
import { useSyncRefresh } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { AccountInsightsTab } from '../../insights/AccountInsightsTab';
import { AccountObjectivesTab } from '../../objectives/AccountObjectivesTab';
import { AccountShelfTab } from '../../shelf/AccountShelfTab';
import type { AccountProps } from './AccountProps';
import { ActivityTab } from './ActivityTab';
import { OverviewTab } from './OverviewTab';

const TAB_NAMES = ['overview', 'activity', 'objectives', 'shelf', 'insights'] as const;
export type AccountTab = (typeof TAB_NAMES)[number];

const TAB_COMPONENTS: Record<AccountTab, ComponentType<AccountProps>> = {
  overview: OverviewTab,
  activity: ActivityTab,
  objectives: AccountObjectivesTab,
  shelf: AccountShelfTab,
  insights: AccountInsightsTab,
};

/** Returns the line below an account's name: channel, tier and last visit. */
export function useAccountSummary({ channel, tier, lastVisitAt }: Account): string {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const lastVisit = lastVisitAt
    ? t('accounts.lastVisit', { date: formatRelativeDay(lastVisitAt) })
    : t('accounts.status.never');
  return [t(`common.channels.${channel}`), t('common.tier', { tier }), lastVisit].join(' · ');
}

export interface AccountTabsProps extends AccountProps {
  /** An unknown name, as from an edited URL, shows the overview. */
  tab: string | undefined;
  onTabChange: (tab: AccountTab) => void;
}

export function AccountTabs({ account, tab, onTabChange }: AccountTabsProps) {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const currentTab = TAB_NAMES.find(name => name === tab) ?? 'overview';
  const TabContent = TAB_COMPONENTS[currentTab];
  return (
    <>
      <Tabs
        options={TAB_NAMES.map(name => ({ value: name, label: t(`accounts.tabs.${name}`) }))}
        value={currentTab}
        onChange={onTabChange}
      />
      <ScreenBody key={currentTab} width="wide" onRefresh={refreshRecords}>
        {account.archived && (
          <Notice
            tone="warning"
            icon="archive-outline"
            message={t('accounts.overview.archivedNotice')}
          />
        )}
        <TabContent account={account} />
      </ScreenBody>
    </>
  );
}
