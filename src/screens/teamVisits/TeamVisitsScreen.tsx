import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SelectChip,
} from '../../components';
import { resolveDates, type DashboardView } from '../../features/dashboards/view';
import {
  useTeamVisitPagesInfiniteQuery,
  type TeamVisitFilters,
} from '../../features/visits/teamVisitsApi';
import { useRecordOptions, useToday } from '../../hooks';
import { useBreakpoint } from '../../theme';
import { addDays } from '../../utils/plainDates';
import { DateRangeChip } from '../dashboards/components/DateRangeChip';
import { ExportSheet } from '../imports/ExportSheet';
import { LoadMoreButton } from '../interactions/LoadMoreButton';
import { useLiveTag } from '../interactions/useLiveTag';
import { VisitDays, VisitTable } from './visitLists';

const STATUSES = ['completed', 'open', 'abandoned'] as const;

export function TeamVisitsScreen() {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const refreshVisits = useLiveTag('visits');
  const userOptions = useRecordOptions('users');
  const marketOptions = useRecordOptions('markets');
  const [period, setPeriod] = useState<DashboardView>({ range: 'last30Days' });
  const [filters, setFilters] = useState<TeamVisitFilters>({});
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { startDate, endDate } = resolveDates(period, useToday());
  const params = {
    ...filters,
    since: moment(startDate).toISOString(),
    before: moment(addDays(endDate, 1)).toISOString(),
  };
  const query = useTeamVisitPagesInfiniteQuery(params);
  const changeFilters = (changes: TeamVisitFilters) => setFilters({ ...filters, ...changes });
  const hasFilters = Object.values(filters).some(Boolean);
  const VisitList = isWide ? VisitTable : VisitDays;

  const emptyState = (
    <EmptyState
      icon="map-marker-check-outline"
      title={t(hasFilters ? 'teamVisits.noMatchesTitle' : 'teamVisits.emptyTitle')}
      message={t('teamVisits.emptyMessage')}
      action={
        hasFilters
          ? {
              label: t('accounts.filters.clear'),
              variant: 'secondary',
              onPress: () => setFilters({}),
            }
          : undefined
      }
    />
  );
  return (
    <Screen
      title={t('teamVisits.title')}
      width="wide"
      onRefresh={refreshVisits}
      actions={
        <IconButton
          variant="header"
          icon="download"
          accessibilityLabel={t('teamVisits.export')}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <ChipRow>
        <Chip
          icon="flag-outline"
          label={t('teamVisits.flaggedOnly')}
          isSelected={!!filters.flaggedOnly}
          onPress={() => changeFilters({ flaggedOnly: !filters.flaggedOnly })}
        />
        <DateRangeChip view={period} onChange={setPeriod} />
        <SelectChip
          label={t('teamVisits.rep')}
          emptyLabel={t('teamVisits.allReps')}
          options={userOptions}
          value={filters.userId}
          onChange={userId => changeFilters({ userId: userId ?? undefined })}
        />
        <SelectChip
          label={t('accounts.fields.market')}
          emptyLabel={t('common.allMarkets')}
          options={marketOptions}
          value={filters.marketId}
          onChange={marketId => changeFilters({ marketId: marketId ?? undefined })}
        />
        <SelectChip
          label={t('visits.past.status')}
          emptyLabel={t('teamVisits.anyStatus')}
          options={STATUSES.map(value => ({ value, label: t(`visits.status.${value}`) }))}
          value={filters.status}
          onChange={status => changeFilters({ status: status ?? undefined })}
        />
      </ChipRow>
      <QueryState query={query}>
        {({ pages }) => {
          const visits = pages.flatMap(page => page.items);
          return visits.length === 0 ? emptyState : <VisitList visits={visits} />;
        }}
      </QueryState>
      <LoadMoreButton query={query} />
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        title={t('teamVisits.export')}
        subtitle={t('teamVisits.exportHint')}
        url="/exports/visits"
        params={params}
        fileStem={t('teamVisits.fileStem')}
      />
    </Screen>
  );
}
