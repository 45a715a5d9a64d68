import { useSession } from '../context/SessionContext';
import type { ApiClient } from '../services/ApiClient';

/** Returns the client for what generated endpoints cannot do: multipart bodies and downloads. */
export function useApiClient(): ApiClient {
  return useSession().runtime.apiClient;
}
