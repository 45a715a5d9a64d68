import type { Identity } from '../../../src/features/auth/identitySlice';
import { createErrorReply, type Reply, type StandInRequest } from './messages';

export const STAND_IN_PASSWORD = 'stand-in-password';

/** Sign-in with canned tokens. Every user has the password `STAND_IN_PASSWORD`. */
export class AuthStandIn {
  private readonly users: Identity['user'][] = [];
  private readonly suspendedUserIds = new Set<string>();
  private readonly userIdsByAccessToken = new Map<string, string>();
  /** The error code of the next refresh, by user. Null while the user's session is valid. */
  private readonly endCodesByUserId = new Map<string, string | null>();
  private tokenCount = 0;

  constructor(private readonly org: Identity['org']) {}

  addUser(user: Identity['user']): void {
    this.users.push(user);
  }

  findUserId(accessToken: string): string | undefined {
    return this.userIdsByAccessToken.get(accessToken);
  }

  expireAccessTokens(): void {
    this.userIdsByAccessToken.clear();
  }

  /** Ends the session as the server's idle timeout does. */
  expireSession(userId: string): void {
    this.endSession(userId, 'session_expired');
  }

  setSuspended(userId: string, isSuspended: boolean): void {
    if (isSuspended) {
      this.suspendedUserIds.add(userId);
      this.endSession(userId, 'suspended');
    } else {
      this.suspendedUserIds.delete(userId);
    }
  }

  /** Returns undefined for a request that is not part of sign-in. */
  handleRequest({ path, body, userId }: StandInRequest): Reply | undefined {
    switch (path) {
      case '/auth/login':
        return this.signIn(String(body.email), String(body.password));
      case '/auth/refresh':
        return this.refresh(String(body.userId));
      case '/auth/logout':
        this.endSession(String(userId), 'session_revoked');
        return { status: 204 };
      default:
        return undefined;
    }
  }

  private signIn(email: string, password: string): Reply {
    const user = this.users.find(candidate => candidate.email === email);
    if (!user || password !== STAND_IN_PASSWORD) {
      return createErrorReply(401, 'invalid_credentials');
    }
    if (this.suspendedUserIds.has(user.id)) {
      return createErrorReply(403, 'suspended');
    }
    this.endCodesByUserId.set(user.id, null);
    return { body: { ...this.issueTokens(user.id), user, org: this.org } };
  }

  private refresh(userId: string): Reply {
    const endCode = this.endCodesByUserId.get(userId);
    return endCode === null
      ? { body: this.issueTokens(userId) }
      : createErrorReply(401, endCode ?? 'session_revoked');
  }

  private issueTokens(userId: string) {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    this.userIdsByAccessToken.set(accessToken, userId);
    return { accessToken, refreshToken: `refresh-${this.tokenCount}` };
  }

  private endSession(userId: string, code: string): void {
    this.endCodesByUserId.set(userId, code);
    for (const [accessToken, tokenUserId] of this.userIdsByAccessToken) {
      if (tokenUserId === userId) {
        this.userIdsByAccessToken.delete(accessToken);
      }
    }
  }
}
