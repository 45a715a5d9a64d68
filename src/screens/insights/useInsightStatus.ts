import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { isUnreachable, toApiError } from '../../services/apiError';
import { useUpdateInsightMutation, type InsightStatus } from '../../services/generatedApi';

function getFailureKey(error: unknown) {
  const apiError = toApiError(error);
  if (apiError.status === 404) return 'insights.updateGone';
  return isUnreachable(apiError) ? 'insights.updateOffline' : 'insights.updateFailed';
}

/** Changes an insight's status online, and reports the result in a toast that offers undo. */
export function useInsightStatus(insightId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateInsight, { isLoading, originalArgs }] = useUpdateInsightMutation();

  async function saveStatus(status: InsightStatus): Promise<boolean> {
    const { error } = await updateInsight({ insightId, insightUpdate: { status } });
    if (error) {
      showToast({ message: t(getFailureKey(error)), tone: 'danger' });
      return false;
    }
    showToast({
      message: t(`insights.updated.${status}`),
      onUndo: status === 'new' ? undefined : () => saveStatus('new'),
    });
    return true;
  }

  // A list reuses a card for another insight while scrolling, so the request must be this one's.
  const isSaving = isLoading && originalArgs?.insightId === insightId;
  return { saveStatus, isSaving };
}
