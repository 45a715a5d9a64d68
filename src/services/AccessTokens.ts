import { ApiRequestError, isUnreachable, toApiError, type ApiError } from './apiError';

interface AccessTokensOptions {
  /** Exchanges the refresh token for an access token. */
  refresh(): Promise<string>;
  /** Called when the server ends the session. */
  onSessionEnd(error: ApiError): void;
}

const REVOKED_ERROR: ApiError = {
  status: null,
  code: 'sign_in_required',
  message: 'No request is sent until the user signs in again',
};

/** Holds one user's access token in memory and refreshes it at most once at a time. */
export class AccessTokens {
  private token: string | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private isRevoked = false;
  /** Incremented by `setToken` and `revoke`, so that an older refresh cannot undo either. */
  private generation = 0;

  constructor(private readonly options: AccessTokensOptions) {}

  /** Starts a session. With a null `token`, the first request refreshes. */
  setToken(token: string | null): void {
    this.token = token;
    this.pendingRefresh = null;
    this.isRevoked = false;
    this.generation += 1;
  }

  /** Fails every request without sending it, until the next `setToken`. */
  revoke(): void {
    this.setToken(null);
    this.isRevoked = true;
  }

  /** Returns the token in memory, without a refresh. */
  peekToken(): string | null {
    return this.token;
  }

  async getToken(): Promise<string> {
    if (this.isRevoked) {
      throw new ApiRequestError(REVOKED_ERROR);
    }
    if (this.token !== null) {
      return this.token;
    }
    this.pendingRefresh ??= this.refreshToken();
    return this.pendingRefresh;
  }

  /** Makes the next `getToken` refresh, unless `token` was already replaced. */
  discardToken(token: string): void {
    if (this.token === token) {
      this.token = null;
    }
  }

  /** Runs `attempt`, and after a 401 runs it once more with a refreshed token. */
  async runWithToken<Result>(attempt: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.getToken();
    try {
      return await attempt(token);
    } catch (error) {
      if (toApiError(error).status !== 401) {
        throw error;
      }
      this.discardToken(token);
      return attempt(await this.getToken());
    }
  }

  private async refreshToken(): Promise<string> {
    const generation = this.generation;
    try {
      const token = await this.options.refresh();
      if (generation === this.generation) {
        this.token = token;
        return token;
      }
    } catch (error) {
      const apiError = toApiError(error);
      if (generation === this.generation) {
        if (apiError.status === 401) {
          this.revoke();
          this.options.onSessionEnd(apiError);
        }
        // A failed refresh is not a verdict on the request that needed it, so it has no status.
        const code = isUnreachable(apiError) ? 'network_error' : apiError.code;
        throw new ApiRequestError({ status: null, code, message: apiError.message });
      }
    } finally {
      if (generation === this.generation) {
        this.pendingRefresh = null;
      }
    }
    return this.getToken();
  }
}
