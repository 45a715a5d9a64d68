import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createErrorReply } from '../../../dev/standIns/api/messages';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { buildAccount } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import { DownloadError } from '../../platform';
import { EvidencePhotoField } from './EvidencePhotoField';

const account = buildAccount();
const PHOTO_BUTTON = { name: 'Photo: Floor display' };

function Form({ initialId = null }: { initialId?: string | null }) {
  const [photoId, setPhotoId] = useState(initialId);
  return (
    <EvidencePhotoField
      accountId={account.id}
      label="Floor display"
      value={photoId}
      onChange={setPhotoId}
    />
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function takePhoto() {
  await pressButton('Add a photo');
  await pressButton('Take photo');
}

it('asks for the camera on the first press, before any fallback', async () => {
  const { platform } = await renderScreen(<Form />);

  await pressButton('Add a photo');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  expect(platform.state.permissions.camera.promptCount).toBe(1);
});

it('takes a photo from the library when the camera is denied', async () => {
  const { platform } = await renderScreen(<Form />);
  platform.state.permissions.camera.promptResult = 'denied';

  await pressButton('Add a photo');
  await screen.findByText('Camera access is off');
  await pressButton('Choose from library');

  expect(await screen.findByRole('button', PHOTO_BUTTON)).toBeOnTheScreen();
});

it('shows an offline photo as waiting', async () => {
  const { setOnline } = await renderScreen(<Form />);
  await act(async () => setOnline(false));

  await takePhoto();

  expect(await screen.findByRole('button', PHOTO_BUTTON)).toBeOnTheScreen();
  expect(screen.getByText('Uploads when online')).toBeOnTheScreen();
});

it('keeps the camera open when the photo cannot be stored', async () => {
  const { platform } = await renderScreen(<Form />);
  jest.spyOn(platform.files, 'storeFile').mockRejectedValue(new Error('No space left'));

  await takePhoto();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

it('sends a rejected photo again on request', async () => {
  const storePhoto = jest
    .fn(() => ({ status: 201 }))
    .mockReturnValueOnce(createErrorReply(404, 'not_found'));
  await renderScreen(<Form />, { handlers: { 'POST /evidence-photos': storePhoto } });
  await takePhoto();

  await pressButton('Upload failed. Try again');

  await waitFor(() => expect(storePhoto).toHaveBeenCalledTimes(2));
});

it('downloads a photo again after a failure', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.files, 'downloadFile').mockRejectedValueOnce(new DownloadError(500));
  await renderScreen(<Form initialId={platform.random.createUuid()} />, { platform });

  await pressButton('The photo did not load. Try again');

  expect(await screen.findByRole('button', PHOTO_BUTTON)).toBeOnTheScreen();
});

it('uploads only the last of two photos taken offline', async () => {
  const { getQueuedRequests, setOnline } = await renderScreen(<Form />);
  await act(async () => setOnline(false));
  await takePhoto();
  const [firstUpload] = getQueuedRequests();

  await pressButton('Retake');
  await pressButton('Take photo');

  await waitFor(() => expect(getQueuedRequests()).not.toContainEqual(firstUpload));
  expect(getQueuedRequests()).toHaveLength(1);
});

it('uploads nothing for a photo that was removed offline', async () => {
  const { getQueuedRequests, setOnline } = await renderScreen(<Form />);
  await act(async () => setOnline(false));
  await takePhoto();

  await pressButton('Remove');
  await pressButton('Remove photo');

  await waitFor(() => expect(getQueuedRequests()).toEqual([]));
});
