import { useTranslation } from 'react-i18next';

import type { PhoneCall } from '../../features/calls/types';
import { useAppNavigation } from '../../navigation';
import type { ActivityItem } from '../accounts/detail/ActivityItem';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';

/** Returns a function that describes a call as an activity row. */
export function useCallItem(): (call: PhoneCall) => ActivityItem {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return ({ id, calledAt, userId, note, outcome }) => ({
    id,
    occurredAt: calledAt,
    userId,
    text: note,
    row: {
      ...OUTCOME_APPEARANCE[outcome],
      title: `${t('calls.call')} · ${t(`calls.outcomes.${outcome}`)}`,
      onPress: () => navigation.navigate('PhoneCall', { callId: id }),
    },
  });
}
