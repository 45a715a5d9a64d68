import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionTitle } from '../../components';
import { sumSecondsByDocument } from '../../features/documents/presentationLogs';
import { useRecords, useRecordsById } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useListPresentationLogsQuery } from '../../services/generatedApi';
import type { VisitProps } from '../visits/VisitTask';

export function PastVisitPitchbook({ visit }: VisitProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const documentsById = useRecordsById('documents');
  const replicatedLogs = useRecords('presentationLogs').filter(log => log.visitId === visit.id);
  // The replica holds only recent activity in the user's own markets.
  const { currentData } = useListPresentationLogsQuery(
    { visitId: visit.id },
    { skip: replicatedLogs.length > 0 },
  );
  const logs = replicatedLogs.length > 0 ? replicatedLogs : (currentData?.items ?? []);
  if (logs.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('documents.visit.pastTitle')} />
      <RowGroup>
        {[...sumSecondsByDocument(logs, visit.id)].map(([documentId, seconds]) => {
          const document = documentsById[documentId];
          const openDocument = () => navigation.navigate('DocumentViewer', { documentId });
          return (
            <ListRow
              key={documentId}
              icon="presentation"
              title={document?.title ?? t('documents.viewer.missingTitle')}
              subtitle={t('documents.visit.presentedFor', { duration: formatDuration(seconds) })}
              onPress={document && !document.archived ? openDocument : undefined}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
