import { permissionsModule } from '../../../testing/native/fakeNativeModules';

import { Platform } from 'react-native';

import { createFakeStorage } from '../../../testing/platform/fakeStorage';
import { createPermission } from './permissions';

let statusByName: Record<string, string>;

/** Sets the user's answer to the prompt for each native permission. */
function setPromptResult(getResult: (name: string) => string) {
  const request = async (name: string) => (statusByName[name] = getResult(name));
  permissionsModule.request.mockImplementation(request);
  permissionsModule.requestMultiple.mockImplementation(async (names: string[]) => {
    await Promise.all(names.map(request));
    return statusByName;
  });
}

beforeEach(() => {
  statusByName = {};
  // The library reports a permission that was never asked for as `denied`.
  const check = (name: string) => statusByName[name] ?? 'denied';
  permissionsModule.check.mockImplementation(async name => check(name));
  permissionsModule.checkMultiple.mockImplementation(async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, check(name)])),
  );
});

it('is undetermined on a fresh install', async () => {
  expect(await createPermission('camera', createFakeStorage()).getStatus()).toBe('undetermined');
});

it('stays denied after a refusal and a restart', async () => {
  const storage = createFakeStorage();
  setPromptResult(() => (Platform.OS === 'ios' ? 'blocked' : 'denied'));

  await createPermission('microphone', storage).request();

  expect(await createPermission('microphone', storage).getStatus()).toBe('denied');
});

it('is granted once a refused permission is allowed in the settings', async () => {
  const permission = createPermission('camera', createFakeStorage());
  setPromptResult(() => 'blocked');
  await permission.request();

  Object.keys(statusByName).forEach(name => (statusByName[name] = 'granted'));

  expect(await permission.getStatus()).toBe('granted');
});

it('counts approximate location as granted', async () => {
  setPromptResult(name => (name.endsWith('ACCESS_FINE_LOCATION') ? 'denied' : 'granted'));

  expect(await createPermission('location', createFakeStorage()).request()).toBe('granted');
});
