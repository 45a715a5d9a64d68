import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldError, ListRow, ProgressBar, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { LocalFile } from '../../../platform';

interface DocumentFileFieldProps {
  file: LocalFile | null;
  error: string | null;
  /** A fraction while the upload runs. */
  progress: number | null;
  onPress: () => void;
}

export function DocumentFileField({ file, error, progress, onPress }: DocumentFileFieldProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const changeLabel = (
    <Text variant="secondaryStrong" color="primary">
      {t('documents.form.changeFile')}
    </Text>
  );

  return (
    <View className="gap-1.5">
      <Card isPadded={false}>
        <ListRow
          icon={file ? 'file-check-outline' : 'file-upload-outline'}
          tone={file ? 'success' : 'primary'}
          title={file?.name ?? t('documents.form.chooseFile')}
          subtitle={file ? formatFileSize(file.sizeBytes) : t('documents.form.fileHint')}
          trailing={file && progress === null ? changeLabel : undefined}
          onPress={progress === null ? onPress : undefined}
        />
        {progress !== null && (
          <View className="px-4 pb-4">
            <ProgressBar progress={progress} accessibilityLabel={t('documents.form.uploading')} />
          </View>
        )}
      </Card>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}
