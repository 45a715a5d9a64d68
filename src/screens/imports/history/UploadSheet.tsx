import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  Button,
  IconTile,
  Notice,
  ProgressBar,
  SegmentedControl,
  Sheet,
  Text,
} from '../../../components';
import {
  IMPORT_EXTENSIONS,
  IMPORT_KINDS,
  isFileTooLarge,
} from '../../../features/imports/importJobs';
import { useApiClient, useContinuousActivity, useIsOnline, useSubmission } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { usePlatform, type LocalFile } from '../../../platform';
import type { CreateImportApiResponse, ImportKind } from '../../../services/generatedApi';
import { postMultipart } from '../../../services/multipart';

interface UploadSheetProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onClose: () => void;
  onUploaded: (importId: string) => void;
}

export function UploadSheet({ kind, onKindChange, onClose, onUploaded }: UploadSheetProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { documentPicker, files } = usePlatform();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useContinuousActivity(progress !== null);

  async function pickAndUpload() {
    const pickedFile = await documentPicker.pickDocument(IMPORT_EXTENSIONS);
    setFile(pickedFile);
    if (!pickedFile) return;
    try {
      if (isFileTooLarge(pickedFile)) return;
      setProgress(0);
      const request = {
        url: '/imports',
        fields: { kind },
        file: pickedFile,
        onProgress: setProgress,
      };
      onUploaded((await postMultipart<CreateImportApiResponse>(request, apiClient, files)).id);
    } finally {
      setProgress(null);
      await files.discardTemporaryFile(pickedFile);
    }
  }

  const problem =
    file && isFileTooLarge(file) ? t('imports.errors.import_file_too_large') : errorMessage;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('imports.upload.title')}
      subtitle={t('imports.upload.subtitle')}
      footer={
        <Button
          label={t(problem ? 'imports.upload.chooseAnother' : 'imports.upload.choose')}
          icon="file-upload-outline"
          isLoading={isSubmitting && progress !== null}
          isDisabled={!isOnline}
          onPress={() => submit(pickAndUpload)}
          className="flex-1"
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('imports.upload.kind')}
        options={IMPORT_KINDS.map(value => ({ value, label: t(`imports.kinds.${value}.name`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <Pressable
        role="button"
        disabled={!isOnline || progress !== null}
        onPress={() => submit(pickAndUpload)}
        className="items-center gap-2 rounded-card border border-dashed border-border bg-background px-4 py-6 active:bg-elevated"
      >
        <IconTile icon="file-table-outline" size="large" />
        <Text variant="bodyStrong" className="text-center">
          {file ? file.name : t('imports.upload.formats')}
        </Text>
        <Text variant="secondary" className="text-center">
          {file ? formatFileSize(file.sizeBytes) : t('imports.upload.limits')}
        </Text>
        {progress !== null && (
          <View className="mt-2 self-stretch">
            <ProgressBar progress={progress} accessibilityLabel={t('imports.upload.uploading')} />
          </View>
        )}
      </Pressable>
      {!isOnline ? (
        <Notice tone="warning" message={t('imports.upload.offline')} />
      ) : problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <Notice title={t('imports.upload.needs')} message={t(`imports.kinds.${kind}.columns`)} />
      )}
    </Sheet>
  );
}
