import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Camera, type Photo, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import { limitImageSize } from '../imageSize';
import type { LocalFile } from '../interfaces/files';
import type { PhotoLibrary, ViewfinderProps } from '../interfaces/media';
import { convertToPath, describeFile } from './paths';

const JPEG_QUALITY_PERCENT = 85;

async function saveDownscaledPhoto(photo: Photo, maxDimension: number): Promise<LocalFile> {
  // `toImageAsync` applies the sensor orientation. Each object holds a bitmap until disposed.
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const { width, height } = limitImageSize(image, maxDimension);
  const downscaled = await image.resizeAsync(width, height).finally(() => image.dispose());
  const path = await downscaled
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)
    .finally(() => downscaled.dispose());
  return describeFile(path);
}

export function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto(maxDimension) {
      return saveDownscaledPhoto(await photoOutput.capturePhoto({}, {}), maxDimension);
    },
  }));

  // `device` is undefined while the device list loads, and on hardware without a back camera.
  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
      onStarted={onReady}
      onError={onError}
    />
  );
}

/** The system photo picker needs no permission. */
export const photoLibrary: PhotoLibrary = {
  async pickPhoto(maxDimension) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.9,
      // iOS converts HEIC to JPEG in this mode.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(
        `The photo picker failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    const uri = response.assets?.[0]?.uri;
    return uri ? describeFile(convertToPath(uri)) : null;
  },
};
