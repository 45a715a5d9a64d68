import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Button, IconButton, Sheet } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { CallAccountButton } from '../../calls/CallAccountButton';
import { NoteEditor, useHasNoteDraft } from '../../notes/NoteEditor';
import { SaveNoteButton } from '../../notes/SaveNoteButton';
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
        <NoteEditor target={target} />
      </Sheet>
    </>
  );
}

/** The buttons of an account's bottom action bar. */
export function AccountFooterActions({ account }: AccountProps) {
  const { t } = useTranslation();
  const { startVisit, startingAccountId, openVisit } = useStartVisit();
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
  return (
    <>
      <Button
        icon="map-marker-check"
        label={t(isVisiting ? 'visits.resume' : 'visits.start')}
        isLoading={startingAccountId !== null}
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
  const editAccount = () => navigation.navigate('AccountForm', { accountId: account.id });
  return (
    <>
      <IconButton
        variant={variant}
        icon="pencil-outline"
        accessibilityLabel={t('accounts.actions.edit')}
        onPress={editAccount}
      />
      <ActionMenu
        variant={variant}
        title={account.name}
        actions={[
          { label: t('accounts.actions.edit'), icon: 'pencil-outline', onPress: editAccount },
          {
            label: t(account.archived ? 'accounts.actions.restore' : 'accounts.actions.archive'),
            description: account.archived ? undefined : t('accounts.actions.archiveHint'),
            icon: account.archived ? 'archive-arrow-up-outline' : 'archive-outline',
            isDestructive: !account.archived,
            onPress: () => toggleArchived(account),
          },
        ]}
      />
    </>
  );
}
