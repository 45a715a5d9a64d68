import { useTranslation } from 'react-i18next';

import { SectionTitle, StatCard } from '../../../components';
import { useFormatters } from '../../../i18n';
import { useAppNavigation, useOpenSection } from '../../../navigation';
import { CallListRows } from '../../calls/components/CallListRows';
import { useCallList } from '../../calls/useCallList';

const VISIBLE_CALL_COUNT = 5;

export function CallsTodayStat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openSection = useOpenSection();
  const { entries, callsToday } = useCallList();
  const orderCount = callsToday.filter(call => call.outcome === 'order_placed').length;
  return (
    <StatCard
      label={t('home.calls.label')}
      icon="phone-outline"
      value={formatNumber(callsToday.length)}
      details={[
        { value: formatNumber(entries.length), label: t('home.toGo') },
        { value: formatNumber(orderCount), label: t('home.calls.orders', { count: orderCount }) },
      ]}
      onPress={() => openSection('Calls')}
    />
  );
}

export function TodayCalls() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  const { entries } = useCallList();
  return (
    <>
      <SectionTitle
        title={t('home.calls.title')}
        action={{ label: t('home.calls.openList'), onPress: () => openSection('Calls') }}
      />
      <CallListRows
        isCompact
        entries={entries.slice(0, VISIBLE_CALL_COUNT)}
        onOpen={accountId => navigation.navigate('AccountDetail', { accountId })}
      />
    </>
  );
}
