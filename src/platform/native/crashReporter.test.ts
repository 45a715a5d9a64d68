import { NativeModules } from 'react-native';

import { createCrashReporter } from './crashReporter';

const mockFirebase = {
  getCrashlytics: jest.fn(() => 'instance'),
  setUserId: jest.fn(async () => null),
  recordError: jest.fn(),
};
jest.mock('@react-native-firebase/crashlytics', () => mockFirebase);

describe('without the Firebase native module', () => {
  it('does not start Crashlytics', () => {
    createCrashReporter().recordError(new Error('Render failed'));

    expect(mockFirebase.getCrashlytics).not.toHaveBeenCalled();
  });
});

describe('with the Firebase native module', () => {
  beforeAll(() => {
    NativeModules.NativeRNFBTurboApp = {};
  });

  it('records an error', () => {
    const error = new Error('Render failed');

    createCrashReporter().recordError(error);

    expect(mockFirebase.recordError).toHaveBeenCalledWith('instance', error);
  });

  it('clears the user id with an empty string', () => {
    createCrashReporter().setUserId(null);

    expect(mockFirebase.setUserId).toHaveBeenCalledWith('instance', '');
  });
});
