import { diskFiles } from '../../../testing/native/fakeNativeModules';

import { createRandom } from '../random';
import { createRecorder } from './recorder';

const mockSound = {
  startRecorder: async (path: string) => diskFiles.set(path, 'audio'),
  stopRecorder: jest.fn(),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

it('returns the recording as a temporary audio file', async () => {
  const recording = await createRecorder(createRandom(() => {}))();

  const file = await recording.stop();

  expect(mockSound.stopRecorder).toHaveBeenCalled();
  expect(file).toMatchObject({
    uri: expect.stringMatching(/^file:\/\/\/caches\//),
    mimeType: 'audio/mp4',
  });
});
