import { z } from 'zod';

import type { AccessTokens } from './AccessTokens';
import { getBackoffDelayMs } from './backoff';
import type { Network, Socket } from './network';

const UNAUTHORIZED_CLOSE_CODE = 4401;

const readySchema = z.object({ type: z.literal('ready') });
const eventSchema = z.object({
  type: z.enum(['data.changed', 'notification.created', 'insight.updated', 'photo.status']),
  id: z.string().nullish(),
});

export type RealtimeEvent = z.infer<typeof eventSchema>;

interface RealtimeOptions {
  apiUrl: string;
  network: Network;
  accessTokens: AccessTokens;
  /** Called after every successful handshake. Events before it were not delivered. */
  onReady(): void;
  onEvent(event: RealtimeEvent): void;
  /** Called when an established connection is lost. */
  onDrop(): void;
}

/** The authenticated event socket. It reconnects with backoff until `close`. */
export class RealtimeConnection {
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** Incremented by `close`, so that callbacks of an earlier attempt are ignored. */
  private generation = 0;

  constructor(private readonly options: RealtimeOptions) {}

  /** Connects now, replacing any current socket. */
  async connect(): Promise<void> {
    this.close();
    const generation = this.generation;
    const accessToken = await this.options.accessTokens.getToken().catch(() => null);
    if (generation !== this.generation) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnect();
    } else {
      this.openSocket(accessToken);
    }
  }

  close(): void {
    this.generation += 1;
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
    this.socket = null;
  }

  private openSocket(accessToken: string): void {
    const { apiUrl, network, accessTokens, onReady, onEvent, onDrop } = this.options;
    const generation = this.generation;
    let isReady = false;

    const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => socket.send(JSON.stringify({ accessToken })),
      onMessage: data => {
        if (generation !== this.generation) {
          return;
        }
        const message: unknown = JSON.parse(data);
        const event = eventSchema.safeParse(message);
        if (event.success) {
          onEvent(event.data);
        } else if (readySchema.safeParse(message).success) {
          isReady = true;
          this.failureCount = 0;
          onReady();
        }
      },
      onClose: code => {
        if (generation !== this.generation) {
          return;
        }
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          accessTokens.discardToken(accessToken);
        }
        if (isReady) {
          onDrop();
        }
        this.scheduleReconnect();
      },
    });
    this.socket = socket;
  }

  private scheduleReconnect(): void {
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
  }
}
