import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, RowGroup, Screen, SectionTitle } from '../../components';
import { getLatestWritePerSubject } from '../../features/pending/writeContent';
import { useAppSelector, useIsOnline, useSubmission, useSyncRefresh } from '../../hooks';
import { useFormatters } from '../../i18n';
import { selectAttentionItems, selectPendingWrites } from '../../sync';
import { AttentionCard } from './components/AttentionCard';
import { WriteRow } from './components/WriteRow';

const PAGE_SIZE = 50;

export function PendingChangesScreen() {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const syncNow = useSyncRefresh();
  const { submit, isSubmitting } = useSubmission();
  const attentionItems = useAppSelector(selectAttentionItems);
  const pendingWrites = getLatestWritePerSubject(useAppSelector(selectPendingWrites));
  const lastPulledAt = useAppSelector(state => state.sync.lastPulledAt);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const lastSyncText = t('sync.pending.lastSync', {
    time: formatDateTime(lastPulledAt ?? Date.now()),
  });

  return (
    <Screen
      title={t('sync.pending.title')}
      onRefresh={syncNow}
      footer={
        pendingWrites.length > 0 && (
          <Button
            icon="sync"
            label={t('sync.pending.syncNow')}
            onPress={() => submit(syncNow)}
            isLoading={isSubmitting}
            className="flex-1"
          />
        )
      }
    >
      {attentionItems.length > 0 && (
        <SectionTitle
          title={t('sync.attention.title')}
          caption={formatNumber(attentionItems.length)}
        />
      )}
      {attentionItems.map(item => (
        <AttentionCard key={item.write.id} {...item} />
      ))}
      {pendingWrites.length > 0 && (
        <>
          <SectionTitle
            title={t('sync.pending.waiting')}
            caption={formatNumber(pendingWrites.length)}
          />
          <Notice
            tone={isOnline ? 'primary' : 'warning'}
            icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
            title={t(isOnline ? 'sync.pending.onlineTitle' : 'sync.pending.offlineTitle')}
            message={`${t('sync.pending.savedOnDevice')} ${lastSyncText}`}
          />
          <RowGroup>
            {pendingWrites.slice(0, visibleCount).map(write => (
              <WriteRow key={write.id} write={write} tone="primary" />
            ))}
          </RowGroup>
        </>
      )}
      {pendingWrites.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('common.actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {attentionItems.length + pendingWrites.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.pending.emptyTitle')}
          message={lastSyncText}
        />
      )}
    </Screen>
  );
}
