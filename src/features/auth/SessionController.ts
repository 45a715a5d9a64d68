import { AppState, Keyboard } from 'react-native';

import type { Unsubscribe } from '../../platform';
import { AccessTokens } from '../../services/AccessTokens';
import { isUnreachable, toApiError, type ApiError } from '../../services/apiError';
import type { SignInRead } from '../../services/generatedApi';
import { UserRuntime, type Environment } from '../../store/UserRuntime';
import { selectIsOnline } from '../../sync';
import { AuthClient } from './AuthClient';
import { selectCurrentUser, selectOrg, type Identity } from './identitySlice';
import { IdleClock } from './IdleClock';
import { removeVerifier, storeVerifier, verifyPasswordOffline } from './offlineUnlock';
import type { PasswordLink } from './passwordLinks';
import { SessionStorage, type SessionFlags, type StoredSession } from './SessionStorage';

const LOCK_CHECK_INTERVAL_MS = 2_000;
const HEARTBEAT_INTERVAL_MS = 60_000;
/** An expired session asks for the password after this pause in the user's input. */
const ENTRY_PAUSE_MS = 10_000;

export interface Session extends SessionFlags {
  userId: string;
  runtime: UserRuntime;
}

export type SessionState =
  | { status: 'loading' | 'storageError' | 'signedOut'; session?: undefined }
  | { status: 'signedIn'; session: Session };

/** Owns sign-in, the lock and sign-out, and the `UserRuntime` of the signed-in user. */
export class SessionController {
  readonly authClient: AuthClient;
  private readonly sessionStorage: SessionStorage;
  private readonly idleClock: IdleClock;
  private readonly listeners = new Set<() => void>();
  private state: SessionState = { status: 'loading' };
  private lastHeartbeatAt = 0;
  /** Incremented by every change of user, so that a slow load cannot undo a later change. */
  private generation = 0;

