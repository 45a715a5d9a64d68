import { useTranslation } from 'react-i18next';

import type { FollowUp } from '../../features/calls/types';
import { useToday } from '../../hooks';
import { useFormatters } from '../../i18n';

/** Returns a function that gives the icon, tone and subtitle of a follow-up's row. */
export function useFollowUpAppearance() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  return ({ dueDate, text }: Pick<FollowUp, 'dueDate' | 'text'>) => {
    const date = formatRelativeDay(dueDate);
    return {
      icon: 'bell-ring-outline',
      tone: dueDate < today ? 'danger' : 'primary',
      subtitle: t('calls.followUps.summary', { text: text || t('calls.followUps.label'), date }),
    } as const;
  };
}
