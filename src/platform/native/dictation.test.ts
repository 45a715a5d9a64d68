import { voiceModule } from '../../../testing/native/fakeNativeModules';

import { DeviceEventEmitter, Platform } from 'react-native';

import { dictation } from './dictation';

const listener = { onPartialResult: jest.fn(), onUtterance: jest.fn(), onError: jest.fn() };

/** iOS reports each hypothesis as a result; Android reports a result only at a pause. */
function emitHypothesis(text: string) {
  const eventName = Platform.OS === 'ios' ? 'onSpeechResults' : 'onSpeechPartialResults';
  DeviceEventEmitter.emit(eventName, { value: [text] });
}

async function emitUtterance(text: string) {
  emitHypothesis(text);
  if (Platform.OS === 'android') {
    DeviceEventEmitter.emit('onSpeechResults', { value: [text] });
  }
  await jest.advanceTimersByTimeAsync(2000);
}

async function emitError(message: string) {
  DeviceEventEmitter.emit('onSpeechError', { error: { message } });
  await jest.advanceTimersByTimeAsync(0);
}

let stopSession: () => Promise<unknown>;

beforeEach(async () => {
  jest.useFakeTimers();
  const session = await dictation.start('en-US', listener);
  stopSession = () => Promise.all([session.stop(), jest.advanceTimersByTimeAsync(2000)]);
});

afterEach(() => stopSession());

it('reports two sentences with a pause between them as two utterances', async () => {
  await emitUtterance('She wants five cases.');
  await emitUtterance('Deliver on Friday.');

  expect(listener.onUtterance.mock.calls).toEqual([
    ['She wants five cases.'],
    ['Deliver on Friday.'],
  ]);
});

it('keeps the unfinished utterance when it is stopped', async () => {
  emitHypothesis('Call back on');

  await stopSession();

  expect(listener.onUtterance.mock.calls).toEqual([['Call back on']]);
});

it('starts the recogniser again after silence', async () => {
  await emitError(Platform.OS === 'ios' ? '1110/No speech detected' : '6/No speech input');

  expect(voiceModule.startSpeech).toHaveBeenCalledTimes(2);
  expect(listener.onError).not.toHaveBeenCalled();
});

it('releases the microphone and reports any other error', async () => {
  await emitError('13/Language unavailable');

  expect(voiceModule.destroySpeech).toHaveBeenCalledTimes(1);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('is unavailable if the native check fails', async () => {
  voiceModule.isSpeechAvailable.mockImplementation(callback => callback(false, 'No service'));

  expect(await dictation.isAvailable()).toBe(false);
});
