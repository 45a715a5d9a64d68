import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Button, IconButton, Sheet, type MenuAction } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { CallAccountButton } from '../../calls/CallAccountButton';
import { useContactCall } from '../../calls/useContactCall';
import { NoteEditor, useHasNoteDraft } from '../../notes/NoteEditor';
import { SaveNoteButton } from '../../notes/SaveNoteButton';
import { AddToPlanSheet } from '../../plan/AddToPlanSheet';
import { useStartVisit } from '../../visits/useStartVisit';
import { useToggleArchived } from '../useToggleArchived';
import type { AccountProps } from './AccountProps';

function NoteButton({ account }: AccountProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const target = { accountId: account.id, visitId: null };
  const hasDraft = useHasNoteDraft(target);
  return (
    <>
      <Button
        variant={hasDraft ? 'tinted' : 'secondary'}
        icon={hasDraft ? 'note-edit-outline' : 'note-plus-outline'}
        label={t(hasDraft ? 'accounts.notes.draft' : 'accounts.notes.button')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('accounts.notes.add')}
        subtitle={account.name}
        footer={
          <SaveNoteButton target={target} onSaved={() => setIsOpen(false)} className="flex-1" />
        }
      >
        <NoteEditor target={target} autoFocus />
      </Sheet>
    </>
  );
}

/** The buttons of an account's bottom action bar. An inside rep's main action is the call. */
export function AccountFooterActions({ account }: AccountProps) {
  const { t } = useTranslation();
  const { startVisit, isStarting, openVisit } = useStartVisit();
  const { role } = useCurrentUser();
  const toggleArchived = useToggleArchived();
  const isVisiting = openVisit?.accountId === account.id;
  if (account.archived && !isVisiting) {
    return (
      <Button
        icon="archive-arrow-up-outline"
        label={t('accounts.actions.restore')}
        onPress={() => toggleArchived(account)}
        className="flex-1"
      />
    );
  }
  if (role === 'inside' && !isVisiting) {
    return (
      <>
        <CallAccountButton account={account} isPrimary />
        <NoteButton account={account} />
        <IconButton
          variant="outline"
          size="large"
          icon="map-marker-check-outline"
          accessibilityLabel={t('visits.start')}
          isDisabled={isStarting}
          onPress={() => startVisit(account.id)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        icon="map-marker-check"
        label={t(isVisiting ? 'visits.resume' : 'visits.start')}
        isLoading={isStarting}
        onPress={() => startVisit(account.id)}
        className="flex-1"
      />
      <NoteButton account={account} />
      <CallAccountButton account={account} size="large" />
    </>
  );
}

export function AccountHeaderActions({
  account,
  variant,
}: AccountProps & { variant: 'header' | 'plain' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toggleArchived = useToggleArchived();
  const { openCallLog, callSheet } = useContactCall();
  const [isPlanning, setIsPlanning] = useState(false);
  const actions: MenuAction[] = [
    { label: t('plan.add.toPlan'), icon: 'calendar-plus', onPress: () => setIsPlanning(true) },
    {
      label: t('calls.log.add'),
      description: t('calls.log.addHint'),
      icon: 'phone-log-outline',
      onPress: () => openCallLog(account.id),
    },
    {
      label: t('accounts.actions.archive'),
      description: t('accounts.actions.archiveHint'),
      icon: 'archive-outline',
      isDestructive: true,
      onPress: () => toggleArchived(account),
    },
  ];
  return (
    <>
      <IconButton
        variant={variant}
        icon="pencil-outline"
        accessibilityLabel={t('accounts.actions.edit')}
        onPress={() => navigation.navigate('AccountForm', { accountId: account.id })}
      />
      {!account.archived && <ActionMenu variant={variant} title={account.name} actions={actions} />}
      <AddToPlanSheet
        accountId={account.id}
        isOpen={isPlanning}
        onClose={() => setIsPlanning(false)}
      />
      {callSheet}
    </>
  );
}
