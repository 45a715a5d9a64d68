import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  IconButton,
  Sheet,
  useConfirm,
  useConfirmDiscard,
  useToast,
} from '../../../components';
import { contactFormSchema } from '../../../features/accounts/accountSchemas';
import {
  buildCreateContactWrite,
  buildDeleteContactWrite,
  buildUpdateContactWrite,
} from '../../../features/accounts/accountWrites';
import type { Contact } from '../../../features/accounts/types';
import { useEnqueueWrite } from '../../../hooks';
import { usePlatform } from '../../../platform';

interface ContactSheetProps {
  accountId: string;
  /** Omitted for a new contact. */
  contact?: Contact;
  onClose: () => void;
}

export function ContactSheet({ accountId, contact, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const { random } = usePlatform();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: {
      name: contact?.name ?? '',
      title: contact?.title ?? '',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
    },
  });
  const { isDirty, isSubmitting } = formState;

  const saveContact = handleSubmit(async values => {
    const write = contact
      ? buildUpdateContactWrite(contact, values)
      : buildCreateContactWrite({ id: random.createUuid(), accountId, ...values });
    if (isDirty && !(await enqueueWrite(write))) return;
    onClose();
    showToast({ message: t('accounts.contacts.saved') });
  });

  async function deleteContact({ id, name }: Contact) {
    const isConfirmed = await confirm({
      title: t('accounts.contacts.deleteTitle', { name }),
      message: t('accounts.contacts.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueueWrite(buildDeleteContactWrite(id)))) {
      onClose();
      showToast({ message: t('accounts.contacts.deleted') });
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={t(contact ? 'accounts.contacts.editTitle' : 'accounts.contacts.newTitle')}
      footer={
        <>
          {contact && (
            <IconButton
              variant="outline"
              size="large"
              tone="danger"
              icon="trash-can-outline"
              accessibilityLabel={t('accounts.contacts.delete')}
              onPress={() => deleteContact(contact)}
            />
          )}
          <Button
            label={t('accounts.contacts.save')}
            isLoading={isSubmitting}
            onPress={saveContact}
            className="flex-1"
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.contacts.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('title')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('accounts.contacts.jobTitle')}
        placeholder={t('common.optional')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('accounts.contacts.phone')}
        placeholder={t('common.optional')}
        icon="phone-outline"
        inputMode="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('accounts.contacts.email')}
        placeholder={t('common.optional')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => saveContact()}
      />
    </Sheet>
  );
}
