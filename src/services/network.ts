import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

/** The transport to the API. Tests pass a stand-in. */
export interface Network {
  /** Replaces the default adapter of axios. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export const defaultNetwork: Network = {
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = handlers.onOpen;
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = event => handlers.onClose(event.code);
    return socket;
  },
};

/** A captive portal answers 200 with a page, which must not count as the API accepting a write. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new AxiosError('The response is an HTML page', AxiosError.ERR_NETWORK, response.config);
  }
  return response;
}

export function createHttpClient(apiUrl: string, network: Network): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list parameter as `id=1&id=2`, without brackets.
    paramsSerializer: { indexes: null },
  });
  http.interceptors.response.use(rejectHtmlResponse);
  return http;
}
