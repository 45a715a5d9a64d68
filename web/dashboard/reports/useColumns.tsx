import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { dashboards } from '../../../src/i18n/en/dashboards';
import type {
  ExecutionFiguresRead,
  OverviewFiguresRead,
  SalesFigures,
  ShelfFiguresRead,
  TeamFiguresRead,
} from '../../../src/services/generatedApi';
import type { Column } from '../components/BreakdownTable';
import { Change } from '../components/Change';
import { calculateChange, NO_VALUE } from '../measureFormats';
import { usePage } from '../PageContext';
import { calculateShareChange } from './shelfCards';
import { useCasesLabel } from './salesCards';

type MeasureName = keyof typeof dashboards.measures;

/** Returns the columns of each report's breakdown. The first column is the default sort. */
export function useColumns() {
  const { t } = useTranslation();
  const { formats } = usePage();
  const { formatCount, formatCases, formatMoney, formatShare, formatRate } = formats;

  function define<Figures>(
    name: MeasureName,
    getValue: (figures: Figures) => number | null,
    renderValue: (value: number) => ReactNode = formatCount,
  ): Column<Figures> {
    return {
      title: t(`dashboards.measures.${name}`),
      getValue,
      render(figures) {
        const value = getValue(figures);
        return value === null ? <span className="muted">{NO_VALUE}</span> : renderValue(value);
      },
    };
  }

  const cases = {
    ...define<SalesFigures>('cases', figures => figures.cases, formatCases),
    title: useCasesLabel(),
  };
  const casesChange = define<SalesFigures>(
    'vsLastYear',
    figures => calculateChange(figures.cases, figures.lastYearCases),
    value => <Change value={value} />,
  );
  const accountsBuying = define<SalesFigures>('accountsBuying', figures => figures.accountsBuying);
  const share = define<ShelfFiguresRead>(
    'shareOfShelf',
    figures => figures.shareOfShelf,
    formatShare,
  );
  const objectivesDone = define<OverviewFiguresRead | ExecutionFiguresRead>(
    'objectivesDone',
    figures => figures.objectivesDone,
    formatRate,
  );
  const coverage = define<ExecutionFiguresRead | TeamFiguresRead>(
    'coverage',
    figures => figures.coverage,
    formatRate,
  );

  const overview: Column<OverviewFiguresRead>[] = [
    cases,
    casesChange,
    accountsBuying,
    share,
    objectivesDone,
    define('openActions', figures => figures.openActionCount),
  ];
  const sales: Column<SalesFigures>[] = [
    cases,
    casesChange,
    define('amount', figures => figures.amount, formatMoney),
    define('pointsOfDistribution', figures => figures.pointsOfDistribution),
    accountsBuying,
    define('newPlacements', figures => figures.newPlacements),
    define('lostPlacements', figures => figures.lostPlacements),
  ];
  const shelf: Column<ShelfFiguresRead>[] = [
    share,
    define('vsPreviousPeriod', calculateShareChange, value => (
      <Change value={value} unit="points" />
    )),
    define('facings', figures => figures.facings),
    define('totalFacings', figures => figures.totalFacings),
    define('accountsPhotographed', figures => figures.photographedAccountCount),
  ];
  const execution: Column<ExecutionFiguresRead>[] = [
    objectivesDone,
    define('surveysSubmitted', figures => figures.surveyCount),
    define('presentations', figures => figures.presentationCount),
    coverage,
    define('activeAccounts', figures => figures.activeAccountCount),
  ];
  const team: Column<TeamFiguresRead>[] = [
    define('visits', figures => figures.visitCount),
    define('visitsToPlan', figures => figures.visitsToPlan, formatRate),
    define('calls', figures => figures.callCount),
    define('timeInAccount', figures => figures.averageVisitSeconds, formats.formatDuration),
    define('flaggedCheckIns', figures => figures.flaggedVisitCount),
    define('actionsDone', figures => figures.doneActionCount),
    coverage,
  ];
  return { overview, sales, shelf, execution, team };
}
