import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, IconButton, type IconButtonProps } from '../../components';
import { selectCallDrafts } from '../../features/calls/callDrafts';
import { useAppSelector } from '../../hooks';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { useAccountContacts } from '../accounts/detail/useAccountContacts';
import { useContactCall } from './useContactCall';

interface CallAccountButtonProps extends AccountProps, Pick<IconButtonProps, 'size'> {
  /** Renders the labeled main button of an action bar in place of an icon. */
  isPrimary?: boolean;
}

/**
 * Dials the account's only number, or asks which of several. Without a number, or with a call that
 * is not logged yet, it opens the log.
 */
export function CallAccountButton({ account, size, isPrimary }: CallAccountButtonProps) {
  const { t } = useTranslation();
  const { startCall, openCallLog, callSheet } = useContactCall();
  const contacts = useAccountContacts(account).contacts.filter(contact => contact.phone);
  const hasUnloggedCall = account.id in useAppSelector(selectCallDrafts);
  const [isChoosing, setIsChoosing] = useState(false);
  const shouldDial = contacts.length > 0 && !hasUnloggedCall;
  const icon = shouldDial ? 'phone-outline' : 'phone-log-outline';
  const label = t(shouldDial ? 'accounts.contacts.callTitle' : 'calls.log.title');

  function callAccount() {
    if (!shouldDial) openCallLog(account.id);
    else if (contacts.length > 1) setIsChoosing(true);
    else startCall(contacts[0]);
  }

  return (
    <>
      {isPrimary ? (
        <Button
          icon={icon}
          label={t(shouldDial ? 'calls.dial' : 'calls.log.short')}
          onPress={callAccount}
          className="flex-1"
        />
      ) : (
        <IconButton
          variant="outline"
          size={size}
          tone={hasUnloggedCall ? 'warning' : undefined}
          icon={icon}
          accessibilityLabel={label}
          onPress={callAccount}
        />
      )}
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('accounts.contacts.callTitle')}
        subtitle={account.name}
        actions={contacts.map(contact => ({
          label: contact.name,
          description: [contact.title, contact.phone].filter(Boolean).join(' · '),
          icon: 'phone-outline',
          onPress: () => startCall(contact),
        }))}
      />
      {callSheet}
    </>
  );
}
