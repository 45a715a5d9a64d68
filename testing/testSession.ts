import { cleanupAsync, configure } from '@testing-library/react-native';

import { ApiStandIn } from '../dev/standIns/api/ApiStandIn';
import { STAND_IN_PASSWORD } from '../dev/standIns/api/AuthStandIn';
import type { SeedRecords } from '../dev/standIns/api/FeedStandIn';
import type { Handler } from '../dev/standIns/api/messages';
import { SessionController } from '../src/features/auth/SessionController';
import type { AppConfig, Platform } from '../src/platform';
import { createHttpClient } from '../src/services/network';
import type { RecordOf } from '../src/sync';
import { pullChanges } from '../src/sync/pullChanges';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { buildMarket, buildOrg, buildUser, MARKET_ID, USER_ID } from './records';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'https://api.example.com',
  webUrl: 'https://app.example.com',
};

export interface TestSetup {
  /** The server's records, besides the org, the user and the market `MARKET_ID`. */
  records?: SeedRecords;
  user?: Partial<RecordOf<'users'>>;
  org?: Partial<RecordOf<'orgs'>>;
  /** Handlers by route, such as `'GET /insights'`. Any other request gets a 503. */
  handlers?: Record<string, Handler>;
  platform?: FakePlatform;
}

// With an empty cache, a lazy component is transformed while a query waits for it.
configure({ asyncUtilTimeout: 5000 });

const runningControllers = new Set<() => void>();

afterEach(async () => {
  // Unmounting starts each query's cache timer, so it must precede the stop that clears them.
  await cleanupAsync();
  runningControllers.forEach(stop => stop());
  runningControllers.clear();
});

export function createTestServer({ records = {}, handlers = {}, ...setup }: TestSetup = {}) {
  const user = buildUser({ id: USER_ID, ...setup.user });
  const api = new ApiStandIn(buildOrg(setup.org));
  api.addUser(user);
  api.feed.putRecords({ markets: [buildMarket({ id: MARKET_ID })] });
  api.feed.putRecords(records);
  Object.entries(handlers).forEach(([route, handler]) => api.on(route, handler));
  return { api, user };
}

/** Launches the app without its screens. `stop` simulates the end of the process. */
export async function launchController(api: ApiStandIn, platform: Platform) {
  const { apiUrl } = TEST_CONFIG;
  const { network } = api;
  const http = createHttpClient(apiUrl, network);
  const controller = new SessionController({ platform, apiUrl, network, http });
  const isLoaded = new Promise<void>(resolve => controller.subscribe(resolve));
  const stop = controller.start();
  runningControllers.add(stop);
  await isLoaded;
  return { controller, stop };
}

export function getStore(controller: SessionController) {
  const { session } = controller.getState();
  if (!session) {
    throw new Error('No user is signed in');
  }
  return session.runtime.store;
}

/** Signs a user in against the API stand-in and completes the first sync. */
export async function startTestSession(setup: TestSetup = {}) {
  const { api, user } = createTestServer(setup);
  const platform = setup.platform ?? createFakePlatform();
  const { controller, stop } = await launchController(api, platform);
  await controller.signIn(user.email, STAND_IN_PASSWORD);
  const store = getStore(controller);
  await store.dispatch(pullChanges());

  return {
    api,
    platform,
    controller,
    store,
    user,
    stop,
    /** Returns the request of each write in the queue, in order. */
    getQueuedRequests: () => store.getState().sync.writes.map(write => write.request),
    setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      platform.setConnected(isOnline);
    },
  };
}

export type TestSession = Awaited<ReturnType<typeof startTestSession>>;
