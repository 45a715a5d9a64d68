import type { ReportQuery } from '../../../src/features/dashboards/view';
import { useGetOverviewReportQuery } from '../../../src/services/generatedApi';
import { BreakdownTable } from '../components/BreakdownTable';
import { ReportState } from '../components/ReportState';
import { StatDetail, StatRow } from '../components/Stat';
import { usePage } from '../PageContext';
import { CasesStat, DistributionStat, SalesTrendCard } from './salesCards';
import { ShareStat, SupplierShareCard } from './shelfCards';
import { useColumns } from './useColumns';
import { VisitsToPlanStat } from './VisitsToPlanStat';

export function OverviewReport({ query }: { query: ReportQuery }) {
  const { formats } = usePage();
  const columns = useColumns();
  const result = useGetOverviewReportQuery(query);
  return (
    <ReportState result={result}>
      {report => (
        <>
          <StatRow>
            <CasesStat
              totals={report.totals}
              detail={<StatDetail value={formats.formatShortMoney(report.totals.amount)} />}
            />
            <DistributionStat totals={report.totals} />
            <ShareStat totals={report.totals} />
            <VisitsToPlanStat totals={report.totals} />
          </StatRow>
          <SalesTrendCard report={report} span="wide" />
          <SupplierShareCard report={report} />
          <BreakdownTable report={report} columns={columns.overview} />
        </>
      )}
    </ReportState>
  );
}
