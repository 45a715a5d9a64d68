import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { ImportJobRead } from '../../services/generatedApi';
import { ImportLayout } from './ImportLayout';
import { useProblemMessage } from './useProblemMessage';

export function UnreadableFile({ job }: { job: ImportJobRead }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getProblemMessage = useProblemMessage();
  return (
    <ImportLayout job={job}>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={t('imports.unreadable')}
        message={job.problem ? getProblemMessage(job.problem) : undefined}
        action={{
          label: t('imports.upload.chooseAnother'),
          onPress: () => navigation.popTo('Imports', { kind: job.kind }),
        }}
      />
    </ImportLayout>
  );
}
