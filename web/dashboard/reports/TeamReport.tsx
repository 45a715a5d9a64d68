import { mdiClockOutline, mdiLightbulbOnOutline, mdiPhoneOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { ReportQuery } from '../../../src/features/dashboards/view';
import {
  useGetTeamReportQuery,
  type TeamFiguresRead,
  type TeamReportRead as Report,
} from '../../../src/services/generatedApi';
import { BreakdownTable } from '../components/BreakdownTable';
import { ReportState } from '../components/ReportState';
import { Stat, StatDetail, StatRow } from '../components/Stat';
import { TrendCard } from '../components/TrendCard';
import { usePage } from '../PageContext';
import { useColumns } from './useColumns';
import { VisitsToPlanStat } from './VisitsToPlanStat';

const SECONDS_PER_HOUR = 3600;

export function TeamReport({ query }: { query: ReportQuery }) {
  const columns = useColumns();
  const result = useGetTeamReportQuery(query);
  return (
    <ReportState result={result}>
      {report => (
        <>
          <TeamStats totals={report.totals} />
          <VisitTrendCard report={report} />
          <BreakdownTable report={report} columns={columns.team} />
        </>
      )}
    </ReportState>
  );
}

function TeamStats({ totals }: { totals: TeamFiguresRead }) {
  const { t } = useTranslation();
  const { formatCount, formatDuration, formatNumber } = usePage().formats;
  const { averageVisitSeconds } = totals;
  const renderHours = (seconds: number) => (
    <StatDetail
      value={t('dashboards.hours', { value: formatNumber(seconds / SECONDS_PER_HOUR, 1) })}
      label={t('dashboards.details.inTotal')}
    />
  );
  return (
    <StatRow>
      <VisitsToPlanStat totals={totals} />
      <Stat
        icon={mdiClockOutline}
        tone="gold"
        label={t('dashboards.measures.timeInAccount')}
        value={averageVisitSeconds === null ? null : formatDuration(averageVisitSeconds)}
      >
        {renderHours(totals.visitSeconds)}
      </Stat>
      <Stat
        icon={mdiPhoneOutline}
        tone="primary"
        label={t('dashboards.measures.calls')}
        value={formatCount(totals.callCount)}
      >
        {renderHours(totals.callSeconds)}
      </Stat>
      <Stat
        icon={mdiLightbulbOnOutline}
        tone="success"
        label={t('dashboards.measures.actionsDone')}
        value={formatCount(totals.doneActionCount)}
      >
        <StatDetail label={t('dashboards.details.nextBestActions')} />
      </Stat>
    </StatRow>
  );
}

function VisitTrendCard({ report: { period, visitTrend } }: { report: Report }) {
  const { t } = useTranslation();
  const { formats, palette } = usePage();
  return (
    <TrendCard
      title={t(`dashboards.visitsBy.${period.interval}`)}
      span="full"
      interval={period.interval}
      buckets={visitTrend}
      series={[
        {
          name: t('dashboards.completed'),
          shape: 'bar',
          color: palette.accent,
          values: visitTrend.map(point => point.visitCount),
        },
        {
          name: t('dashboards.planned'),
          shape: 'bar',
          color: palette.comparison,
          values: visitTrend.map(point => point.plannedVisitCount),
        },
      ]}
      emptyText={t('dashboards.empty.visits')}
      isCount
      formatValue={formats.formatCount}
      formatAxisValue={formats.formatCompact}
    />
  );
}
