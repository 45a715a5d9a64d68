import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CONTENT_WIDTH_CLASSES,
  ErrorState,
  joinClasses,
  Screen,
  ScreenBody,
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
import { generatedApi } from '../../services/generatedApi';
import { useBreakpoint } from '../../theme';
import { InsightCard } from './InsightCard';
import { InsightFilterChips } from './InsightFilterChips';
import { InsightQueryState } from './InsightQueryState';
import { NoInsights, NoMatchingInsights } from './NoInsights';

// Each card adds 6 dp on every side, which completes the screen margin and the gap.
const styles = StyleSheet.create({ list: { paddingHorizontal: 10, paddingBottom: 10 } });

export function InsightsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isMedium, isWide } = useBreakpoint();
  const ownerUserId = useAccountOwnerId();
  const [chosenFilters, setChosenFilters] = useState<InsightFilters | null>(null);
  const filters = chosenFilters ?? { ownerUserId };
  const isFiltered = chosenFilters !== null && Object.values(chosenFilters).some(Boolean);
  const query = useListInsightPagesInfiniteQuery(filters);
  const refreshInsights = () => {
    dispatch(generatedApi.util.invalidateTags(['insights']));
    return query.refetch();
  };
  const refreshControl = useRefreshControl(refreshInsights);

  return (
    <Screen title={t('insights.title')} isScrollable={false}>
      <View className={joinClasses('flex-1', isWide && 'px-2 pt-2', CONTENT_WIDTH_CLASSES.wide)}>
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
          {({ pages }) =>
            pages[0].items.length === 0 ? (
              <ScreenBody onRefresh={refreshInsights}>
                {isFiltered ? (
                  <NoMatchingInsights onClearFilters={() => setChosenFilters({})} />
                ) : (
                  <NoInsights />
                )}
              </ScreenBody>
            ) : (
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
                ListFooterComponent={
                  <View className="m-1.5">
                    {query.isFetchingNextPage && <SkeletonList rowCount={1} />}
                    {query.isFetchNextPageError && (
                      <ErrorState isCompact onRetry={query.fetchNextPage} />
                    )}
                  </View>
                }
              />
            )
          }
        </InsightQueryState>
      </View>
    </Screen>
  );
}
