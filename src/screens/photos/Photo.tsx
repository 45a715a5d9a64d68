import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, IconButton, joinClasses, Skeleton, Tag } from '../../components';
import { useRemoteFile } from '../../features/downloads/useRemoteFile';
import {
  getPhotoFile,
  type PhotoSource,
  type PhotoVariant,
} from '../../features/photos/photoFiles';
import { useIsOnline } from '../../hooks';
import { usePhotoUploadState } from './usePhotoUploadState';
import { ZoomableImage } from './ZoomableImage';

const UPLOAD_BADGES = {
  waiting: { icon: 'cloud-off-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  rejected: { icon: 'refresh', tone: 'danger' },
} as const;

interface PhotoProps extends PhotoSource, Pick<ViewProps, 'className'> {
  accessibilityLabel: string;
  variant?: PhotoVariant;
  resizeMode?: 'cover' | 'contain';
  /** False hides the upload badge, for a caller that shows the state itself. */
  hasUploadBadge?: boolean;
  /** Shows the whole photo with zoom controls, in place of `resizeMode` and `onPress`. */
  isZoomable?: boolean;
  onPress?: () => void;
}

function UploadBadge({ id, isCompact }: { id: string; isCompact: boolean }) {
  const { t } = useTranslation();
  const { status, retryUpload } = usePhotoUploadState(id);
  if (status === 'uploaded') {
    return null;
  }

  const { icon, tone } = UPLOAD_BADGES[status];
  const label = t(`photos.upload.${status}`);
  const badge = (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-tag bg-card">
      {isCompact ? (
        <View className="p-1">
          <Icon name={icon} size={16} color={tone} />
        </View>
      ) : (
        <Tag icon={icon} tone={tone} label={label} />
      )}
    </View>
  );
  return status === 'rejected' ? (
    <Pressable
      role="button"
      aria-label={label}
      className="absolute bottom-0 left-0 min-h-11 min-w-11 items-start justify-end p-2 active:opacity-70"
      onPress={retryUpload}
    >
      {badge}
    </Pressable>
  ) : (
    <View className="absolute bottom-2 left-2">{badge}</View>
  );
}

/** Shows the device's copy of a photo, else the server's. The caller sets the size. */
export function Photo(props: PhotoProps) {
  const { id, variant = 'full', resizeMode = 'cover', hasUploadBadge = true, onPress } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploaded = usePhotoUploadState(id).status === 'uploaded';
  // A photo taken on this device has only its full variant, which also serves as the thumbnail.
  const fullUri = useRemoteFile(getPhotoFile(props, 'full'), false).uri;
  const requested = useRemoteFile(getPhotoFile(props, variant), isUploaded);
  const uri = fullUri ?? requested.uri;
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const isShown = uri !== undefined && uri !== unreadableUri;
  const markUnreadable = () => setUnreadableUri(uri);

  function renderContent() {
    if (isShown && props.isZoomable) {
      return <ZoomableImage uri={uri} label={props.accessibilityLabel} onError={markUnreadable} />;
    }
    if (isShown) {
      return (
        <Pressable
          role={onPress ? 'button' : 'img'}
          aria-label={props.accessibilityLabel}
          tabIndex={onPress ? 0 : -1}
          className={joinClasses(
            'absolute inset-0',
            onPress ? 'active:opacity-80' : 'cursor-default',
          )}
          onPress={onPress}
        >
          <Image
            source={{ uri }}
            resizeMode={resizeMode}
            style={StyleSheet.absoluteFill}
            onError={markUnreadable}
          />
        </Pressable>
      );
    }
    if (uri !== undefined) {
      return (
        <View accessible role="img" aria-label={t('photos.unreadable')}>
          <Icon name="image-broken-variant" size={26} />
        </View>
      );
    }
    if (!isOnline || !isUploaded) {
      return (
        <View accessible role="img" aria-label={t('common.states.offlineTitle')}>
          <Icon name={isUploaded ? 'cloud-off-outline' : 'image-outline'} size={26} />
        </View>
      );
    }
    if (requested.download?.status === 'failed') {
      const label = t('photos.reload');
      return (
        <IconButton icon="refresh" accessibilityLabel={label} onPress={requested.startDownload} />
      );
    }
    return <Skeleton className="absolute inset-0" />;
  }

  return (
    <View
      className={joinClasses(
        'items-center justify-center overflow-hidden',
        !(props.isZoomable && isShown) && 'bg-elevated',
        props.className,
      )}
    >
      {renderContent()}
      {hasUploadBadge && <UploadBadge id={id} isCompact={variant === 'thumbnail'} />}
    </View>
  );
}
