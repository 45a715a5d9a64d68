import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

import { DownloadError } from '../platform';

/** A failed request in serializable form. `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  message: string;
  /** Error code by field name, for validation failures. */
  fields?: Record<string, string>;
  /** The record that a rejected creation duplicates. */
  existingId?: string;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  existingId: z.string().optional(),
});

export class ApiRequestError extends Error {
  constructor(readonly apiError: ApiError) {
    super(apiError.message);
    this.name = 'ApiRequestError';
  }
}

function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'status' in value && 'code' in value;
}

/** Converts anything that a request can throw to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiRequestError) {
    return error.apiError;
  }
  if (isAxiosError(error)) {
    if (!error.response) {
      const code = error.code === AxiosError.ERR_CANCELED ? 'cancelled' : 'network_error';
      return { status: null, code, message: error.message };
    }
    const { status, data } = error.response;
    const body = errorBodySchema.safeParse(data);
    return body.success
      ? { status, ...body.data }
      : { status, code: 'unexpected_error', message: error.message };
  }
  if (error instanceof DownloadError) {
    const code = error.status === null ? 'network_error' : 'download_failed';
    return { status: error.status, code, message: error.message };
  }
  if (isApiError(error)) {
    return error;
  }
  return { status: null, code: 'unexpected_error', message: String(error) };
}

/** True if the request did not reach the API: no response, or a gateway's answer in its place. */
export function isUnreachable(error: ApiError): boolean {
  const isGatewayError = error.status !== null && error.status >= 502 && error.status <= 504;
  return error.code === 'network_error' || (isGatewayError && error.code === 'unexpected_error');
}

/** True if the server refused the request itself, so that sending it again cannot succeed. */
export function isRejection({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
