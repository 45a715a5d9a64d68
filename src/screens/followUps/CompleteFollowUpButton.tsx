import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components';
import { buildUpdateFollowUpWrite } from '../../features/calls/callWrites';
import { useEnqueueWrite } from '../../hooks';

interface CompleteFollowUpButtonProps {
  followUpId: string;
  /** The title of the button's row. */
  name: string;
}

export function CompleteFollowUpButton({ followUpId, name }: CompleteFollowUpButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();
  const setCompletedAt = (completedAt: string | null) =>
    enqueueWrite(buildUpdateFollowUpWrite(followUpId, { completedAt }));

  async function completeFollowUp() {
    if (await setCompletedAt(new Date().toISOString())) {
      showToast({ message: t('calls.followUps.completed'), onUndo: () => setCompletedAt(null) });
    }
  }

  return (
    <IconButton
      variant="outline"
      icon="check"
      accessibilityLabel={t('calls.followUps.complete', { name })}
      onPress={completeFollowUp}
    />
  );
}
