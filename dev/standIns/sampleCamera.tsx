import { useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, LocalFile, ViewfinderProps } from '../../src/platform';

const reportGranted = async () => 'granted' as const;

/** A camera that shows the next of `photoUris` after each capture. */
export function createSampleCamera(
  photoUris: string[],
  loadPhoto: (uri: string) => Promise<LocalFile>,
): Camera {
  let captureCount = 0;

  function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
    const [uri] = useState(photoUris[captureCount % photoUris.length]);

    useImperativeHandle(ref, () => ({
      capturePhoto() {
        captureCount += 1;
        return loadPhoto(uri);
      },
    }));

    return (
      <Image
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={onReady}
        onError={onError}
      />
    );
  }

  return { permission: { getStatus: reportGranted, request: reportGranted }, Viewfinder };
}
