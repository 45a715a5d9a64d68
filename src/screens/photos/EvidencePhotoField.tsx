import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, FieldError, IconTile, joinClasses, Text, useConfirm } from '../../components';
import { addEvidencePhoto, releaseEvidencePhoto } from '../../features/photos/photoUploads';
import { useAppDispatch } from '../../hooks';
import { usePlatform } from '../../platform';
import { CameraSheet } from './CameraSheet';
import { EvidenceThumbnail } from './EvidenceThumbnail';
import { usePhotoUploadState } from './usePhotoUploadState';

interface EvidencePhotoFieldProps {
  accountId: string;
  /** What to photograph. It titles the camera. */
  label: string;
  /** The photo's id. */
  value: string | null | undefined;
  onChange: (photoId: string | null) => void;
  hasError?: boolean;
}

function UploadError({ photoId }: { photoId: string }) {
  const { errorMessage } = usePhotoUploadState(photoId);
  return errorMessage && <FieldError message={errorMessage} />;
}

/** Takes a photo and queues its upload at once, so that a form or a draft holds only its id. */
export function EvidencePhotoField(props: EvidencePhotoFieldProps) {
  const { accountId, label, value, onChange, hasError } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { crashReporter } = usePlatform();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const openCamera = () => setIsCameraOpen(true);

  function replacePhoto(photoId: string | null) {
    onChange(photoId);
    if (value) dispatch(releaseEvidencePhoto(value)).catch(crashReporter.recordError);
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('photos.field.removeTitle'),
      message: t('photos.field.removeMessage'),
      confirmLabel: t('photos.field.remove'),
      isDestructive: true,
    });
    if (isConfirmed) replacePhoto(null);
  }

  return (
    <View className="gap-2">
      {value ? (
        <>
          <EvidenceThumbnail
            photoId={value}
            label={t('photos.field.photoOf', { label })}
            variant="full"
            className="aspect-[4/3] max-h-[360px] w-full rounded-card"
          />
          <UploadError photoId={value} />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              size="medium"
              icon="camera-retake-outline"
              label={t('photos.field.retake')}
              className="flex-1"
              onPress={openCamera}
            />
            <Button
              variant="neutral"
              size="medium"
              icon="trash-can-outline"
              label={t('common.actions.remove')}
              onPress={confirmRemoval}
            />
          </View>
        </>
      ) : (
        <Pressable
          role="button"
          aria-label={t('photos.field.add')}
          className={joinClasses(
            'items-center gap-3 rounded-card border-2 border-dashed bg-card px-4 py-8 active:opacity-70',
            hasError ? 'border-danger' : 'border-border',
          )}
          onPress={openCamera}
        >
          <IconTile
            icon="camera-plus-outline"
            tone={hasError ? 'danger' : 'primary'}
            size="large"
          />
          <Text variant="bodyStrong" color="primary">
            {t('photos.field.add')}
          </Text>
        </Pressable>
      )}
      <CameraSheet
        isOpen={isCameraOpen}
        title={label}
        onClose={() => setIsCameraOpen(false)}
        onCapture={async file => replacePhoto(await dispatch(addEvidencePhoto(accountId, file)))}
      />
    </View>
  );
}
