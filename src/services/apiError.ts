import { isAxiosError } from 'axios';
import { z } from 'zod';

/** A failed request in serializable form. `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  message: string;
  /** Error code by field name, for validation failures. */
  fields?: Record<string, string>;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

export class ApiRequestError extends Error {
  constructor(readonly apiError: ApiError) {
    super(apiError.message);
    this.name = 'ApiRequestError';
  }
}

export function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'status' in value && 'code' in value;
}

/** Converts anything that a request can throw to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiRequestError) {
    return error.apiError;
  }
  if (isAxiosError(error)) {
    if (!error.response) {
      return { status: null, code: 'network_error', message: error.message };
    }
    const { status, data } = error.response;
    const body = errorBodySchema.safeParse(data);
    return body.success
      ? { status, ...body.data, fields: body.data.fields ?? undefined }
      : { status, code: 'unexpected_error', message: error.message };
  }
  if (isApiError(error)) {
    return error;
  }
  return { status: null, code: 'unexpected_error', message: String(error) };
}
