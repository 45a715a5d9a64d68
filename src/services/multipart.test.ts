import { CanceledError } from 'axios';

import { createFakeFileStore } from '../../testing/platform/fakeFiles';
import type { ApiClient, ApiRequest } from './ApiClient';
import { postMultipart } from './multipart';

const PHOTO_BYTES = 3_000_000;
/** 400 kbit/s. */
const BYTES_PER_SECOND = 50_000;

const sleep = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

/** Posts a photo through `transmit`, and returns the outcome after ten simulated minutes. */
async function postPhoto(transmit: (reportBytes: (loaded: number) => void) => Promise<unknown>) {
  const send = ({ signal, onUploadProgress }: ApiRequest) =>
    new Promise((resolve, reject) => {
      signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      const reportBytes = (loaded: number) =>
        onUploadProgress?.({ loaded, bytes: 0, lengthComputable: true });
      transmit(reportBytes).then(() => resolve('stored'));
    });
  const files = createFakeFileStore();
  const request = { url: '/photos', fields: {}, file: files.createTemporaryFile('shelf.jpg') };
  const outcome = postMultipart(request, { send } as ApiClient, files).catch(
    error => error.apiError.code,
  );
  await jest.advanceTimersByTimeAsync(600_000);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('completes a 3 MB upload at 400 kbit/s', async () => {
  const outcome = await postPhoto(async reportBytes => {
    for (let loaded = 0; loaded < PHOTO_BYTES; loaded += BYTES_PER_SECOND) {
      await sleep(1000);
      reportBytes(loaded + BYTES_PER_SECOND);
    }
  });

  expect(outcome).toBe('stored');
});

it('waits while the send buffer drains after the last progress event', async () => {
  const outcome = await postPhoto(async reportBytes => {
    reportBytes(PHOTO_BYTES);
    await sleep((PHOTO_BYTES / BYTES_PER_SECOND) * 1000);
  });

  expect(outcome).toBe('stored');
});

it('fails as a network error when progress stops', async () => {
  const outcome = await postPhoto(async reportBytes => {
    reportBytes(BYTES_PER_SECOND);
    await sleep(60_000);
  });

  expect(outcome).toBe('network_error');
});
