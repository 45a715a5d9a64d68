import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormMultiSelectField,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
  Notice,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components';
import {
  DOCUMENT_EXTENSIONS,
  documentFormSchema,
  MAX_DOCUMENT_BYTES,
  suggestTitle,
  uploadDocument,
  type DocumentFormValues,
} from '../../features/documents/documentForm';
import { DOCUMENT_KINDS } from '../../features/documents/documents';
import { pickChangedFields } from '../../features/admin/listRows';
import { useAppDispatch, useIsOnline, useRecord, useSubmission, useSyncRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { usePlatform, type LocalFile } from '../../platform';
import { useUpdateDocumentMutation } from '../../services/generatedApi';
import { DocumentFileField } from './components/DocumentFileField';
import { useNamedOptions } from './useDocumentLabels';

const NEW_DOCUMENT: DocumentFormValues = {
  title: '',
  kind: 'pitchbook',
  supplierId: null,
  marketIds: [],
};

/** Uploads a document or edits its details. Online only. */
export function DocumentFormScreen({ navigation, route }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const refreshRecords = useSyncRefresh();
  const { documentPicker, random } = usePlatform();
  const document = useRecord('documents', route.params?.documentId);
  const supplierOptions = useNamedOptions('suppliers');
  const marketOptions = useNamedOptions('markets');
  const [updateDocument] = useUpdateDocumentMutation();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [upload, setUpload] = useState<{ id: string; file: LocalFile } | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<DocumentFormValues>({
    resolver: zodResolver(documentFormSchema),
    defaultValues: document ?? NEW_DOCUMENT,
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || upload !== null);

  async function chooseFile() {
    const file = await documentPicker.pickDocument(DOCUMENT_EXTENSIONS);
    if (file === null) {
      return;
    }
    if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
      setFileError(t('documents.form.fileTooLarge'));
      return;
    }
    setFileError(null);
    setUpload({ id: random.createUuid(), file });
    if (getValues('title') === '') {
      setValue('title', suggestTitle(file.name), { shouldValidate: formState.isSubmitted });
    }
  }

  async function saveDocument(values: DocumentFormValues) {
    if (document) {
      const documentUpdate = pickChangedFields(values, document);
      await updateDocument({ documentId: document.id, documentUpdate }).unwrap();
    } else if (upload) {
      setProgress(0);
      await dispatch(uploadDocument({ ...upload, values, onProgress: setProgress }));
    } else {
      return;
    }
    refreshRecords();
    disableDiscardGuard();
    navigation.goBack();
    showToast({ message: t(document ? 'documents.form.saved' : 'documents.form.uploaded') });
  }

  function submitForm() {
    setFileError(document || upload ? null : t('documents.form.fileRequired'));
    handleSubmit(values => submit(() => saveDocument(values)))();
  }

  return (
    <Screen
      title={t(document ? 'documents.form.editTitle' : 'documents.form.newTitle')}
      footer={
        <Button
          label={t(document ? 'common.actions.save' : 'documents.form.upload')}
          className="flex-1"
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('documents.form.offline')} />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {!document && (
        <DocumentFileField
          file={upload?.file ?? null}
          error={fileError}
          progress={isSubmitting ? progress : null}
          onPress={() => chooseFile().catch(() => setFileError(t('documents.form.fileUnreadable')))}
        />
      )}
      <Card>
        <FormTextField control={control} name="title" label={t('documents.form.title')} />
        <FormSegmentedField
          control={control}
          name="kind"
          label={t('documents.form.kind')}
          options={DOCUMENT_KINDS.map(kind => ({
            value: kind,
            label: t(`documents.kinds.${kind}`),
          }))}
        />
        <FormSelectField
          control={control}
          name="supplierId"
          label={t('documents.supplier')}
          placeholder={t('common.none')}
          options={supplierOptions}
          isClearable
        />
        <FormMultiSelectField
          control={control}
          name="marketIds"
          label={t('documents.form.markets')}
          placeholder={t('common.allMarkets')}
          hint={t('documents.form.marketsHint')}
          options={marketOptions}
        />
      </Card>
    </Screen>
  );
}
