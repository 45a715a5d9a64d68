import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, useToast } from '../../../components';
import { buildFollowUpCompletionWrite } from '../../../features/calls/callWrites';
import type { FollowUp } from '../../../features/calls/types';
import { useEnqueueWrite, useRecordsById, useToday } from '../../../hooks';
import { useFormatters } from '../../../i18n';

export function useFollowUpAppearance() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  return ({ dueDate, text }: FollowUp) => {
    const date = formatRelativeDay(dueDate);
    return {
      icon: 'bell-ring-outline',
      tone: dueDate < today ? 'danger' : 'primary',
      subtitle: t('calls.followUps.summary', { text: text || t('calls.followUps.label'), date }),
    } as const;
  };
}

interface FollowUpRowsProps {
  followUps: FollowUp[];
  onOpen: (accountId: string) => void;
}

export function FollowUpRows({ followUps, onOpen }: FollowUpRowsProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();
  const accountsById = useRecordsById('accounts');
  const getAppearance = useFollowUpAppearance();

  async function completeFollowUp({ id }: FollowUp) {
    if (await enqueueWrite(buildFollowUpCompletionWrite(id, new Date().toISOString()))) {
      showToast({
        message: t('calls.followUps.completed'),
        onUndo: () => enqueueWrite(buildFollowUpCompletionWrite(id, null)),
      });
    }
  }

  return (
    <RowGroup>
      {followUps.map(followUp => {
        const name = accountsById[followUp.accountId]?.name ?? t('calls.followUps.label');
        return (
          <ListRow
            key={followUp.id}
            {...getAppearance(followUp)}
            title={name}
            onPress={() => onOpen(followUp.accountId)}
            actions={
              <IconButton
                variant="outline"
                icon="check"
                accessibilityLabel={t('calls.followUps.complete', { name })}
                onPress={() => completeFollowUp(followUp)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
