import { configureStore } from '@reduxjs/toolkit';
import type { ApiRequest } from '../../src/services/ApiClient';
import { toApiError } from '../../src/services/apiError';
import { generatedApi } from '../../src/services/generatedApi';
import { createHttpClient, defaultNetwork } from '../../src/services/network';

// The API server serves this page at `dashboards/page/`, below its base URL.
const API_URL = new URL('../..', window.location.href).href;

/**
 * Exchanges the single-use `code` for a token that reads reports and stays in memory.
 * Returns a store that runs the generated endpoints with it and the org's currency, or null if the
 * exchange fails.
 */
export async function createReportSession(code: string, onUnauthorized: () => void) {
  const http = createHttpClient(API_URL, defaultNetwork);
  const apiClient = {
    async send({ body, ...config }: ApiRequest) {
      try {
        return (await http.request({ ...config, data: body })).data;
      } catch (error) {
        if (toApiError(error).status === 401) {
          onUnauthorized();
        }
        throw error;
      }
    },
  };
  const store = configureStore({
    reducer: { [generatedApi.reducerPath]: generatedApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: { apiClient } } }).concat(
        generatedApi.middleware,
      ),
  });
  const { data } = await store.dispatch(
    generatedApi.endpoints.createReportToken.initiate({ reportTokenRequest: { code } }),
  );
  if (!data) {
    return null;
  }
  http.defaults.headers.common.Authorization = `Bearer ${data.reportToken}`;
  return { store, currency: data.currency };
}
