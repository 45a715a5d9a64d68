import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  AudioEncoderAndroidType,
  type AudioSet,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';

import type { Microphone } from '../interfaces/media';
import type { Random } from '../interfaces/system';
import { describeFile } from './paths';

const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AVFormatIDKeyIOS: 'aac',
};

export function createRecorder(random: Random): Microphone['startRecording'] {
  return async function startRecording() {
    // Both native recorders take a path, although the parameter is named `uri`.
    const path = `${CachesDirectoryPath}/${random.createUuid()}.m4a`;
    const sound = createSound();
    await sound.startRecorder(path, AUDIO_SETTINGS);
    return {
      async stop() {
        await sound.stopRecorder();
        return describeFile(path);
      },
    };
  };
}
