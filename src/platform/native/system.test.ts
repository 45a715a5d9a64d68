import { orientationModule } from '../../../testing/native/fakeNativeModules';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { isTablet } from 'react-native-device-info';

import { createConnectivity, createDisplay, createTabs } from './system';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

describe('display', () => {
  it('starts locked to portrait on a phone', () => {
    createDisplay();

    expect(orientationModule.lockToPortrait).toHaveBeenCalled();
  });

  it('starts unlocked on a tablet', () => {
    jest.mocked(isTablet).mockReturnValueOnce(true);

    createDisplay();

    expect(orientationModule.lockToPortrait).not.toHaveBeenCalled();
  });

  it('unlocks a phone on request', () => {
    createDisplay().setOrientationMode('unlocked');

    expect(orientationModule.unlockAllOrientations).toHaveBeenCalled();
  });
});

it.each([
  [false, false],
  [null, true],
])('reports the network state %p as connected: %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('gives a lock to the next task only after the previous one has failed', async () => {
  const { runExclusive } = createTabs();
  const events: string[] = [];

  await Promise.allSettled([
    runExclusive('queue', async () => {
      await new Promise(resolve => setTimeout(resolve, 5));
      events.push('first');
      throw new Error('Task failed');
    }),
    runExclusive('queue', async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});
