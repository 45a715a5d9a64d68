import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, RowGroup } from '../../../components';
import type { PhoneCall } from '../../../features/calls/types';
import { useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { OUTCOME_APPEARANCE } from '../outcomeAppearance';

export function LoggedCallRows({ calls }: { calls: PhoneCall[] }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const accountsById = useRecordsById('accounts');
  if (calls.length === 0) {
    return (
      <EmptyState
        icon="phone-log-outline"
        title={t('calls.list.noCallsToday')}
        message={t('calls.list.noCallsTodayMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {calls.map(call => (
        <ListRow
          key={call.id}
          {...OUTCOME_APPEARANCE[call.outcome]}
          title={accountsById[call.accountId]?.name ?? t('calls.call')}
          subtitle={`${t(`calls.outcomes.${call.outcome}`)} · ${formatTime(call.calledAt)}`}
          onPress={() => navigation.navigate('PhoneCall', { callId: call.id })}
        />
      ))}
    </RowGroup>
  );
}
