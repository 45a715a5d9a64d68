export interface StandInRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  /** The user of the access token, if it is valid. */
  userId: string | undefined;
  idempotencyKey: string | undefined;
}

export interface Reply {
  /** Defaults to 200. Null is a network error. */
  status?: number | null;
  headers?: Record<string, string>;
  body?: unknown;
}

export type Handler = (request: StandInRequest) => Reply | Promise<Reply>;

export const NETWORK_ERROR: Reply = { status: null };

export function createErrorReply(status: number, code: string, details: object = {}): Reply {
  return { status, body: { code, message: code, ...details } };
}
