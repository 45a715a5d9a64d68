import type { AxiosInstance } from 'axios';

import type { Platform } from '../../platform';
import type * as Api from '../../services/generatedApi';
import type { PasswordLink } from './passwordLinks';

const REFRESH_TOKEN_KEY = 'refresh-token';
/** Orders every change of the refresh token, which all tabs share as one cookie. */
const TOKEN_LOCK = 'refresh-token';
const LINK_URLS: Record<PasswordLink['purpose'], string> = {
  invitation: '/auth/invitations/accept',
  reset: '/auth/password-resets/confirm',
};

/** The requests that need no access token, and the storage of the refresh token. */
export class AuthClient {
  constructor(
    private readonly http: AxiosInstance,
    private readonly platform: Platform,
  ) {}

  signIn(email: string, password: string): Promise<Api.SignInRead> {
    const body: Api.LoginRequest = { email, password, client: this.platform.clientKind };
    return this.requestTokens<Api.SignInRead>('/auth/login', async () => body);
  }

  redeemLink({ purpose, token }: PasswordLink, password: string): Promise<Api.SignInRead> {
    const client = this.platform.clientKind;
    const body: Api.PasswordResetConfirmation = { token, password, client };
    return this.requestTokens<Api.SignInRead>(LINK_URLS[purpose], async () => body);
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.http.post('/auth/password-resets', { email } satisfies Api.PasswordResetRequest);
  }

  async getConfig(): Promise<Api.AppConfigRead> {
    const { data } = await this.http.get<Api.AppConfigRead>('/config');
    return data;
  }

  /** Resolves with an access token. The server refuses if the session is not that of `userId`. */
  async refresh(userId: string): Promise<string> {
    const { accessToken } = await this.requestTokens<Api.TokensRead>(
      '/auth/refresh',
      async (): Promise<Api.RefreshRequest> => ({
        userId,
        refreshToken: await this.platform.secureStorage?.getItem(REFRESH_TOKEN_KEY),
      }),
    );
    return accessToken;
  }

  /** Forgets the refresh token, and revokes the session if the server is reachable. */
  signOut(accessToken: string | null): Promise<void> {
    return this.platform.tabs.runExclusive(TOKEN_LOCK, async () => {
      await this.platform.secureStorage?.removeItem(REFRESH_TOKEN_KEY);
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      // A session that is not revoked here ends at its idle timeout.
      await Promise.allSettled([this.http.post('/auth/logout', undefined, { headers })]);
    });
  }

  private requestTokens<Response extends Api.TokensRead>(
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
