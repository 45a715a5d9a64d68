import { ApiRequestError } from '../services/apiError';
import { REQUEST_TIMEOUT_MS } from '../services/network';
import type { Services } from './syncThunk';
import { IDEMPOTENCY_HEADER, type Upload } from './writes';

/** Sends `upload`. It times out after 15 s without progress, whatever its total duration. */
export async function sendUpload(
  upload: Upload,
  idempotencyKey: string,
  { apiClient, platform }: Pick<Services, 'apiClient' | 'platform'>,
): Promise<void> {
  const file = await platform.files.getFile(upload.file.key);
  if (file === null) {
    const message = `No file is stored at ${upload.file.key}`;
    throw new ApiRequestError({ status: 410, code: 'file_missing', message });
  }
  const form = new FormData();
  Object.entries(upload.fields).forEach(([name, value]) => form.append(name, value));
  await platform.files.appendToForm(form, upload.file.fieldName, file);

  const abortController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  };
  restartStallTimer();
  try {
    await apiClient.send({
      url: upload.url,
      method: 'POST',
      body: form,
      headers: { [IDEMPOTENCY_HEADER]: idempotencyKey, 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: restartStallTimer,
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
