import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow, RowGroup, SwipeRow, Table, Tag, Text } from '../../../components';
import { isUnstarted } from '../../../features/imports/importJobs';
import { useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import type { ImportJobListItem } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { KIND_APPEARANCE, STATUS_TONES } from '../importAppearance';
import { useDiscardImport } from '../useDiscardImport';

export function ImportHistory({ jobs }: { jobs: ImportJobListItem[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const discardImport = useDiscardImport();
  const usersById = useRecordsById('users');
  const { isWide } = useBreakpoint();

  const openJob = (job: ImportJobListItem) => navigation.navigate('Import', { importId: job.id });
  const renderStatus = ({ status }: ImportJobListItem) => (
    <View className="flex-row">
      <Tag label={t(`imports.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
  function describeRows({ status, summary }: ImportJobListItem): string {
    if (status !== 'done' || !summary) return '';
    const imported = t('imports.counts.rows', { count: summary.acceptedRowCount });
    return summary.rejectedRowCount > 0
      ? `${imported}, ${t('imports.counts.rejected', { count: summary.rejectedRowCount })}`
      : imported;
  }

  if (isWide) {
    return (
      <Table
        rows={jobs}
        getRowKey={job => job.id}
        onRowPress={openJob}
        columns={[
          {
            title: t('imports.history.file'),
            flex: 3,
            renderCell: job => (
              <View className="flex-row items-center gap-3">
                <IconTile {...KIND_APPEARANCE[job.kind]} size="small" />
                <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
                  {job.fileName}
                </Text>
              </View>
            ),
          },
          {
            title: t('imports.history.kind'),
            renderCell: job => t(`imports.kinds.${job.kind}.name`),
          },
          { title: t('imports.history.rows'), flex: 2, renderCell: describeRows },
          {
            title: t('imports.history.user'),
            flex: 1.5,
            renderCell: job => usersById[job.userId]?.name,
          },
          {
            title: t('imports.history.date'),
            flex: 1.5,
            renderCell: job => formatDateTime(job.createdAt),
          },
          { title: t('imports.history.status'), flex: 1.2, renderCell: renderStatus },
        ]}
      />
    );
  }

  return (
    <RowGroup>
      {jobs.map(job => {
        const row = (
          <View key={job.id} className="bg-card">
            <ListRow
              {...KIND_APPEARANCE[job.kind]}
              title={job.fileName}
              subtitle={[formatDateTime(job.createdAt), describeRows(job)]
                .filter(Boolean)
                .join('\n')}
              trailing={renderStatus(job)}
              onPress={() => openJob(job)}
            />
          </View>
        );
        const discardAction = {
          label: t('common.actions.discard'),
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: () => discardImport(job),
        } as const;
        return isUnstarted(job.status) ? (
          <SwipeRow key={job.id} actions={[discardAction]}>
            {row}
          </SwipeRow>
        ) : (
          row
        );
      })}
    </RowGroup>
  );
}
