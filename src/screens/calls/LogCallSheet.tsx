import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useConfirmDiscard, useToast } from '../../components';
import {
  hasCallInput,
  removeCallDraft,
  selectCallDrafts,
  type CallDraft,
} from '../../features/calls/callDrafts';
import { logCall } from '../../features/calls/logCall';
import { isConversation } from '../../features/calls/types';
import { useAction, useAppDispatch, useAppSelector, useRecord } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { CallLogFields } from './components/CallLogFields';

function CallDraftSheet({ draft, onClose }: { draft: CallDraft; onClose: () => void }) {
  const { accountId, contactId, outcome } = draft;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { runAction, isRunning } = useAction();
  const account = useRecord('accounts', accountId);
  const contact = useRecord('contacts', contactId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const contactLine = [contact?.name, contact?.phone].filter(Boolean).join(' · ');

  async function saveCall() {
    if (!outcome) return setIsSubmitted(true);
    const callId = await dispatch(logCall({ ...draft, outcome }));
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
    if (hasCallInput(draft) && !(await confirmDiscard())) return;
    dispatch(removeCallDraft(accountId));
    onClose();
  }

  /** Keeps a dialed or partly logged call, so that the user can read the account meanwhile. */
  function closeSheet() {
    if (!contactId && !hasCallInput(draft)) dispatch(removeCallDraft(accountId));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={t('calls.log.title')}
      subtitle={[account?.name, contactLine].filter(Boolean).join('\n')}
      footer={
        <>
          <Button variant="neutral" label={t('common.actions.discard')} onPress={discardCall} />
          <Button
            label={t('calls.log.save')}
            isLoading={isRunning}
            onPress={() => runAction(saveCall)}
            className="flex-1"
          />
        </>
      }
    >
      <CallLogFields draft={draft} isSubmitted={isSubmitted} />
    </Sheet>
  );
}

/** Logs the account's unlogged call. */
export function LogCallSheet({ accountId, onClose }: { accountId: string; onClose: () => void }) {
  const draft = useAppSelector(selectCallDrafts)[accountId];
  return draft && <CallDraftSheet draft={draft} onClose={onClose} />;
}
