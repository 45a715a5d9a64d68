import { useApiClient } from '../../hooks';
import { usePlatform } from '../../platform';
import type { ApiRequest } from '../../services/ApiClient';

/** Returns a function that downloads a file from the API and lets the user save it. */
export function useFileDownload() {
  const apiClient = useApiClient();
  const { files, random } = usePlatform();

  return async (url: string, params: ApiRequest['params'], fileName: string): Promise<void> => {
    const key = `exports/${random.createUuid()}-${fileName}`;
    try {
      await files.saveFileAs(await apiClient.downloadFile({ url, params, key }), fileName);
    } finally {
      await files.removeFile(key);
    }
  };
}
