import { useTranslation } from 'react-i18next';

import { useMergedRecords, useRecords } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useListPhoneCallsQuery } from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';
import type { ActivityItem } from '../accounts/detail/ActivityItem';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';

/** Returns the account's replicated calls and, when online, its latest `MAX_PAGE_SIZE` calls. */
export function useCallActivity(accountId: string): ActivityItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListPhoneCallsQuery({ accountId, limit: MAX_PAGE_SIZE });
  const replicated = useRecords('phoneCalls').filter(call => call.accountId === accountId);
  return useMergedRecords('phoneCalls', replicated, query.currentData?.items).map(call => ({
    id: call.id,
    occurredAt: call.calledAt,
    userId: call.userId,
    text: call.note,
    row: {
      ...OUTCOME_APPEARANCE[call.outcome],
      title: `${t('calls.call')} · ${t(`calls.outcomes.${call.outcome}`)}`,
      onPress: () => navigation.navigate('PhoneCall', { callId: call.id }),
    },
  }));
}
