import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState, IconTile, OfflineState, ProgressBar, Text } from '../../../components';
import type { Download } from '../../../features/downloads/downloadsSlice';
import { useErrorMessage, useIsOnline } from '../../../hooks';
import { useFormatters } from '../../../i18n';

interface DownloadStateProps {
  title: string;
  download: Download | undefined;
  onRetry: () => void;
}

/** What the viewer shows until the document's file is on the device. */
export function DownloadState({ title, download, onRetry }: DownloadStateProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineState message={t('documents.viewer.notDownloaded')} />;
  }
  if (download?.status === 'failed') {
    return <ErrorState message={getErrorMessage(download.error)} onRetry={onRetry} />;
  }
  const progress = download?.status === 'downloading' ? download.progress : 0;
  return (
    <View className="flex-1 items-center justify-center gap-4">
      <IconTile icon="download-outline" size="large" />
      <Text variant="bodyStrong">
        {t('documents.viewer.downloading', { percent: formatPercent(progress) })}
      </Text>
      <View className="w-56">
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('documents.download.inProgress', { title })}
        />
      </View>
    </View>
  );
}
