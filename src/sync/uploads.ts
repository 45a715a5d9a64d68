import { ApiRequestError } from '../services/apiError';
import { postMultipart } from '../services/multipart';
import type { Services } from './syncThunk';
import { IDEMPOTENCY_HEADER, type Upload } from './writes';

export async function sendUpload(
  { url, fields, file: { key, fieldName } }: Upload,
  idempotencyKey: string,
  { apiClient, platform }: Pick<Services, 'apiClient' | 'platform'>,
): Promise<void> {
  const file = await platform.files.getFile(key);
  if (file === null) {
    const message = `No file is stored at ${key}`;
    throw new ApiRequestError({ status: 410, code: 'file_missing', message });
  }
  const headers = { [IDEMPOTENCY_HEADER]: idempotencyKey };
  const request = { url, fields, file, fileFieldName: fieldName, headers };
  await postMultipart(request, apiClient, platform.files);
}