  constructor(private readonly environment: Environment) {
    this.authClient = new AuthClient(environment.http, environment.platform);
    this.sessionStorage = new SessionStorage(environment.platform);
    this.idleClock = new IdleClock(environment.platform);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored session and watches for inactivity until the returned function runs. */
  start(): Unsubscribe {
    const lockTimer = setInterval(() => this.lockIfDue(), LOCK_CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', () => this.lockIfDue());
    const subscriptions = [
      this.idleClock.subscribeToOtherTabs(),
      this.sessionStorage.subscribeToOtherTabs(() => this.restore()),
      this.environment.platform.device.subscribeToInput(() => this.recordActivity()),
    ];
    this.restore();
    return () => {
      clearInterval(lockTimer);
      appStateSubscription.remove();
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.closeSession('loading');
    };
  }

  /** Adopts the session in device storage, which another tab may have changed. */
  async restore(): Promise<void> {
    const generation = ++this.generation;
    try {
      const [stored] = await Promise.all([this.sessionStorage.read(), this.idleClock.load()]);
      if (generation !== this.generation) {
        return;
      }
      await (stored ? this.openSession(stored, null) : this.closeSession('signedOut'));
    } catch (error) {
      this.reportError(error);
      this.closeSession('storageError');
    }
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.completeSignIn(await this.authClient.signIn(email, password), password);
  }

  /** Sets the password of an invitation or reset link, which also signs its user in. */
  async redeemLink(link: PasswordLink, password: string): Promise<void> {
    await this.completeSignIn(await this.authClient.redeemLink(link, password), password);
  }

  /** Signs in again. If the server is unreachable, a phone unlocks its local data instead. */
  async unlock(password: string): Promise<void> {
    const { session } = this.state;
    if (!session) {
      return;
    }
    try {
      await this.signIn(selectCurrentUser(session.runtime.store.getState()).email, password);
    } catch (error) {
      const apiError = toApiError(error);
      if (!isUnreachable(apiError)) {
        if (apiError.code === 'suspended') {
          await removeVerifier(this.environment.platform);
        }
        throw error;
      }
      session.runtime.setOnline(false);
      await verifyPasswordOffline(this.environment.platform, session.userId, password);
      await this.idleClock.recordInput();
      this.setFlags({ isLocked: false });
    }
  }

  /** Makes `password` the one that unlocks offline. The slow hash runs in the background. */
  updateVerifier(password: string): void {
    const { platform } = this.environment;
    const userId = this.state.session?.userId;
    if (userId) {
      storeVerifier(platform, userId, password).catch(this.reportError);
    }
  }

  lock(): void {
    this.setFlags({ isLocked: true });
  }

  /** The user's replica, queue and drafts stay in storage for their next sign-in. */
  async signOut(): Promise<void> {
    const { session } = this.state;
    if (!session) {
      return;
    }
    this.authClient.signOut(session.runtime.accessTokens.peekToken()).catch(this.reportError);
    await this.sessionStorage.update(() => null);
    this.closeSession('signedOut');
    this.environment.platform.device.clearLocation();
    await removeVerifier(this.environment.platform);
  }

  recordActivity(): void {
    // The first touch after a long absence must not restart the timeout.
    this.lockIfDue();
    const { session } = this.state;
    if (!session || session.isLocked) {
      return;
    }
    this.idleClock.recordInput().catch(this.reportError);
    if (Math.abs(Date.now() - this.lastHeartbeatAt) >= HEARTBEAT_INTERVAL_MS) {
      this.lastHeartbeatAt = Date.now();
      // A lost heartbeat is not retried: a later input sends the next one.
      Promise.allSettled([
        session.runtime.apiClient.send({ url: '/auth/heartbeat', method: 'POST' }),
      ]);
    }
  }

  private async completeSignIn({ user, org, accessToken }: SignInRead, password: string) {
    const stored: StoredSession = { identity: { user, org }, isLocked: false, isExpired: false };
    await this.idleClock.recordInput();
    await this.sessionStorage.update(() => stored);
    this.lastHeartbeatAt = Date.now();
    await this.openSession(stored, accessToken);
    this.updateVerifier(password);
  }

  private lockIfDue(): void {
    const { session } = this.state;
    if (!session || session.isLocked) {
      return;
    }
    const storeState = session.runtime.store.getState();
    const idleMs = this.idleClock.getIdleMs();
    const hasTimedOut = idleMs >= selectOrg(storeState).sessionTimeoutMin * 60_000;
    const isEntryInProgress = idleMs < ENTRY_PAUSE_MS || Keyboard.isVisible();
    if (hasTimedOut || (session.isExpired && selectIsOnline(storeState) && !isEntryInProgress)) {
      this.lock();
    }
  }

  private handleSessionEnd({ code }: ApiError): void {
    if (code === 'session_expired') {
      this.setFlags({ isExpired: true });
      this.lockIfDue();
    } else {
      this.setFlags({ isExpired: true, isLocked: true });
      removeVerifier(this.environment.platform).catch(this.reportError);
    }
  }

  private async openSession(stored: StoredSession, accessToken: string | null): Promise<void> {
    const { identity, isLocked, isExpired } = stored;
    const userId = identity.user.id;
    const current = this.state.session?.userId === userId ? this.state.session : null;
    const generation = ++this.generation;
    const runtime = current?.runtime ?? (await this.loadRuntime(identity));
    if (generation !== this.generation) {
      return;
    }

    if (isExpired) {
      runtime.accessTokens.revoke();
    } else {
      runtime.accessTokens.setToken(accessToken);
    }
    if (current) {
      runtime.reconnect();
    } else {
      this.state.session?.runtime.stop();
      runtime.start();
    }
    this.environment.platform.crashReporter.setUserId(userId);
    this.setState({ status: 'signedIn', session: { userId, runtime, isLocked, isExpired } });
    this.lockIfDue();
  }

  private async loadRuntime(identity: Identity): Promise<UserRuntime> {
    const accessTokens = new AccessTokens({
      refresh: () => this.authClient.refresh(identity.user.id),
      onSessionEnd: error => this.handleSessionEnd(error),
    });
    const runtime = new UserRuntime(identity, accessTokens, this.environment);
    await runtime.load();
    return runtime;
  }

  private closeSession(status: Exclude<SessionState['status'], 'signedIn'>): void {
    this.generation += 1;
    this.state.session?.runtime.stop();
    this.environment.platform.crashReporter.setUserId(null);
    this.setState({ status });
  }

  private setFlags(flags: Partial<SessionFlags>): void {
    const { session } = this.state;
    if (!session) {
      return;
    }
    this.setState({ status: 'signedIn', session: { ...session, ...flags } });
    this.sessionStorage
      .update(stored =>
        stored?.identity.user.id === session.userId ? { ...stored, ...flags } : stored,
      )
      .catch(this.reportError);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }

  private reportError = (error: unknown): void => {
    this.environment.platform.crashReporter.recordError(new Error(`Session error: ${error}`));
  };
}
