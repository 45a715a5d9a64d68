import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from './apiError';
import type { ApiClient, ApiRequest } from './ApiClient';

/** Sends a request with the `ApiClient` that the store passes as its thunk extra argument. */
const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const { apiClient } = api.extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.send({ ...request, signal: api.signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** The generated client injects its endpoints into this API. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  endpoints: () => ({}),
  // In seconds. A screen that was open earlier still has its data when the signal is gone.
  keepUnusedDataFor: 30 * 60,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
});
