import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../interfaces/system';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** A build without Firebase files does not link the native module, and drops its reports. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return { setUserId() {}, recordError() {} };
  }

  // A static import would throw in a build without the native module.
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = firebase.getCrashlytics();

  return {
    setUserId(userId) {
      firebase.setUserId(crashlytics, userId ?? '').catch(() => {});
    },
    recordError: error => firebase.recordError(crashlytics, error),
  };
}
