import type { LocalFile } from '../../platform';
import type { TranscriptionRead } from '../../services/generatedApi';
import { postMultipart } from '../../services/multipart';
import type { AppThunk } from '../../store';

/** The only language that the server transcribes. */
export const TRANSCRIPTION_LANGUAGE = 'en';
export const MAX_RECORDING_SECONDS = 5 * 60;

const TRANSCRIPTION_TIMEOUT_MS = 180_000;

/** Resolves with the text of `file`, which is deleted whatever the outcome. Online only. */
export function transcribeRecording(file: LocalFile): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { apiClient, platform: { files } }) => {
    const request = {
      url: '/transcribe',
      fields: { language: TRANSCRIPTION_LANGUAGE },
      file,
      responseTimeoutMs: TRANSCRIPTION_TIMEOUT_MS,
    };
    try {
      return (await postMultipart<TranscriptionRead>(request, apiClient, files)).text;
    } finally {
      await files.discardTemporaryFile(file);
    }
  };
}

/** Returns the device's locale if it is in the app's `language`, else that language in the US. */
export function getDictationLocale(language: string, deviceLocale: string): string {
  return deviceLocale.startsWith(`${language}-`) ? deviceLocale : `${language}-US`;
}
