import { Keyboard } from 'react-native';

import { STAND_IN_PASSWORD } from '../../../dev/standIns/api/AuthStandIn';
import { createErrorReply, NETWORK_ERROR } from '../../../dev/standIns/api/messages';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { buildNote, buildUser, USER_ID } from '../../../testing/records';
import {
  advanceTime,
  getNoteTexts,
  RETRY_WINDOW_MS,
  startSyncSession,
} from '../../../testing/syncSession';
import { getStore } from '../../../testing/testSession';
import { buildCreateNoteWrite } from '../../../testing/writes';
import { generatedApi } from '../../services/generatedApi';
import { enqueueWrite, saveDraft, selectPendingCount } from '../../sync';
import type { SessionController } from './SessionController';

jest.useFakeTimers();

const MINUTE_MS = 60_000;

const enqueueNote = (text: string) => enqueueWrite(buildCreateNoteWrite(buildNote({ text })));
const isLocked = (controller: SessionController) => controller.getState().session?.isLocked;

describe('token refresh', () => {
  test('five simultaneous 401 responses cause one refresh and five retries', async () => {
    const { api, controller } = await startSyncSession({ handlers: { 'GET /me': () => ({}) } });
    const apiClient = controller.getState().session?.runtime.apiClient;
    api.auth.expireAccessTokens();

    await Promise.all(Array.from({ length: 5 }, () => apiClient?.send({ url: '/me' })));

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(api.getRequests('GET /me')).toHaveLength(10);
  });

  test.each([
    ['times out', NETWORK_ERROR],
    ['gets a 500', createErrorReply(500, 'internal_error')],
    ['gets a 400 from a proxy', { status: 400 }],
  ])('a refresh that %s leaves the session and the queue unchanged', async (_name, reply) => {
    const { api, controller, platform, store } = await startSyncSession();
    const refreshToken = await platform.secureStorage?.getItem('refresh-token');
    api.auth.expireAccessTokens();
    api.interceptor = async ({ path }, handle) => (path === '/auth/refresh' ? reply : handle());

    await store.dispatch(enqueueNote('pending'));
    await advanceTime(RETRY_WINDOW_MS);

    expect(controller.getState().session).toMatchObject({ isLocked: false, isExpired: false });
    expect(await platform.secureStorage?.getItem('refresh-token')).toBe(refreshToken);
    expect(store.getState().sync.writes).toMatchObject([
      { status: 'pending', serverErrorCount: 0 },
    ]);
  });

  test('a refresh names the expected user', async () => {
    const { api, restartApp } = await startSyncSession();

    await restartApp();

    expect(api.getRequests('POST /auth/refresh')[0].body.userId).toBe(USER_ID);
  });
});

describe('suspension', () => {
  test('locks the app as soon as the socket closes', async () => {
    const { api, controller } = await startSyncSession();

    api.auth.setSuspended(USER_ID, true);
    api.closeSockets(4401);
    await advanceTime();

    expect(isLocked(controller)).toBe(true);
  });

  test('holds the queue until reactivation', async () => {
    const { api, controller, store, getServerTexts } = await startSyncSession();
    api.auth.setSuspended(USER_ID, true);
    await store.dispatch(enqueueNote('pending'));
    await advanceTime(RETRY_WINDOW_MS);
    expect(selectPendingCount(store.getState())).toBe(1);

    api.auth.setSuspended(USER_ID, false);
    await controller.unlock(STAND_IN_PASSWORD);
    await advanceTime();

    expect(getServerTexts()).toEqual(['pending']);
  });
});

