import { STAND_IN_PASSWORD } from '../../../dev/standIns/api/AuthStandIn';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { USER_ID } from '../../../testing/records';
import { advanceTime, startSyncSession } from '../../../testing/syncSession';
import type { TestSetup } from '../../../testing/testSession';

jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;
const NEEDS_CONNECTION = { apiError: { code: 'unlock_needs_connection' } };

async function lockOffline(setup?: TestSetup) {
  const session = await startSyncSession(setup);
  session.setOnline(false);
  session.controller.lock();
  return session;
}

test('the right password unlocks a phone without a connection', async () => {
  const { controller } = await lockOffline();

  await controller.unlock(STAND_IN_PASSWORD);

  expect(controller.getState().session?.isLocked).toBe(false);
});

test('five wrong passwords require a connection', async () => {
  const { controller } = await lockOffline();
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(controller.unlock('wrong')).rejects.toMatchObject({
      apiError: { code: 'wrong_password' },
    });
  }

  await expect(controller.unlock(STAND_IN_PASSWORD)).rejects.toMatchObject(NEEDS_CONNECTION);
});

test('the verifier expires 7 days after the last online sign-in', async () => {
  const { controller } = await lockOffline();

  jest.setSystemTime(Date.now() + 7 * DAY_MS + 1000);

  await expect(controller.unlock(STAND_IN_PASSWORD)).rejects.toMatchObject(NEEDS_CONNECTION);
});

test('a suspended user cannot unlock by going offline', async () => {
  const { api, controller, setOnline } = await startSyncSession();
  api.auth.setSuspended(USER_ID, true);
  api.closeSockets(4401);
  await advanceTime();

  setOnline(false);

  await expect(controller.unlock(STAND_IN_PASSWORD)).rejects.toMatchObject(NEEDS_CONNECTION);
});

test('the web client has no offline unlock', async () => {
  const { controller } = await lockOffline({ platform: createFakePlatform('web') });

  await expect(controller.unlock(STAND_IN_PASSWORD)).rejects.toMatchObject(NEEDS_CONNECTION);
});
