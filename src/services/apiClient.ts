export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  signal?: AbortSignal;
}

export interface ApiClient {
  send<Response>(request: ApiRequest): Promise<Response>;
}
