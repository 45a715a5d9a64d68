import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { isPdf, type SalesDocument } from '../../../features/documents/documents';
import { usePlatform } from '../../../platform';
import { useTheme } from '../../../theme';
import { ZoomableImage } from '../../photos';

export interface PagingProps {
  document: SalesDocument;
  pageNumber: number;
  onPageChange: (pageNumber: number) => void;
}

export interface DocumentPagesProps extends PagingProps {
  uri: string;
  onError: () => void;
  onPress?: () => void;
}

export function DocumentPages({ document, ...props }: DocumentPagesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = usePlatform();
  const [pageCount, setPageCount] = useState<number | null>(null);

  if (!isPdf(document)) {
    return (
      <View className="flex-1">
        <ZoomableImage
          uri={props.uri}
          label={document.title}
          onTap={props.onPress}
          onError={props.onError}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center">
      {pageCount === null && (
        <ActivityIndicator size="large" color={colors.muted} aria-label={t('common.loading')} />
      )}
      <PdfView {...props} onLoad={setPageCount} />
    </View>
  );
}

export function PageControls({
  document,
  pageNumber,
  onPageChange,
  isOnDark,
}: PagingProps & { isOnDark?: boolean }) {
  const { t } = useTranslation();
  const { pageCount } = document;
  const variant = isOnDark ? 'header' : 'tinted';
  if (pageCount === 1) {
    return null;
  }

  return (
    <View className="flex-row items-center justify-center gap-1">
      <IconButton
        icon="chevron-left"
        variant={variant}
        accessibilityLabel={t('documents.viewer.previousPage')}
        isDisabled={pageNumber <= 1}
        onPress={() => onPageChange(pageNumber - 1)}
      />
      <Text
        aria-live="polite"
        variant="secondaryStrong"
        color={isOnDark ? 'onBrand' : 'foreground'}
        className="min-w-14 px-1 text-center"
      >
        {t('documents.viewer.pagePosition', { pageNumber, pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        variant={variant}
        accessibilityLabel={t('documents.viewer.nextPage')}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onPageChange(pageNumber + 1)}
      />
    </View>
  );
}
