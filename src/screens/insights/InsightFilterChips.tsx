import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SelectChip } from '../../components';
import type { InsightFilters } from '../../features/insights/insightsApi';
import { useAccountOwnerId } from '../../features/insights/useTopInsights';
import { useCurrentUser, useRecordOptions } from '../../hooks';
import { hasAccess } from '../../navigation';
import { useCountInsightsQuery, type InsightCode } from '../../services/generatedApi';
import { useBreakpoint } from '../../theme';
import { INSIGHT_STYLES } from './insightStyles';

interface InsightFilterChipsProps {
  filters: InsightFilters;
  onChange: (changes: InsightFilters) => void;
}

const CODES = Object.keys(INSIGHT_STYLES) as InsightCode[];
const RESOLVED_STATUSES = ['done', 'dismissed'] as const;

export function InsightFilterChips({ filters, onChange }: InsightFilterChipsProps) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const ownerId = useAccountOwnerId();
  const isManager = hasAccess(useCurrentUser(), 'managers');
  const users = useRecordOptions('users');
  const markets = useRecordOptions('markets');
  const { code: selectedCode, ...countFilters } = filters;
  const counts = useCountInsightsQuery(countFilters).data?.items ?? [];
  const getCount = (code: InsightCode) => counts.find(item => item.code === code)?.count;

  return (
    <>
      {(counts.length > 0 || selectedCode) && (
        <ChipRow isWrapping={isWide}>
          <Chip
            label={t('common.all')}
            count={counts.reduce((sum, { count }) => sum + count, 0)}
            isSelected={!selectedCode}
            onPress={() => onChange({ code: undefined })}
          />
          {CODES.filter(code => getCount(code) || code === selectedCode).map(code => (
            <Chip
              key={code}
              label={t(`insights.codes.${code}`)}
              count={getCount(code)}
              isSelected={code === selectedCode}
              onPress={() => onChange({ code })}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow isWrapping={isWide}>
        {isManager && users.length > 1 && (
          <SelectChip
            label={t('dashboards.dimensions.rep')}
            emptyLabel={t('dashboards.filters.allReps')}
            options={users}
            value={filters.ownerUserId}
            onChange={ownerUserId => onChange({ ownerUserId: ownerUserId ?? undefined })}
          />
        )}
        {!isManager && ownerId && (
          <Chip
            label={t('insights.filters.myAccounts')}
            icon="account-outline"
            isSelected={!!filters.ownerUserId}
            onPress={() => onChange({ ownerUserId: filters.ownerUserId ? undefined : ownerId })}
          />
        )}
        {markets.length > 1 && (
          <SelectChip
            label={t('insights.filters.market')}
            emptyLabel={t('common.allMarkets')}
            options={markets}
            value={filters.marketId}
            onChange={marketId => onChange({ marketId: marketId ?? undefined })}
          />
        )}
        {RESOLVED_STATUSES.map(status => (
          <Chip
            key={status}
            label={t(`insights.filters.statuses.${status}`)}
            isSelected={filters.status === status}
            onPress={() => onChange({ status: filters.status === status ? undefined : status })}
          />
        ))}
      </ChipRow>
    </>
  );
}
