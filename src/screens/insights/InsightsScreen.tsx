import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CONTENT_WIDTH_CLASSES,
  EmptyState,
  ErrorState,
  joinClasses,
  Screen,
  SkeletonList,
  useRefreshControl,
  VirtualList,
} from '../../components';
import {
  useListInsightPagesInfiniteQuery,
  type InsightFilters,
} from '../../features/insights/insightsApi';
import { useAccountOwnerId } from '../../features/insights/useTopInsights';
import { useAppDispatch, useIsOnline } from '../../hooks';
import { useOpenSection } from '../../navigation';
import { generatedApi } from '../../services/generatedApi';
import { useBreakpoint } from '../../theme';
import { InsightCard } from './InsightCard';
import { InsightFilterChips } from './InsightFilterChips';
import { InsightQueryState } from './InsightQueryState';

// Each card adds 6 dp on every side, which completes the screen margin and the gap.
const styles = StyleSheet.create({ list: { paddingHorizontal: 10, paddingBottom: 10 } });

function NoInsights({ onClearFilters }: { onClearFilters?: () => void }) {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return onClearFilters ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('insights.empty.filteredTitle')}
      message={t('insights.empty.filteredMessage')}
      action={{ label: t('insights.empty.showAll'), variant: 'secondary', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="lightbulb-on-outline"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
      action={{ label: t('insights.empty.action'), onPress: () => openSection('Accounts') }}
    />
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isMedium } = useBreakpoint();
  const ownerUserId = useAccountOwnerId();
  const [chosenFilters, setChosenFilters] = useState<InsightFilters | null>(null);
  const filters = chosenFilters ?? { ownerUserId };
  const isFiltered = chosenFilters !== null && Object.values(chosenFilters).some(Boolean);
  const query = useListInsightPagesInfiniteQuery(filters);
  const refreshControl = useRefreshControl(() => {
    dispatch(generatedApi.util.invalidateTags(['insights']));
    return query.refetch();
  });

  return (
    <Screen title={t('insights.title')} isScrollable={false}>
      <View className={joinClasses('flex-1', CONTENT_WIDTH_CLASSES.wide)}>
        {isOnline && (
          <View className="gap-2 px-4 pb-1.5 pt-4">
            <InsightFilterChips
              filters={filters}
              onChange={changes => setChosenFilters({ ...filters, ...changes })}
            />
          </View>
        )}
        <InsightQueryState
          query={{ ...query, data: query.currentData }}
          skeleton={
            <View className="px-4 pt-1.5">
              <SkeletonList />
            </View>
          }
        >
          {({ pages }) => (
            <VirtualList
              data={pages.flatMap(page => page.items)}
              keyExtractor={insight => insight.id}
              numColumns={isMedium ? 2 : 1}
              renderItem={({ item }) => (
                <InsightCard insight={item} hasAccountLink className="m-1.5 grow" />
              )}
              contentContainerStyle={styles.list}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
              ListEmptyComponent={
                <NoInsights onClearFilters={isFiltered ? () => setChosenFilters({}) : undefined} />
              }
              ListFooterComponent={
                <View className="m-1.5">
                  {query.isFetchingNextPage && <SkeletonList rowCount={1} />}
                  {query.isFetchNextPageError && (
                    <ErrorState isCompact onRetry={query.fetchNextPage} />
                  )}
                </View>
              }
            />
          )}
        </InsightQueryState>
      </View>
    </Screen>
  );
}