describe('the idle timeout', () => {
  const org = { sessionTimeoutMin: 5 };

  test('locks after the configured minutes without input', async () => {
    const { controller } = await startSyncSession({ org });

    await advanceTime(5 * MINUTE_MS - 5000);
    expect(isLocked(controller)).toBe(false);
    await advanceTime(10_000);
    expect(isLocked(controller)).toBe(true);
  });

  test('restarts on input', async () => {
    const { controller } = await startSyncSession({ org });
    await advanceTime(4 * MINUTE_MS);

    controller.recordActivity();
    await advanceTime(4 * MINUTE_MS);

    expect(isLocked(controller)).toBe(false);
  });

  test('restarts on input in another tab', async () => {
    const session = await startSyncSession({ org, platform: createFakePlatform('web') });
    const otherTab = await session.openTab();
    await advanceTime(4 * MINUTE_MS);

    otherTab.controller.recordActivity();
    await advanceTime(4 * MINUTE_MS);

    expect(isLocked(session.controller)).toBe(false);
  });

  test('counts background time, during which no timer runs', async () => {
    const { controller } = await startSyncSession({ org });
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);

    controller.recordActivity();

    expect(isLocked(controller)).toBe(true);
  });

  test('counts the time while the app was closed', async () => {
    const session = await startSyncSession({ org });
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);

    const { controller } = await session.restartApp();

    expect(isLocked(controller)).toBe(true);
  });

  test('is not defeated by setting the clock back', async () => {
    const session = await startSyncSession({ org });
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);

    await advanceTime(5000);

    expect(isLocked(session.controller)).toBe(true);
  });

  test('input sends at most one heartbeat a minute, and sync sends none', async () => {
    const { api, controller } = await startSyncSession();
    await advanceTime(2 * MINUTE_MS);
    expect(api.getRequests('POST /auth/heartbeat')).toHaveLength(0);

    for (let second = 0; second < 90; second++) {
      controller.recordActivity();
      await advanceTime(1000);
    }

    expect(api.getRequests('POST /auth/heartbeat')).toHaveLength(2);
  });
});

test('a session that expired on the server locks only once the entry ends', async () => {
  const { api, controller, store } = await startSyncSession();
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  api.auth.expireSession(USER_ID);
  await store.dispatch(enqueueNote('pending'));
  await advanceTime(MINUTE_MS);
  expect(controller.getState().session).toMatchObject({ isExpired: true, isLocked: false });

  isKeyboardVisible.mockRestore();
  await advanceTime(5000);

  expect(isLocked(controller)).toBe(true);
});

describe('a shared device', () => {
  const otherUser = buildUser({ email: 'marco@example.com' });

  async function signOutWithPendingWork() {
    const session = await startSyncSession();
    session.api.addUser(otherUser);
    session.setOnline(false);
    await session.store.dispatch(enqueueNote('by Dana'));
    await session.store.dispatch(saveDraft('note/1', 'draft by Dana'));
    await session.controller.signOut();
    session.setOnline(true);
    return session;
  }

  test("syncs pending work at that user's next sign-in", async () => {
    const { controller, user, getServerTexts } = await signOutWithPendingWork();

    await controller.signIn(user.email, STAND_IN_PASSWORD);
    await advanceTime();

    expect(getServerTexts()).toEqual(['by Dana']);
  });

  test("neither shows nor sends the previous user's work", async () => {
    const { controller, getServerTexts } = await signOutWithPendingWork();

    await controller.signIn(otherUser.email, STAND_IN_PASSWORD);
    await advanceTime(RETRY_WINDOW_MS);

    expect(getNoteTexts(getStore(controller))).toEqual([]);
    expect(getStore(controller).getState().sync.drafts).toEqual({});
    expect(getServerTexts()).toEqual([]);
  });

  test("keeps a late response out of the next user's store", async () => {
    const { api, controller, store } = await startSyncSession();
    api.addUser(otherUser);
    api.on('GET /me', () => new Promise(resolve => setTimeout(() => resolve({ body: {} }), 5000)));
    store.dispatch(generatedApi.endpoints.getMe.initiate());
    await advanceTime();

    await controller.signOut();
    await controller.signIn(otherUser.email, STAND_IN_PASSWORD);
    await advanceTime(5000);

    expect(api.getRequests('GET /me')).toHaveLength(1);
    expect(getStore(controller).getState().api.queries).toEqual({});
  });

  test('signs every tab out together', async () => {
    const session = await startSyncSession({ platform: createFakePlatform('web') });
    const otherTab = await session.openTab();

    await session.controller.signOut();
    await advanceTime();

    expect(otherTab.controller.getState().status).toBe('signedOut');
  });
});

test('crash reports carry the user id from sign-in to sign-out', async () => {
  const { controller, platform } = await startSyncSession();
  expect(platform.state.crashUserId).toBe(USER_ID);

  await controller.signOut();

  expect(platform.state.crashUserId).toBeNull();
});
