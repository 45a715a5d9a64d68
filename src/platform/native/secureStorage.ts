import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, SecureStorage } from '../interfaces/storage';

const SERVICE_PREFIX = 'com.caskline.';
const INITIALIZED_KEY = 'isKeychainInitialized';

/** On iOS the keychain survives an uninstall, but `installationStorage` does not. */
async function clearPreviousInstallation(installationStorage: KeyValueStorage) {
  if ((await installationStorage.getItem(INITIALIZED_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  for (const service of services.filter(name => name.startsWith(SERVICE_PREFIX))) {
    await resetGenericPassword({ service });
  }
  await installationStorage.setItem(INITIALIZED_KEY, 'true');
}

export function createSecureStorage(installationStorage: KeyValueStorage): SecureStorage {
  let initialization: Promise<void> | undefined;

  async function prepareService(key: string): Promise<string> {
    initialization ??= clearPreviousInstallation(installationStorage).catch(error => {
      initialization = undefined;
      throw error;
    });
    await initialization;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: await prepareService(key) });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: await prepareService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store key ${key}`);
      }
    },
    async removeItem(key) {
      await resetGenericPassword({ service: await prepareService(key) });
    },
  };
}
