import { useEffect } from 'react';
import { useGetOverviewReportQuery } from '../../services/generatedApi';
import { useDataVersion } from './useDataVersion';
import { buildReportQuery, getToday, type DashboardView } from './view';

/** The dashboard view that the headline figures come from. */
export const HEADLINE_VIEW: DashboardView = { range: 'last30Days' };

/** Returns the query of the overview, which follows new data while `isActive`. Online only. */
export function useTeamHeadline(isActive = true) {
  const query = useGetOverviewReportQuery(buildReportQuery(HEADLINE_VIEW, getToday()));
  const dataVersion = useDataVersion(isActive);
  const { refetch } = query;
  useEffect(() => {
    if (dataVersion > 0) {
      refetch();
    }
  }, [dataVersion, refetch]);
  return query;
}
