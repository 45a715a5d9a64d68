import '../../../testing/native/fakeNativeModules';

import { createFakeStorage, type FakeStorage } from '../../../testing/platform/fakeStorage';
import { createSecureStorage } from './secureStorage';

let installationStorage: FakeStorage;

beforeEach(async () => {
  installationStorage = createFakeStorage();
  await createSecureStorage(installationStorage).setItem('token', 'secret');
});

it('keeps a value across a restart', async () => {
  expect(await createSecureStorage(installationStorage).getItem('token')).toBe('secret');
});

it('discards the values of a previous installation', async () => {
  expect(await createSecureStorage(createFakeStorage()).getItem('token')).toBeNull();
});

it('keeps its values when the installation marker cannot be read', async () => {
  const secureStorage = createSecureStorage(installationStorage);
  jest.spyOn(installationStorage, 'getItem').mockRejectedValueOnce(new Error('Database is busy'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('Database is busy');
  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('removes a value', async () => {
  const secureStorage = createSecureStorage(installationStorage);

  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});
