import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputModeOptions } from 'react-native';

import { Button, FormTextField, Notice, Sheet, useConfirmDiscard } from '../../../components';
import {
  applyEditedValues,
  EDITABLE_FIELDS,
  getEditableValues,
  type EditableField,
  type EditableValues,
} from '../../../features/pending/writeContent';
import { useAppDispatch, useErrorMessage, useSubmission } from '../../../hooks';
import { retryWrite, type QueuedWrite } from '../../../sync';

const MULTILINE_FIELDS: EditableField[] = ['text', 'note', 'reason'];
const INPUT_MODES: Partial<Record<EditableField, InputModeOptions>> = {
  phone: 'tel',
  email: 'email',
};

export function EditWriteSheet({ write, onClose }: { write: QueuedWrite; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const getErrorMessage = useErrorMessage();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const defaultValues = getEditableValues(write);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<EditableValues>({ defaultValues });

  const saveAndRetry = handleSubmit(values =>
    submit(async () => {
      await dispatch(retryWrite(write.id, current => applyEditedValues(current, values)));
      onClose();
    }),
  );
  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={t('sync.attention.editTitle')}
      footer={
        <Button
          label={t('sync.attention.saveAndRetry')}
          onPress={saveAndRetry}
          isLoading={isSubmitting}
          className="flex-1"
        />
      }
    >
      <Notice tone="danger" message={errorMessage ?? getErrorMessage(write.error)} />
      {EDITABLE_FIELDS.filter(name => name in defaultValues).map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`sync.fields.${name}`)}
          hint={write.error?.fields?.[name] && t('sync.attention.checkField')}
          multiline={MULTILINE_FIELDS.includes(name)}
          inputMode={INPUT_MODES[name]}
        />
      ))}
    </Sheet>
  );
}
