import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, EmptyState, Fab, Screen, SearchField, SelectChip } from '../../components';
import {
  DOCUMENT_KINDS,
  filterDocuments,
  type DocumentFilter,
} from '../../features/documents/documents';
import { useCurrentUser, useRecordOptions, useRecords, useSyncRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { DocumentSection } from './components/DocumentSection';

export function DocumentsScreen({ navigation, route }: ScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentUser();
  const refreshRecords = useSyncRefresh();
  const [filter, setFilter] = useState<DocumentFilter>({ marketId: route.params?.marketId });
  const allDocuments = filterDocuments(useRecords('documents'), {});
  const documents = filterDocuments(allDocuments, filter);
  const marketOptions = useRecordOptions('markets', [filter.marketId ?? null]);
  const supplierIds = allDocuments.map(document => document.supplierId);
  const supplierOptions = useRecordOptions('suppliers', supplierIds).filter(option =>
    supplierIds.includes(option.value),
  );
  const upload = {
    label: t('documents.upload'),
    onPress: () => navigation.navigate('DocumentForm'),
  };

  if (allDocuments.length === 0) {
    return (
      <Screen title={t('documents.title')} onRefresh={refreshRecords}>
        <EmptyState
          icon="presentation"
          title={t('documents.empty.title')}
          message={t(isAdmin ? 'documents.empty.adminMessage' : 'documents.empty.message')}
          action={isAdmin ? { ...upload, icon: 'upload' } : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('documents.title')}
      width="wide"
      onRefresh={refreshRecords}
      fab={isAdmin && <Fab accessibilityLabel={upload.label} onPress={upload.onPress} />}
    >
      <SearchField
        placeholder={t('documents.search')}
        value={filter.searchText ?? ''}
        onChangeText={searchText => setFilter({ ...filter, searchText })}
      />
      <ChipRow>
        <SelectChip
          label={t('documents.supplier')}
          emptyLabel={t('documents.allSuppliers')}
          options={supplierOptions}
          value={filter.supplierId}
          onChange={supplierId => setFilter({ ...filter, supplierId })}
        />
        <SelectChip
          label={t('documents.market')}
          emptyLabel={t('common.allMarkets')}
          options={marketOptions}
          value={filter.marketId}
          onChange={marketId => setFilter({ ...filter, marketId })}
        />
      </ChipRow>
      {DOCUMENT_KINDS.map(kind => (
        <DocumentSection
          key={kind}
          kind={kind}
          documents={documents.filter(document => document.kind === kind)}
        />
      ))}
      {documents.length === 0 && (
        <EmptyState
          icon="file-search-outline"
          title={t('documents.noMatches')}
          action={{
            label: t('documents.clearFilters'),
            variant: 'secondary',
            onPress: () => setFilter({}),
          }}
        />
      )}
    </Screen>
  );
}
