import { createErrorReply } from '../../../dev/standIns/api/messages';
import { buildVisit } from '../../../testing/records';
import { startTestSession, type TestSession } from '../../../testing/testSession';
import { selectRecords, selectWrites } from '../../sync';
import { drainQueue } from '../../sync/drainQueue';
import { selectShelfPhotoStatus } from './status';
import { addShelfPhoto, deleteShelfPhoto } from './writes';

let session: TestSession;

function addPhoto() {
  const file = session.platform.files.createTemporaryFile('shelf.jpg');
  return session.store.dispatch(addShelfPhoto(buildVisit(), 'spirits', file));
}

function getPhotoStatus() {
  const state = session.store.getState();
  return selectShelfPhotoStatus(state, selectRecords(state, 'shelfPhotos')[0]);
}

beforeEach(async () => {
  const rejectPhoto = () => createErrorReply(415, 'unsupported_media_type');
  session = await startTestSession({ handlers: { 'POST /photos': rejectPhoto } });
});

test('a photo taken offline is waiting', async () => {
  session.setOnline(false);

  await addPhoto();

  expect(getPhotoStatus()).toBe('waiting');
});

test('a photo that the server refuses is rejected', async () => {
  await addPhoto();

  await session.store.dispatch(drainQueue('uploads'));

  expect(getPhotoStatus()).toBe('rejected');
});

test('deleting a rejected photo empties the queue', async () => {
  const photoId = await addPhoto();
  await session.store.dispatch(drainQueue('uploads'));

  await session.store.dispatch(deleteShelfPhoto(photoId));

  expect(selectWrites(session.store.getState())).toEqual([]);
});
