import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import type { Objective } from '../../features/objectives/objectives';
import { useRecord, useToday } from '../../hooks';
import { useFormatters } from '../../i18n';
import { addDays } from '../../utils/plainDates';

const ENDING_SOON_DAYS = 6;

export const EVIDENCE_ICONS = {
  photo: 'camera-outline',
  yes_no: 'checkbox-marked-circle-outline',
  number: 'pound',
} as const satisfies Record<Objective['evidence'], IconName>;

export function isEndingSoon({ endDate }: Objective, today: string): boolean {
  return endDate >= today && endDate <= addDays(today, ENDING_SOON_DAYS);
}

export function useObjectiveText(objective: Objective) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatRelativeDay } = useFormatters();
  const today = useToday();
  const { evidence, target, startDate, endDate } = objective;

  function describeSchedule(): string {
    if (startDate > today) return t('objectives.starts', { date: formatDate(startDate) });
    if (endDate < today) return t('objectives.ended', { date: formatDate(endDate) });
    return isEndingSoon(objective, today)
      ? t('objectives.endsSoon', { day: formatRelativeDay(endDate) })
      : t('objectives.ends', { date: formatDate(endDate) });
  }

  return {
    supplierName: useRecord('suppliers', objective.supplierId)?.name,
    evidenceLabel:
      target === null
        ? t(`objectives.evidence.${evidence}`)
        : t('objectives.targetOf', { target: formatNumber(target, 4) }),
    schedule: describeSchedule(),
    isUrgent: isEndingSoon(objective, today),
  };
}
