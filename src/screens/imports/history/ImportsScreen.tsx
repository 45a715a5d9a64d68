import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Fab,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../../components';
import { IMPORT_KINDS, isWorkerStatus } from '../../../features/imports/importJobs';
import { useImportHistoryInfiniteQuery } from '../../../features/imports/importsApi';
import type { ScreenProps } from '../../../navigation';
import type { ImportKind } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { KIND_APPEARANCE } from '../importAppearance';
import { ImportHistory } from './ImportHistory';
import { UploadSheet } from './UploadSheet';

const POLL_INTERVAL_MS = 2000;

export function ImportsScreen({ route, navigation }: ScreenProps<'Imports'>) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const uploadKind = IMPORT_KINDS.find(kind => kind === route.params?.kind);
  const setUploadKind = (kind?: ImportKind) => navigation.setParams({ kind });
  const query = useImportHistoryInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const jobs = query.data?.pages.flatMap(page => page.items) ?? [];
  useImportHistoryInfiniteQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
    skip: !jobs.some(job => isWorkerStatus(job.status)),
  });

  const kindRows = IMPORT_KINDS.map(kind => (
    <ListRow
      key={kind}
      {...KIND_APPEARANCE[kind]}
      title={t(`imports.kinds.${kind}.action`)}
      subtitle={t(`imports.kinds.${kind}.description`)}
      onPress={() => setUploadKind(kind)}
    />
  ));

  return (
    <Screen
      title={t('imports.title')}
      width="wide"
      onRefresh={query.refetch}
      fab={
        !isWide && (
          <Fab
            accessibilityLabel={t('imports.upload.title')}
            onPress={() => setUploadKind('accounts')}
          />
        )
      }
    >
      {isWide ? (
        <View className="flex-row gap-3">
          {kindRows.map(row => (
            <RowGroup key={row.key} className="flex-1">
              {row}
            </RowGroup>
          ))}
        </View>
      ) : (
        <RowGroup>{kindRows}</RowGroup>
      )}
      <SectionTitle title={t('imports.history.title')} />
      <QueryState query={query} isCompact>
        {() =>
          jobs.length > 0 ? (
            <ImportHistory jobs={jobs} />
          ) : (
            <EmptyState
              isCompact
              icon="file-table-outline"
              title={t('imports.history.emptyTitle')}
              message={t('imports.history.emptyMessage')}
            />
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.actions.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {uploadKind && (
        <UploadSheet
          kind={uploadKind}
          onKindChange={setUploadKind}
          onClose={() => setUploadKind()}
          onUploaded={importId => {
            setUploadKind();
            query.refetch();
            navigation.navigate('Import', { importId });
          }}
        />
      )}
    </Screen>
  );
}
