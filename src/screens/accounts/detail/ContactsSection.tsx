import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import type { Contact } from '../../../features/accounts/types';
import { useExternalApps } from '../../../hooks';
import { useContactCall } from '../../calls/useContactCall';
import type { AccountProps } from './AccountProps';
import { ContactSheet } from './ContactSheet';
import { useAccountContacts } from './useAccountContacts';

export function ContactsSection({ account }: AccountProps) {
  const { t } = useTranslation();
  const { contacts, query } = useAccountContacts(account);
  const { composeEmail } = useExternalApps();
  const { startCall, callSheet } = useContactCall();
  const [editing, setEditing] = useState<{ contact?: Contact } | null>(null);

  function renderContact(contact: Contact) {
    const { id, name, title, phone, email } = contact;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={title}
        onPress={() => setEditing({ contact })}
        actions={
          <>
            {!!email && (
              <IconButton
                icon="email-outline"
                accessibilityLabel={t('accounts.contacts.write', { name })}
                onPress={() => composeEmail(email)}
              />
            )}
            {!!phone && (
              <IconButton
                variant="tinted"
                tone="success"
                icon="phone-outline"
                accessibilityLabel={t('accounts.contacts.call', { name })}
                onPress={() => startCall(contact)}
              />
            )}
          </>
        }
      >
        {!!phone && <Text variant="secondary">{phone}</Text>}
      </ListRow>
    );
  }

  function renderContacts() {
    if (contacts.length > 0) return <RowGroup>{contacts.map(renderContact)}</RowGroup>;
    const emptyState = (
      <EmptyState
        isCompact
        icon="account-plus-outline"
        title={t('accounts.contacts.emptyTitle')}
        message={t('accounts.contacts.emptyMessage')}
      />
    );
    if (!query) return emptyState;
    return (
      <QueryState query={query} isCompact>
        {() => emptyState}
      </QueryState>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('accounts.contacts.title')}
        action={{ label: t('accounts.contacts.add'), onPress: () => setEditing({}) }}
      />
      {renderContacts()}
      {editing && (
        <ContactSheet
          accountId={account.id}
          contact={editing.contact}
          onClose={() => setEditing(null)}
        />
      )}
      {callSheet}
    </>
  );
}
