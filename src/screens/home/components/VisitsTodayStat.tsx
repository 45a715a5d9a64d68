import { useTranslation } from 'react-i18next';

import { StatCard } from '../../../components';
import { measureStopsM } from '../../../features/plan/dayRoute';
import { useFormatters } from '../../../i18n';
import { useOpenSection } from '../../../navigation';
import type { Workday } from '../useWorkday';

export function VisitsTodayStat({
  workday: { date, stops, unplannedVisits },
}: {
  workday: Workday;
}) {
  const { t } = useTranslation();
  const { formatNumber, formatDistance } = useFormatters();
  const openSection = useOpenSection();
  const remainingCount = stops.filter(stop => !stop.completedVisit).length;
  const total = stops.length + unplannedVisits.length;
  const hasPlan = stops.length > 0;
  const planDetails = [
    { value: formatNumber(remainingCount), label: t('home.toGo') },
    ...(stops.length > 1 ? [{ value: formatDistance(measureStopsM(stops)) }] : []),
  ];
  return (
    <StatCard
      label={t('home.visits.label')}
      icon="map-marker-check-outline"
      value={
        hasPlan
          ? t('home.visits.progress', { done: total - remainingCount, total })
          : formatNumber(total)
      }
      details={hasPlan ? planDetails : [{ label: t('home.visits.noPlan') }]}
      onPress={() => openSection('Plan', { date })}
    />
  );
}
