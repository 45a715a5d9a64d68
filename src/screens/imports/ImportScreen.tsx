import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components';
import { isWorkerStatus } from '../../features/imports/importJobs';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { toApiError } from '../../services/apiError';
import { useGetImportQuery } from '../../services/generatedApi';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './summary/ImportResult';
import { UnreadableFile } from './UnreadableFile';
import { ImportWizard } from './wizard/ImportWizard';

const POLL_INTERVAL_MS = 600;

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { importId } = route.params;
  const query = useGetImportQuery({ importId }, { refetchOnMountOrArgChange: true });
  const job = query.currentData;
  useGetImportQuery(
    { importId },
    { pollingInterval: POLL_INTERVAL_MS, skip: !isWorkerStatus(job?.status) },
  );

  if (query.error && toApiError(query.error).status === 404) {
    return (
      <Screen title={t('imports.title')}>
        <EmptyState
          icon="file-remove-outline"
          title={t('imports.missing.title')}
          message={t('imports.missing.message')}
          action={{
            label: t('imports.missing.action'),
            onPress: () => navigation.popTo('Imports'),
          }}
        />
      </Screen>
    );
  }
  if (!job) {
    return (
      <Screen title={t('imports.title')}>
        <QueryState query={{ ...query, data: undefined }}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (isWorkerStatus(job.status)) return <ImportProgress job={job} status={job.status} />;
  if (job.summary && (job.status === 'done' || job.status === 'undone')) {
    return <ImportResult job={job} summary={job.summary} />;
  }
  if (!job.profile || !job.settings) return <UnreadableFile job={job} />;
  return <ImportWizard job={job} profile={job.profile} savedSettings={job.settings} />;
}
