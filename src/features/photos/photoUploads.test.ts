import { buildExecution } from '../../../testing/execution';
import { buildAccount } from '../../../testing/records';
import {
  getStore,
  launchController,
  startTestSession,
  type TestSession,
} from '../../../testing/testSession';
import { enqueueWrite } from '../../sync';
import { drainQueue } from '../../sync/drainQueue';
import { selectFileKey } from '../downloads/downloads';
import { buildExecutionWrite } from '../objectives/executions';
import { getPhotoPath, MAX_CACHED_PHOTO_COUNT, prunePhotoCache } from './photoFiles';
import { addEvidencePhoto, releaseEvidencePhoto, selectPhotoUploadStatus } from './photoUploads';

const account = buildAccount();
const storePhoto = jest.fn(() => ({ status: 201 }));
let session: TestSession;

function addPhoto(fields: object = {}) {
  const file = { ...session.platform.files.createTemporaryFile('shelf.jpg'), ...fields };
  return session.store.dispatch(addEvidencePhoto(account.id, file));
}

beforeEach(async () => {
  storePhoto.mockClear();
  session = await startTestSession({ handlers: { 'POST /evidence-photos': storePhoto } });
  session.setOnline(false);
});

it('uploads an offline photo after a restart with the cache directory emptied', async () => {
  const id = await addPhoto();
  session.stop();
  session.platform.files.temporaryUris.clear();
  session.setOnline(true);

  const store = getStore((await launchController(session.api, session.platform)).controller);
  await store.dispatch(drainQueue('uploads'));

  expect(storePhoto).toHaveBeenCalledTimes(1);
  expect(selectPhotoUploadStatus(store.getState(), id)).toBe('uploaded');
});

it('queues a HEIC photo that the device could not convert', async () => {
  const id = await addPhoto({ mimeType: 'image/heic' });

  expect(session.getQueuedRequests()).toMatchObject([
    { upload: { file: { key: expect.stringContaining(`${id}.heic`) } } },
  ]);
});

it('queues nothing when the device is full', async () => {
  jest.spyOn(session.platform.files, 'storeFile').mockRejectedValue(new Error('No space left'));

  await expect(addPhoto()).rejects.toMatchObject({ apiError: { code: 'storage_error' } });
  expect(session.getQueuedRequests()).toEqual([]);
});

it('refuses a photo over 25 MB', async () => {
  await expect(addPhoto({ sizeBytes: 26 * 1024 * 1024 })).rejects.toMatchObject({
    apiError: { code: 'payload_too_large' },
  });
});

it('keeps only unsent photos when the cache is full', async () => {
  const { files } = session.platform;
  const getKey = (path: string) => selectFileKey(session.store.getState(), path);
  const unsentId = await addPhoto();
  for (let index = 0; index < MAX_CACHED_PHOTO_COUNT; index++) {
    await files.storeFile(
      getKey(getPhotoPath(`old-${index}`, 'full')),
      files.createTemporaryFile('old.jpg'),
    );
  }

  await session.store.dispatch(prunePhotoCache());

  expect(await files.listKeys(getKey('photos'))).toEqual([getKey(getPhotoPath(unsentId, 'full'))]);
});

it('keeps the upload of a released photo that a queued record names', async () => {
  const photoId = await addPhoto();
  const execution = buildExecution({ photoId });
  await session.store.dispatch(enqueueWrite(buildExecutionWrite(execution, execution.userId)));

  await session.store.dispatch(releaseEvidencePhoto(photoId));

  expect(selectPhotoUploadStatus(session.store.getState(), photoId)).toBe('waiting');
});
