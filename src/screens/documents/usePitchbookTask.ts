import { useTranslation } from 'react-i18next';

import { filterDocuments } from '../../features/documents/documents';
import { sumSecondsByDocument } from '../../features/documents/presentationLogs';
import { useRecords } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { VisitProps, VisitTask } from '../visits/VisitTask';

export function usePitchbookTask({ visit, account }: VisitProps): VisitTask | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { marketId } = account;
  const documents = filterDocuments(useRecords('documents'), { marketId });
  const durations = [...sumSecondsByDocument(useRecords('presentationLogs'), visit.id).values()];
  const hasPresented = durations.length > 0;
  if (documents.length === 0 && !hasPresented) {
    return null;
  }

  const duration = formatDuration(durations.reduce((sum, seconds) => sum + seconds, 0));
  return {
    title: t('documents.visit.title'),
    subtitle: hasPresented
      ? t('documents.visit.presented', { count: durations.length, duration })
      : t('documents.visit.available', { count: documents.length }),
    icon: 'presentation',
    tone: hasPresented ? 'success' : 'primary',
    tag: hasPresented ? { label: t('common.actions.done'), tone: 'success' } : undefined,
    doneCount: 0,
    totalCount: 0,
    onPress: () => navigation.navigate('Documents', { marketId }),
  };
}
