import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Identity } from '../../../src/features/auth/identitySlice';
import type { AppConfigRead } from '../../../src/services/generatedApi';
import type { Network, SocketHandlers } from '../../../src/services/network';
import type { RealtimeEvent } from '../../../src/services/RealtimeConnection';
import { AuthStandIn } from './AuthStandIn';
import { FeedStandIn } from './FeedStandIn';
import {
  createErrorReply,
  NETWORK_ERROR,
  type Handler,
  type Reply,
  type StandInRequest,
} from './messages';

/** Runs around every request. It can delay it, fail it, or lose its response. */
export type Interceptor = (request: StandInRequest, handle: () => Promise<Reply>) => Promise<Reply>;

/** An in-memory API for the app's tests: sign-in, the change feed and the event socket. */
export class ApiStandIn {
  readonly feed = new FeedStandIn();
  readonly auth: AuthStandIn;
  /** Every request that the app sent, in order. */
  readonly requests: StandInRequest[] = [];
  config: AppConfigRead = {
    minSupportedVersion: '1.0.0',
    latestVersion: '1.0.0',
    iosStoreUrl: 'https://ios-store.example.com/caskline',
    androidStoreUrl: 'https://android-store.example.com/caskline',
  };
  isReachable = true;
  interceptor: Interceptor = (_request, handle) => handle();

  private readonly handlers = new Map<string, Handler>();
  private readonly sockets = new Set<SocketHandlers>();
  private readonly repliesByIdempotencyKey = new Map<string, Reply>();

  constructor(org: Identity['org']) {
    this.auth = new AuthStandIn(org);
    this.feed.putRecords({ orgs: [org] });
    this.on('POST /auth/heartbeat', () => ({ status: 204 }));
    this.on('GET /sync/changes', ({ params }) => ({ body: this.feed.getPage(params) }));
  }

  readonly network: Network = {
    httpAdapter: config => this.sendRequest(config),
    openSocket: (_url, handlers) => {
      Promise.resolve().then(() => (this.isReachable ? handlers.onOpen() : handlers.onClose(1006)));
      return {
        send: message => {
          if (this.auth.findUserId(JSON.parse(message).accessToken)) {
            this.sockets.add(handlers);
            handlers.onMessage(JSON.stringify({ type: 'ready' }));
          } else {
            handlers.onClose(4401);
          }
        },
        close: () => this.sockets.delete(handlers),
      };
    },
  };

  /** Answers authenticated requests to `route`, such as `GET /insights` or `PATCH /notes/:id`. */
  on(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  addUser(user: Identity['user']): void {
    this.auth.addUser(user);
    this.feed.putRecords({ users: [user] });
  }

  publishEvent(event: RealtimeEvent): void {
    this.sockets.forEach(socket => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(code: number): void {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach(socket => socket.onClose(code));
  }

  getRequests(route: string): StandInRequest[] {
    return this.requests.filter(request => matchesRoute(route, request));
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: StandInRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      userId: this.auth.findUserId(String(config.headers.Authorization).replace('Bearer ', '')),
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    this.requests.push(request);
    const {
      status = 200,
      headers = {},
      body,
    } = this.isReachable
      ? await this.interceptor(request, () => this.handleRequest(request))
      : NETWORK_ERROR;
    if (status === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status, statusText: '', headers, config, data: body ?? '' };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  }

  private async handleRequest(request: StandInRequest): Promise<Reply> {
    const publicReply =
      request.path === '/config' ? { body: this.config } : this.auth.handleRequest(request);
    if (publicReply) {
      return publicReply;
    }
    if (!request.userId) {
      return createErrorReply(401, 'unauthorized');
    }
    const { idempotencyKey } = request;
    const originalReply = idempotencyKey && this.repliesByIdempotencyKey.get(idempotencyKey);
    if (originalReply) {
      return originalReply;
    }
    const handler = [...this.handlers].find(([route]) => matchesRoute(route, request))?.[1];
    // A 503 leaves a queued write pending, which is what most screen tests need.
    const reply = handler ? await handler(request) : createErrorReply(503, 'unavailable');
    if (idempotencyKey && reply.status !== null && (reply.status ?? 200) < 400) {
      this.repliesByIdempotencyKey.set(idempotencyKey, reply);
    }
    return reply;
  }
}

function matchesRoute(route: string, { method, path }: StandInRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}
