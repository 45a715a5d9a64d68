import type { Microphone, Recording } from '../interfaces/media';
import { createLocalFile } from './blobs';
import { createPermission, promptForMedia, stopStream } from './permissions';

const CONSTRAINTS: MediaStreamConstraints = { audio: { channelCount: 1 } };

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 48_000 });
  // Without a time slice the recorder emits all its data once, when it stops.
  const audio = new Promise<Blob>(resolve => {
    recorder.addEventListener('dataavailable', event => resolve(event.data));
  });
  recorder.start();

  return {
    async stop() {
      recorder.stop();
      stopStream(stream);
      return createLocalFile(await audio, 'recording');
    },
  };
}

export function createMicrophone(): Microphone {
  return {
    permission: createPermission('microphone', () => promptForMedia(CONSTRAINTS)),
    // The Web Speech API sends audio to the browser vendor, so the web client records instead.
    dictation: null,
    startRecording,
  };
}
