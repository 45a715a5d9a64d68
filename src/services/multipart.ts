import type { FileStore, LocalFile } from '../platform';
import type { ApiClient } from './ApiClient';
import { ApiRequestError, toApiError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './network';

/** A connection slower than 80 kbit/s counts as stalled. */
const MIN_BYTES_PER_MS = 10;
/** Progress events count the bytes that enter the system's send buffer, not those that leave it. */
const SEND_BUFFER_BYTES = 4 * 1024 * 1024;

export interface MultipartRequest {
  url: string;
  /** A list is sent as one part per item. Null and undefined values are omitted. */
  fields: Record<string, string | string[] | null | undefined>;
  file: LocalFile;
  fileFieldName?: string;
  headers?: Record<string, string>;
  /** How long the server may take to answer once it has the body. */
  responseTimeoutMs?: number;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Posts one file. The request times out when progress stops, whatever its total duration. */
export async function postMultipart<Response>(
  request: MultipartRequest,
  apiClient: ApiClient,
  files: FileStore,
): Promise<Response> {
  const { url, fields, file, fileFieldName = 'file', headers, onProgress } = request;
  const { responseTimeoutMs = REQUEST_TIMEOUT_MS } = request;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    [value ?? []].flat().forEach(item => form.append(name, item));
  }
  await files.appendToForm(form, fileFieldName, file);

  const abortController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function restartStallTimer(bufferedByteCount: number) {
    clearTimeout(stallTimer);
    const drainDurationMs = Math.min(bufferedByteCount, SEND_BUFFER_BYTES) / MIN_BYTES_PER_MS;
    stallTimer = setTimeout(() => abortController.abort(), drainDurationMs + responseTimeoutMs);
  }

  restartStallTimer(0);
  try {
    return await apiClient.send<Response>({
      url,
      method: 'POST',
      body: form,
      headers: { ...headers, 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress({ loaded, progress }) {
        restartStallTimer(loaded);
        onProgress?.(progress ?? 0);
      },
    });
  } catch (error) {
    const isStalled = abortController.signal.aborted;
    throw isStalled ? new ApiRequestError({ ...toApiError(error), code: 'network_error' }) : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
