import type { AxiosInstance } from 'axios';

import type { Platform } from '../../platform';
import type * as Api from '../../services/generatedApi';

const REFRESH_TOKEN_KEY = 'refresh-token';
/** Orders every change of the refresh token, which all tabs share as one cookie. */
const TOKEN_LOCK = 'refresh-token';

/** The requests that need no access token, and the storage of the refresh token. */
export class AuthClient {
  constructor(
    private readonly http: AxiosInstance,
    private readonly platform: Platform,
  ) {}

  signIn(email: string, password: string): Promise<Api.SignInResponse> {
    const body: Api.LoginRequest = { email, password, client: this.platform.clientKind };
    return this.requestTokens<Api.SignInResponse>('/auth/login', async () => body);
  }

  /** Resolves with an access token. The server refuses if the session is not that of `userId`. */
  async refresh(userId: string): Promise<string> {
    const { accessToken } = await this.requestTokens<Api.TokenResponse>(
      '/auth/refresh',
      async (): Promise<Api.RefreshRequest> => ({
        userId,
        refreshToken: await this.platform.secureStorage?.getItem(REFRESH_TOKEN_KEY),
      }),
    );
    return accessToken;
  }

  /** Forgets the refresh token, and revokes the session if the server is reachable. */
  signOut(userId: string): Promise<void> {
    return this.platform.tabs.runExclusive(TOKEN_LOCK, async () => {
      const refreshToken = await this.platform.secureStorage?.getItem(REFRESH_TOKEN_KEY);
      await this.platform.secureStorage?.removeItem(REFRESH_TOKEN_KEY);
      const body: Api.RefreshRequest = { userId, refreshToken };
      // A session that is not revoked here ends at its idle timeout.
      await Promise.allSettled([this.http.post('/auth/logout', body)]);
    });
  }

  private requestTokens<Response extends Api.TokenResponse>(
    url: string,
    getBody: () => Promise<object>,
  ): Promise<Response> {
    return this.platform.tabs.runExclusive(TOKEN_LOCK, async () => {
      const { data } = await this.http.post<Response>(url, await getBody());
      if (data.refreshToken) {
        await this.platform.secureStorage?.setItem(REFRESH_TOKEN_KEY, data.refreshToken);
      }
      return data;
    });
  }
}
