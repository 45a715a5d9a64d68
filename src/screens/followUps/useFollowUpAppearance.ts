import { useTranslation } from 'react-i18next';

import type { FollowUp } from '../../features/calls/types';
import { useToday } from '../../hooks';
import { useFormatters } from '../../i18n';

/** Returns a function that gives the icon, tone, overline and subtitle of a follow-up's row. */
export function useFollowUpAppearance() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  return ({ dueDate, text }: FollowUp) => {
    const date = formatRelativeDay(dueDate);
    const isOverdue = dueDate < today;
    return {
      icon: 'bell-ring-outline',
      tone: isOverdue ? 'danger' : 'primary',
      overline: t(isOverdue ? 'calls.followUps.overdue' : 'calls.followUps.due', { date }),
      subtitle: text || t('calls.followUps.untitled'),
    } as const;
  };
}
