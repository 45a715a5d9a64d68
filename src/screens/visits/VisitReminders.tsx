import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { getDayStops, selectPlan } from '../../features/plan/stops';
import { isLeftOpen, type Visit } from '../../features/visits/visits';
import { useAppSelector, useNow } from '../../hooks';
import { useFormatters } from '../../i18n';
import { toPlainDate } from '../../utils/plainDates';

const CLOCK_INTERVAL_MS = 60_000;

export function LeftOpenNotice({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  if (!isLeftOpen(visit, useNow(CLOCK_INTERVAL_MS))) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('visits.leftOpen.title')}
      message={t('visits.leftOpen.message', { date: formatRelativeDay(visit.checkInAt) })}
    />
  );
}

/** The note of the planned stop that `visit` carries out, if it has one. */
export function PlanNoteNotice({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const stops = getDayStops(useAppSelector(selectPlan), toPlainDate(visit.checkInAt));
  const note = stops.find(stop => stop.accountId === visit.accountId)?.note;
  if (!note) return null;
  return (
    <Notice tone="gold" icon="note-text-outline" title={t('visits.planNote')} message={note} />
  );
}
