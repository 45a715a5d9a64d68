import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, ProgressBar, Text } from '../../../components';
import { getDocumentFile } from '../../../features/documents/documentFiles';
import type { SalesDocument } from '../../../features/documents/documents';
import { useRemoteFile } from '../../../features/downloads/useRemoteFile';
import { useIsOnline } from '../../../hooks';
import { useFormatters } from '../../../i18n';

/** Shows whether the document opens offline, and downloads it on request. */
export function DownloadControl({ document }: { document: SalesDocument }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isOnline = useIsOnline();
  const { download, startDownload } = useRemoteFile(getDocumentFile(document), false);
  const { title } = document;

  if (download?.status === 'ready') {
    return (
      <View
        accessible
        role="img"
        aria-label={t('documents.download.ready', { title })}
        className="min-w-11 items-center"
      >
        <Icon name="check-circle" size={20} color="success" />
        <Text variant="tab" color="success">
          {t('documents.download.saved')}
        </Text>
      </View>
    );
  }
  if (download?.status === 'downloading') {
    return (
      <View className="w-11 gap-1">
        <Text variant="captionStrong" color="primary" className="text-center">
          {formatPercent(download.progress)}
        </Text>
        <ProgressBar
          progress={download.progress}
          accessibilityLabel={t('documents.download.inProgress', { title })}
        />
      </View>
    );
  }
  const hasFailed = download?.status === 'failed' && isOnline;
  return (
    <IconButton
      icon={hasFailed ? 'refresh' : 'download-outline'}
      variant="tinted"
      tone={hasFailed ? 'danger' : 'primary'}
      accessibilityLabel={t(`documents.download.${hasFailed ? 'retry' : 'start'}`, { title })}
      isDisabled={!isOnline}
      onPress={startDownload}
    />
  );
}
