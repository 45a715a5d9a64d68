import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useConfirmDiscard, useToast } from '../../components';
import { logCall, type CallAttempt } from '../../features/calls/logCall';
import { isConversation } from '../../features/calls/types';
import { useAction, useAppDispatch, useRecord } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { CallLogFields } from './components/CallLogFields';
import { useCallDraft } from './useCallDraft';

export function LogCallSheet({ attempt, onClose }: { attempt: CallAttempt; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { runAction, isRunning } = useAction();
  const account = useRecord('accounts', attempt.accountId);
  const contact = useRecord('contacts', attempt.contactId);
  const { draft, clearDraft } = useCallDraft(attempt.accountId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const contactLine = [contact?.name, contact?.phone].filter(Boolean).join(' · ');

  async function saveCall() {
    const { outcome } = draft;
    if (!outcome) return setIsSubmitted(true);
    const callId = await dispatch(logCall(attempt, { ...draft, outcome }));
    clearDraft();
    onClose();
    const action = {
      label: t('calls.log.openTasks'),
      onPress: () => navigation.navigate('PhoneCall', { callId }),
    };
    showToast({
      message: t('calls.log.saved'),
      action: isConversation(outcome) ? action : undefined,
    });
  }

  async function discardCall() {
    if ((draft.note || draft.followUpText) && !(await confirmDiscard())) return;
    clearDraft();
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={discardCall}
      title={t('calls.log.title')}
      subtitle={[account?.name, contactLine].filter(Boolean).join('\n')}
      footer={
        <Button
          label={t('calls.log.save')}
          isLoading={isRunning}
          onPress={() => runAction(saveCall)}
          className="flex-1"
        />
      }
    >
      <CallLogFields attempt={attempt} isSubmitted={isSubmitted} />
    </Sheet>
  );
}
