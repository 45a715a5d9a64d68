import {
  mdiClipboardCheckOutline,
  mdiMapMarkerRadiusOutline,
  mdiPresentation,
  mdiTarget,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { ReportQuery } from '../../../src/features/dashboards/view';
import {
  useGetExecutionReportQuery,
  type ExecutionFiguresRead,
  type ObjectiveRankRead,
  type UsageCount,
} from '../../../src/services/generatedApi';
import { BarCard } from '../components/BarCard';
import { BreakdownTable } from '../components/BreakdownTable';
import { ReportState } from '../components/ReportState';
import { CountDetail, Stat, StatDetail, StatRow } from '../components/Stat';
import { usePage } from '../PageContext';
import { useColumns } from './useColumns';

export function ExecutionReport({ query }: { query: ReportQuery }) {
  const { t } = useTranslation();
  const { formats, palette } = usePage();
  const columns = useColumns();
  const listBars = (items: UsageCount[], color: string) =>
    items.map(({ id, name, count }) => ({
      key: id,
      name,
      value: count,
      text: formats.formatCount(count),
      color,
    }));
  const result = useGetExecutionReportQuery(query);
  return (
    <ReportState result={result}>
      {report => (
        <>
          <ExecutionStats totals={report.totals} />
          <ObjectivesCard objectives={report.objectives} />
          <BarCard
            title={t('dashboards.cards.surveys')}
            span="half"
            bars={listBars(report.surveys, palette.series[2])}
            emptyIcon={mdiClipboardCheckOutline}
            emptyText={t('dashboards.empty.surveys')}
          />
          <BarCard
            title={t('dashboards.cards.documents')}
            span="half"
            bars={listBars(report.documents, palette.series[1])}
            emptyIcon={mdiPresentation}
            emptyText={t('dashboards.empty.documents')}
          />
          <BreakdownTable report={report} columns={columns.execution} />
        </>
      )}
    </ReportState>
  );
}

function ExecutionStats({ totals }: { totals: ExecutionFiguresRead }) {
  const { t } = useTranslation();
  const { formatCount, formatDuration, formatRate } = usePage().formats;
  const { objectivesDone, coverage, presentationCount, presentationSeconds } = totals;
  return (
    <StatRow>
      <Stat
        icon={mdiTarget}
        tone="primary"
        label={t('dashboards.measures.objectivesDone')}
        value={objectivesDone === null ? null : formatRate(objectivesDone)}
      >
        <CountDetail name="done" count={totals.doneObjectiveCount} />
        <CountDetail
          name="remaining"
          count={totals.eligibleObjectiveCount - totals.doneObjectiveCount}
        />
      </Stat>
      <Stat
        icon={mdiClipboardCheckOutline}
        tone="success"
        label={t('dashboards.measures.surveysSubmitted')}
        value={formatCount(totals.surveyCount)}
      >
        <StatDetail label={t('dashboards.details.onVisitsAndCalls')} />
      </Stat>
      <Stat
        icon={mdiPresentation}
        tone="gold"
        label={t('dashboards.measures.presentations')}
        value={formatCount(presentationCount)}
      >
        <StatDetail
          value={formatDuration(presentationCount && presentationSeconds / presentationCount)}
          label={t('dashboards.details.onAverage')}
        />
      </Stat>
      <Stat
        icon={mdiMapMarkerRadiusOutline}
        tone="primary"
        label={t('dashboards.measures.coverageToday')}
        value={coverage === null ? null : formatRate(coverage)}
      >
        <CountDetail name="covered" count={totals.coveredAccountCount} />
        <CountDetail
          name="overdue"
          count={totals.activeAccountCount - totals.coveredAccountCount}
        />
      </Stat>
    </StatRow>
  );
}

function ObjectivesCard({ objectives }: { objectives: ObjectiveRankRead[] }) {
  const { t } = useTranslation();
  const { formats, palette, openObjective } = usePage();
  return (
    <BarCard
      title={t('dashboards.cards.objectives')}
      span="full"
      caption={t('dashboards.cards.objectivesCaption')}
      maximum={1}
      bars={objectives.map(objective => ({
        key: objective.id,
        name: objective.name,
        value: objective.objectivesDone ?? 0,
        text: formats.formatRate(objective.objectivesDone),
        detail: t('dashboards.partOfTotal', {
          part: formats.formatCount(objective.doneObjectiveCount),
          total: formats.formatCount(objective.eligibleObjectiveCount),
        }),
        color: palette.accent,
        onClick: () => openObjective(objective.id),
      }))}
      emptyIcon={mdiTarget}
      emptyText={t('dashboards.empty.objectives')}
    />
  );
}
