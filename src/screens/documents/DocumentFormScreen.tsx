import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormSegmentedField,
  FormTextField,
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
import { DOCUMENT_KINDS, type SalesDocument } from '../../features/documents/documents';
import { pickChangedFields } from '../../features/admin/listRows';
import { useAppDispatch, useRecord, useSubmission, useSyncRefresh } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { usePlatform, type LocalFile } from '../../platform';
import { useUpdateDocumentMutation } from '../../services/generatedApi';
import { EditorScreen } from '../editors/EditorScreen';
import { MarketsField, SupplierField } from '../editors/scopeFields';
import { DocumentFileField } from './components/DocumentFileField';
import { MissingDocumentScreen } from './components/MissingDocumentScreen';

type DocumentFileError = 'fileRequired' | 'fileTooLarge' | 'fileUnreadable';

const NEW_DOCUMENT: DocumentFormValues = {
  title: '',
  kind: 'pitchbook',
  supplierId: null,
  marketIds: [],
};

/** Uploads a document or edits its details. Online only. */
function DocumentForm({ document }: { document: SalesDocument | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const refreshRecords = useSyncRefresh();
  const { documentPicker, random } = usePlatform();
  const [updateDocument] = useUpdateDocumentMutation();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [upload, setUpload] = useState<{ id: string; file: LocalFile } | null>(null);
  const [fileError, setFileError] = useState<DocumentFileError | null>(null);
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
      setFileError('fileTooLarge');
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
    setFileError(document || upload ? null : 'fileRequired');
    handleSubmit(values => submit(() => saveDocument(values)))();
  }

  return (
    <EditorScreen
      title={t(document ? 'documents.form.editTitle' : 'documents.form.newTitle')}
      submitLabel={document ? undefined : t('documents.form.upload')}
      status={{ submit: submitForm, isSubmitting, errorMessage }}
    >
      {!document && (
        <DocumentFileField
          file={upload?.file ?? null}
          error={fileError && t(`documents.form.${fileError}`)}
          progress={isSubmitting ? progress : null}
          onPress={() => chooseFile().catch(() => setFileError('fileUnreadable'))}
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
        <SupplierField control={control} name="supplierId" />
        <MarketsField control={control} name="marketIds" hint={t('documents.form.marketsHint')} />
      </Card>
    </EditorScreen>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const documentId = route.params?.documentId;
  const document = useRecord('documents', documentId);
  return documentId && !document ? <MissingDocumentScreen /> : <DocumentForm document={document} />;
}
