import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import type { Identity } from '../features/auth/identitySlice';
import type { Platform, Unsubscribe } from '../platform';
import type { AccessTokens } from '../services/AccessTokens';
import { ApiClient } from '../services/ApiClient';
import { generatedApi } from '../services/generatedApi';
import type { Network } from '../services/network';
import { RealtimeConnection } from '../services/RealtimeConnection';
import type { SyncRootState } from '../sync';
import { startSync } from '../sync/startSync';
import { SyncStorage } from '../sync/storage/SyncStorage';
import { realtimeEventReceived, syncActions, syncRequested } from '../sync/syncSlice';
import { createStore, type AppStore } from './createStore';

export interface Environment {
  platform: Platform;
  apiUrl: string;
  network: Network;
  http: AxiosInstance;
}

/** Everything that belongs to one signed-in user: store, storage, API client and event socket. */
export class UserRuntime {
  readonly store: AppStore;
  readonly apiClient: ApiClient;
  private readonly syncStorage: SyncStorage;
  private readonly realtime: RealtimeConnection;
  private readonly listeners = createListenerMiddleware<SyncRootState>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    identity: Identity,
    readonly accessTokens: AccessTokens,
    private readonly environment: Environment,
  ) {
    const { platform, apiUrl, network, http } = environment;
    const storageName = `user-${identity.user.id}`;
    const storage = platform.openStorage(storageName);

    this.syncStorage = new SyncStorage(storageName, storage, platform.tabs);
    this.apiClient = new ApiClient({
      http,
      accessTokens,
      files: platform.files,
      onReachabilityChange: isReachable => this.setOnline(isReachable),
    });
    const services = { apiClient: this.apiClient, syncStorage: this.syncStorage, platform };
    this.store = createStore(identity, storage, services, this.listeners);
    this.realtime = new RealtimeConnection({
      apiUrl,
      network,
      accessTokens,
      onReady: () => {
        this.store.dispatch(syncRequested());
        this.store.dispatch(generatedApi.internalActions.onOnline());
      },
      onEvent: event => this.store.dispatch(realtimeEventReceived(event)),
      onDrop: () => this.store.dispatch(syncRequested()),
    });
  }

  /** Reads the user's stored data into the store. Rejects if a read fails. */
  async load(): Promise<void> {
    await this.syncStorage.load(this.store);
    await new Promise<void>(resolve => persistStore(this.store, null, resolve));
  }

  start(): void {
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        this.reconnect();
      }
    });
    this.subscriptions = [
      this.store.dispatch(startSync(this.listeners)),
      () => appStateSubscription.remove(),
      // Connectivity is a hint. The outcome of the next request overrides it.
      this.environment.platform.connectivity.subscribe(isConnected => {
        this.setOnline(isConnected);
        if (isConnected) {
          this.reconnect();
        }
      }),
    ];
    this.realtime.connect();
  }

  /** Syncs and reopens the event socket without waiting for a backoff delay. */
  reconnect(): void {
    this.store.dispatch(syncRequested());
    this.realtime.connect();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.realtime.close();
    this.accessTokens.revoke();
    // Aborts running queries and clears the timers that would keep the store in memory.
    this.store.dispatch(generatedApi.util.resetApiState());
  }

  setOnline(isOnline: boolean): void {
    if (this.store.getState().sync.isOnline !== isOnline) {
      this.store.dispatch(syncActions.reachabilityChanged(isOnline));
    }
  }
}
