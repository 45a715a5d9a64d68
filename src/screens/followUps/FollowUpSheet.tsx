import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useConfirmDiscard, useToast } from '../../components';
import type { Account } from '../../features/accounts/types';
import { buildUpdateFollowUpWrite } from '../../features/calls/callWrites';
import { addFollowUp, type FollowUpInput } from '../../features/calls/followUps';
import type { FollowUp } from '../../features/calls/types';
import { useAction, useAppDispatch, useToday } from '../../hooks';
import { useFormatters } from '../../i18n';
import { enqueueWrite } from '../../sync';
import { addDays } from '../../utils/plainDates';
import { FollowUpFields } from './FollowUpFields';

interface FollowUpSheetProps {
  account: Account;
  /** Omitted for a new follow-up, which is due tomorrow by default. */
  followUp?: FollowUp;
  onClose: () => void;
}

export function FollowUpSheet({ account, followUp, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { runAction, isRunning } = useAction();
  const tomorrow = addDays(useToday(), 1);
  const savedText = followUp?.text ?? '';
  const [input, setInput] = useState<FollowUpInput>({
    dueDate: followUp?.dueDate ?? tomorrow,
    text: savedText,
  });

  async function saveFollowUp() {
    if (followUp) {
      const fields = { dueDate: input.dueDate, text: input.text.trim() };
      await dispatch(enqueueWrite(buildUpdateFollowUpWrite(followUp.id, fields)));
    } else {
      await dispatch(addFollowUp(account.id, input));
    }
    onClose();
    showToast({ message: t('calls.followUps.saved', { day: formatDate(input.dueDate, 'long') }) });
  }

  async function requestClose() {
    if (input.text === savedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={t('calls.followUps.label')}
      subtitle={account.name}
      footer={
        <Button
          label={t('calls.followUps.save')}
          isLoading={isRunning}
          onPress={() => runAction(saveFollowUp)}
          className="flex-1"
        />
      }
    >
      <FollowUpFields label={t('calls.followUps.when')} value={input} onChange={setInput} />
    </Sheet>
  );
}
