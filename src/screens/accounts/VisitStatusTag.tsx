import { useTranslation } from 'react-i18next';

import { Tag } from '../../components';
import type { Account } from '../../features/accounts/types';
import { getVisitStatus, type VisitStatusContext } from '../../features/accounts/visitStatus';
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
    const date = formatRelativeDay(account.lastVisitAt);
    return status === 'recent'
      ? capitalizeFirst(date)
      : t('accounts.statusWithDate', { status: statusName, date });
  }

  return <Tag label={getLabel()} tone={VISIT_STATUS_TONES[status]} />;
}
