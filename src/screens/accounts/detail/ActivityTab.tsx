import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, RowGroup, SkeletonList, Text } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { AccountProps } from './AccountProps';
import type { ActivityItem } from './ActivityItem';
import { ActivityRow } from './ActivityRow';
import { useAccountActivity } from './useAccountActivity';

const ROWS_PER_STEP = 30;

export function ActivityTab({ account }: AccountProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { items, isLoading, isFetchingNextPage, error, hasNextPage, fetchNextPage, refetch } =
    useAccountActivity(account.id);
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_STEP);

  const itemsByMonth = new Map<string, ActivityItem[]>();
  for (const item of items.slice(0, visibleCount)) {
    const month = formatDate(item.occurredAt, 'monthYear');
    itemsByMonth.set(month, [...(itemsByMonth.get(month) ?? []), item]);
  }

  function showMore() {
    setVisibleCount(visibleCount + ROWS_PER_STEP);
    fetchNextPage();
  }

  if (items.length === 0 && isLoading) return <SkeletonList />;
  return (
    <>
      {items.length === 0 && (
        <EmptyState
          icon="history"
          title={t('accounts.activity.emptyTitle')}
          message={t('accounts.activity.emptyMessage')}
        />
      )}
      {[...itemsByMonth].map(([month, monthItems]) => (
        <Fragment key={month}>
          <Text role="heading" variant="label" className="-mb-1 mt-1">
            {month}
          </Text>
          <RowGroup>
            {monthItems.map(item => (
              <ActivityRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {(items.length > visibleCount || hasNextPage) && (
        <Button
          variant="secondary"
          size="medium"
          label={t('common.actions.loadMore')}
          isLoading={isFetchingNextPage}
          onPress={showMore}
        />
      )}
      {!!error && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t(isOnline ? 'accounts.activity.olderFailed' : 'accounts.activity.olderOffline')}
        >
          {isOnline && (
            <Button
              variant="secondary"
              size="medium"
              label={t('common.actions.retry')}
              onPress={refetch}
            />
          )}
        </Notice>
      )}
    </>
  );
}
