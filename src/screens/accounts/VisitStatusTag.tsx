import { useTranslation } from 'react-i18next';

import { Tag } from '../../components';
import type { Account } from '../../features/accounts/types';
import {
  countDaysSince,
  getLastVisitMs,
  getVisitStatus,
  type VisitStatusContext,
} from '../../features/accounts/visitStatus';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { VISIT_STATUS_TONES } from './accountAppearance';

interface VisitStatusTagProps {
  account: Account;
  statusContext: VisitStatusContext;
}

export function VisitStatusTag({ account, statusContext }: VisitStatusTagProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const status = getVisitStatus(account, statusContext);

  function getLabel(): string {
    const statusName = t(`accounts.status.${status}`);
    if (status === 'planned' || !account.lastVisitAt) return statusName;
    if (status === 'recent') return capitalizeFirst(formatRelativeDay(account.lastVisitAt));
    const count = countDaysSince(getLastVisitMs(account), statusContext.startOfTodayMs);
    return t('accounts.statusWithDays', { status: statusName, count });
  }

  return <Tag label={getLabel()} tone={VISIT_STATUS_TONES[status]} />;
}
