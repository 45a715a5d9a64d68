import { type CSSProperties, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { type ImageSize, limitImageSize } from '../imageSize';
import type { LocalFile } from '../interfaces/files';
import type { Camera, PhotoLibrary, ViewfinderProps } from '../interfaces/media';
import { chooseFile, createLocalFile } from './blobs';
import { createPermission, promptForMedia, stopStream } from './permissions';
import { FILL_STYLE } from './styles';

const JPEG_QUALITY = 0.85;
const CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};
const VIDEO_STYLE: CSSProperties = { ...FILL_STYLE, objectFit: 'contain' };

async function encodeJpeg(source: CanvasImageSource, size: ImageSize, maxDimension: number) {
  const { width, height } = limitImageSize(size, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The 2D canvas context is unavailable');
  }
  context.imageSmoothingQuality = 'high';
  // JPEG has no alpha channel, and transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return createLocalFile(blob, 'photo.jpg');
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamRequest = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    streamRequest.then(
      stream => {
        if (videoRef.current) {
          videoRef.current.srcObject = stream;
        }
      },
      () => reportError(),
    );
    return () => {
      streamRequest.then(stopStream, () => {});
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto(maxDimension) {
      const video = videoRef.current;
      if (video === null) {
        throw new Error('capturePhoto requires a mounted viewfinder');
      }
      const size = { width: video.videoWidth, height: video.videoHeight };
      return encodeJpeg(video, size, maxDimension);
    },
  }));

  return (
    <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} onPlaying={onReady} />
  );
}

export function createCamera(): Camera {
  return { permission: createPermission('camera', () => promptForMedia(CONSTRAINTS)), Viewfinder };
}

async function downscalePhoto(file: File, maxDimension: number): Promise<LocalFile> {
  // `createImageBitmap` applies the EXIF orientation. Only Safari decodes HEIC.
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (bitmap === null) {
    return createLocalFile(file, file.name);
  }
  try {
    return await encodeJpeg(bitmap, bitmap, maxDimension);
  } finally {
    bitmap.close();
  }
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto(maxDimension) {
    const file = await chooseFile('image/jpeg,image/png,image/webp,image/heic,.heic');
    return file && downscalePhoto(file, maxDimension);
  },
};
