import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { DownloadRequest, FileStore, LocalFile } from '../platform';
import type { AccessTokens } from './AccessTokens';
import { ApiRequestError, isUnreachable, toApiError } from './apiError';

type RequestOptions = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'headers' | 'responseType' | 'signal' | 'timeout' | 'onUploadProgress'
>;

export interface ApiRequest extends RequestOptions {
  url: string;
  body?: unknown;
}

interface ApiClientOptions {
  http: AxiosInstance;
  accessTokens: AccessTokens;
  files: FileStore;
  onReachabilityChange(isReachable: boolean): void;
}

/** Sends one user's authenticated requests. Every method rejects with `ApiRequestError`. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  send<Response>({ body, headers, ...config }: ApiRequest): Promise<Response> {
    return this.runAuthorized(async authorization => {
      const response = await this.options.http.request<Response>({
        ...config,
        data: body,
        headers: { ...headers, Authorization: authorization },
      });
      return response.data;
    });
  }

  /** Returns the absolute URL of `path`, for a page that the API serves. */
  resolveUrl(path: string): string {
    return this.options.http.getUri({ url: path });
  }

  /** Stores the response at `key` in the file store. `url` is relative to the API's base URL. */
  downloadFile({
    url,
    params,
    ...request
  }: Omit<DownloadRequest, 'headers'> & Pick<ApiRequest, 'params'>): Promise<LocalFile> {
    return this.runAuthorized(authorization =>
      this.options.files.downloadFile({
        ...request,
        url: this.options.http.getUri({ url, params }),
        headers: { Authorization: authorization },
      }),
    );
  }

  private async runAuthorized<Result>(
    attempt: (authorization: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await this.options.accessTokens.runWithToken(accessToken =>
        attempt(`Bearer ${accessToken}`),
      );
      this.options.onReachabilityChange(true);
      return result;
    } catch (error) {
      const apiError = toApiError(error);
      if (isUnreachable(apiError)) {
        this.options.onReachabilityChange(false);
      } else if (apiError.status !== null) {
        this.options.onReachabilityChange(true);
      }
      throw new ApiRequestError(apiError);
    }
  }
}
