import { diskFiles, imagePickerModule } from '../../../testing/native/fakeNativeModules';

import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { ViewfinderHandle } from '../interfaces/media';
import { photoLibrary, Viewfinder } from './camera';

const mockCapturePhoto = jest.fn();
// Nitro modules are C++ host objects, so the package itself is faked.
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({}),
  usePhotoOutput: () => ({ capturePhoto: mockCapturePhoto }),
}));

const disposeBitmap = jest.fn();

function createImage(width: number, height: number): object {
  return {
    width,
    height,
    dispose: disposeBitmap,
    resizeAsync: async (newWidth: number, newHeight: number) => createImage(newWidth, newHeight),
    async saveToTemporaryFileAsync() {
      diskFiles.set(`/caches/${width}x${height}.jpg`, 'pixels');
      return `/caches/${width}x${height}.jpg`;
    },
  };
}

function capturePhoto(width: number, height: number) {
  const toImageAsync = async () => createImage(width, height);
  mockCapturePhoto.mockResolvedValue({ toImageAsync, dispose: disposeBitmap });
  const ref = createRef<ViewfinderHandle>();
  render(<Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current?.capturePhoto(2560);
}

describe('Viewfinder', () => {
  it.each([
    [3024, 4032, '1920x2560.jpg'],
    [1280, 960, '1280x960.jpg'],
  ])('limits the longer side of a %i by %i photo', async (width, height, name) => {
    expect(await capturePhoto(width, height)).toMatchObject({ name, mimeType: 'image/jpeg' });
  });

  it('releases the photo and both bitmaps', async () => {
    await capturePhoto(3024, 4032);

    expect(disposeBitmap).toHaveBeenCalledTimes(3);
  });
});

describe('photoLibrary', () => {
  function setResponse(response: object) {
    imagePickerModule.launchImageLibrary.mockImplementation((_options, callback) =>
      callback(response),
    );
  }

  it('returns the photo that the picker downscaled', async () => {
    diskFiles.set('/caches/shelf.jpg', 'pixels');
    setResponse({ assets: [{ uri: 'file:///caches/shelf.jpg' }] });

    expect(await photoLibrary.pickPhoto(2560)).toMatchObject({ name: 'shelf.jpg', sizeBytes: 6 });
    expect(imagePickerModule.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      maxWidth: 2560,
      maxHeight: 2560,
    });
  });

  it('resolves with null on cancellation', async () => {
    setResponse({ didCancel: true });

    expect(await photoLibrary.pickPhoto(2560)).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    setResponse({ errorCode: 'others', errorMessage: 'Out of memory' });

    await expect(photoLibrary.pickPhoto(2560)).rejects.toThrow('Out of memory');
  });
});
