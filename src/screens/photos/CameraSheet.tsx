import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

import {
  Button,
  EmptyState,
  FullScreenLayer,
  IconButton,
  joinClasses,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { MAX_PHOTO_DIMENSION } from '../../features/photos/photoFiles';
import { useErrorMessage, usePermission } from '../../hooks';
import { usePlatform, type LocalFile, type ViewfinderHandle } from '../../platform';
import { useBreakpoint, useTheme } from '../../theme';

interface CameraSheetProps {
  isOpen: boolean;
  title: string;
  /** Advice on framing, shown below the viewfinder. */
  hint?: string;
  /** Controls above the shutter, such as chips. */
  children?: ReactNode;
  onClose: () => void;
  /** Stores the temporary `file`. The sheet closes if this succeeds, and shows the error if not. */
  onCapture: (file: LocalFile) => unknown;
}

function useCaptureAction({ onCapture, onClose }: CameraSheetProps) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isBusy, setIsBusy] = useState(false);

  async function runCapture(getPhoto: () => Promise<LocalFile | null> | undefined) {
    setIsBusy(true);
    try {
      const file = await getPhoto();
      if (file) {
        await onCapture(file);
        onClose();
      }
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      setIsBusy(false);
    }
  }

  return { runCapture, isBusy };
}

function OpenCameraSheet(props: CameraSheetProps) {
  const { title, hint, children, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMedium } = useBreakpoint();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { camera, device, photoLibrary } = usePlatform();
  const { status, requestPermission } = usePermission(camera.permission);
  const { runCapture, isBusy } = useCaptureAction(props);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [viewfinderStatus, setViewfinderStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission();
    }
  }, [status, requestPermission]);

  const pickPhoto = () => runCapture(() => photoLibrary.pickPhoto(MAX_PHOTO_DIMENSION));
  const takePhoto = () =>
    runCapture(() => viewfinderRef.current?.capturePhoto(MAX_PHOTO_DIMENSION));

  if (status === 'denied' || status === 'unavailable' || viewfinderStatus === 'failed') {
    const reason = status === 'denied' ? 'denied' : 'unavailable';
    return (
      <Sheet isOpen title={title} onClose={onClose}>
        {children}
        <EmptyState
          icon="camera-off-outline"
          title={t(`photos.camera.${reason}Title`)}
          message={t('photos.camera.libraryInstead')}
          action={{
            label: t('photos.camera.chooseFromLibrary'),
            icon: 'image-multiple-outline',
            isLoading: isBusy,
            onPress: pickPhoto,
          }}
        >
          {reason === 'denied' && device.openSettings && (
            <Button
              variant="text"
              label={t('photos.camera.openSettings')}
              onPress={device.openSettings}
            />
          )}
        </EmptyState>
      </Sheet>
    );
  }

  const canTakePhoto = viewfinderStatus === 'ready' && !isBusy;
  return (
    <FullScreenLayer title={title} onClose={onClose}>
      <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
        <View className="flex-1 items-center justify-center">
          {status === 'granted' && (
            <camera.Viewfinder
              ref={viewfinderRef}
              onReady={() => setViewfinderStatus('ready')}
              onError={() => setViewfinderStatus('failed')}
            />
          )}
          {!canTakePhoto && (
            <ActivityIndicator
              size="large"
              color={colors.onBrand}
              aria-label={t('common.loading')}
            />
          )}
        </View>
        <View
          className={joinClasses(
            'gap-4 self-center px-4 pb-6 pt-4',
            isLandscape ? 'w-[310px]' : 'w-full max-w-[720px]',
          )}
        >
          {!!hint && (
            <Text variant="secondary" color="onBrand" className="text-center">
              {hint}
            </Text>
          )}
          {children && (
            <View className={isMedium ? 'max-w-full self-center' : undefined}>{children}</View>
          )}
          <View className="flex-row items-center justify-center gap-12">
            <View className="rounded-full bg-on-brand/15">
              <IconButton
                icon="image-multiple-outline"
                variant="header"
                size="large"
                accessibilityLabel={t('photos.camera.chooseFromLibrary')}
                isDisabled={isBusy}
                onPress={pickPhoto}
              />
            </View>
            <Pressable
              role="button"
              aria-label={t('photos.camera.takePhoto')}
              disabled={!canTakePhoto}
              className="h-[76px] w-[76px] rounded-full border-4 border-on-brand p-1 active:opacity-60"
              onPress={takePhoto}
            >
              <View
                className={`flex-1 rounded-full ${canTakePhoto ? 'bg-on-brand' : 'bg-on-brand/40'}`}
              />
            </Pressable>
            <View className="w-[52px]" />
          </View>
        </View>
      </View>
    </FullScreenLayer>
  );
}

/** Takes one photo. It asks for the camera on first use, and offers the library without it. */
export function CameraSheet(props: CameraSheetProps) {
  return props.isOpen ? <OpenCameraSheet {...props} /> : null;
}
