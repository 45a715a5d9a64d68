import { mdiMapMarkerCheckOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { OverviewFiguresRead, TeamFiguresRead } from '../../../src/services/generatedApi';
import { CountDetail, Stat } from '../components/Stat';
import { usePage } from '../PageContext';

export function VisitsToPlanStat({ totals }: { totals: OverviewFiguresRead | TeamFiguresRead }) {
  const { t } = useTranslation();
  const { formats } = usePage();
  return (
    <Stat
      icon={mdiMapMarkerCheckOutline}
      tone="primary"
      label={t('dashboards.measures.visitsToPlan')}
      value={totals.visitsToPlan === null ? null : formats.formatRate(totals.visitsToPlan)}
    >
      <CountDetail name="visits" count={totals.visitCount} />
      <CountDetail name="flagged" count={totals.flaggedVisitCount} />
    </Stat>
  );
}
