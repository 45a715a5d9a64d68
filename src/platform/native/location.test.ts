import { geolocationModule } from '../../../testing/native/fakeNativeModules';

import type { PermissionStatus } from '../interfaces/system';
import { createLocation } from './location';

const FIX = { coords: { latitude: 41.59, longitude: -93.62, accuracy: 1800 } };

async function getPosition(status: PermissionStatus) {
  const location = createLocation({ getStatus: async () => status, request: jest.fn() });
  const position = location.getPosition(8000);
  await jest.advanceTimersByTimeAsync(8000);
  return position;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('falls back to an approximate fix when satellite positioning hangs', async () => {
  geolocationModule.getCurrentPosition.mockImplementation(
    (options, onSuccess) => !options.enableHighAccuracy && onSuccess(FIX),
  );

  expect(await getPosition('granted')).toEqual({ lat: 41.59, lng: -93.62, accuracyM: 1800 });
});

it('resolves with null within the timeout when no provider answers', async () => {
  geolocationModule.getCurrentPosition.mockImplementation(() => {});

  expect(await getPosition('granted')).toBeNull();
});

it('does not start positioning without permission', async () => {
  await getPosition('undetermined');

  expect(geolocationModule.getCurrentPosition).not.toHaveBeenCalled();
});
