import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type IconButtonProps } from '../../components';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { useAccountContacts } from '../accounts/detail/useAccountContacts';
import { useContactCall } from './useContactCall';

/** Dials the account's only number, asks which of several, or just opens the log without one. */
export function CallAccountButton({ account, size }: AccountProps & Pick<IconButtonProps, 'size'>) {
  const contactCall = useContactCall();
  const { t } = useTranslation();
  const contacts = useAccountContacts(account).contacts.filter(contact => contact.phone);
  const [isChoosing, setIsChoosing] = useState(false);
  const hasPhone = contacts.length > 0;

  function callAccount() {
    if (contacts.length > 1) return setIsChoosing(true);
    return hasPhone ? contactCall.startCall(contacts[0]) : contactCall.openCallLog(account.id);
  }

  return (
    <>
      <IconButton
        variant="outline"
        size={size}
        icon={hasPhone ? 'phone-outline' : 'phone-log-outline'}
        accessibilityLabel={
          hasPhone
            ? t('accounts.contacts.callTitle')
            : t('calls.log.withAccount', { name: account.name })
        }
        onPress={callAccount}
      />
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('accounts.contacts.callTitle')}
        subtitle={account.name}
        actions={contacts.map(contact => ({
          label: contact.name,
          description: [contact.title, contact.phone].filter(Boolean).join(' · '),
          icon: 'phone-outline',
          onPress: () => contactCall.startCall(contact),
        }))}
      />
      {contactCall.callSheet}
    </>
  );
}
