import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';

import type { Dictation, DictationListener, DictationSession } from '../interfaces/media';

const IOS_PAUSE_MS = 1200;
const FINAL_RESULT_TIMEOUT_MS = 1500;
// Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "Retry" and "No speech detected".
const SILENCE_ERROR_CODES = ['6', '7', '203', '1110'];

function isSilence({ error }: SpeechErrorEvent): boolean {
  // Both platforms format the message as `<code>/<description>`.
  return SILENCE_ERROR_CODES.includes(error?.message?.split('/')[0] ?? '');
}

/**
 * Android stops recognising at a pause, and iOS discards the text before one. A session therefore
 * commits each utterance at a pause and starts the recogniser again.
 */
async function startSession(
  locale: string,
  listener: DictationListener,
): Promise<DictationSession> {
  let phase: 'listening' | 'restarting' | 'stopping' | 'ended' = 'listening';
  let hypothesis = '';
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveFinalResult = () => {};

  function commitUtterance() {
    clearTimeout(pauseTimer);
    if (hypothesis !== '') {
      listener.onUtterance(hypothesis);
      hypothesis = '';
    }
  }

  async function endSession() {
    phase = 'ended';
    commitUtterance();
    // A failure leaves nothing to release.
    await Voice.destroy().catch(() => {});
  }

  function failSession() {
    if (phase !== 'ended') {
      endSession().then(listener.onError);
    }
  }

  async function restartRecognizer() {
    phase = 'restarting';
    commitUtterance();
    await Voice.destroy();
    if (phase === 'restarting') {
      phase = 'listening';
      await Voice.start(locale);
    }
  }

  function handleUtteranceEnd() {
    if (phase === 'stopping') {
      resolveFinalResult();
    } else if (phase === 'listening') {
      restartRecognizer().catch(failSession);
    }
  }

  function updateHypothesis({ value }: SpeechResultsEvent) {
    const text = value?.[0]?.trim();
    if (text && (phase === 'listening' || phase === 'stopping')) {
      hypothesis = text;
      listener.onPartialResult(text);
    }
  }

  // The library binds the handlers in `start`, so they are assigned first.
  if (Platform.OS === 'ios') {
    Voice.onSpeechResults = event => {
      updateHypothesis(event);
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(handleUtteranceEnd, IOS_PAUSE_MS);
    };
    Voice.onSpeechEnd = handleUtteranceEnd;
  } else {
    Voice.onSpeechPartialResults = updateHypothesis;
    Voice.onSpeechResults = event => {
      updateHypothesis(event);
      handleUtteranceEnd();
    };
  }
  Voice.onSpeechError = event =>
    isSilence(event) || phase !== 'listening' ? handleUtteranceEnd() : failSession();

  try {
    await Voice.start(locale);
  } catch (error) {
    await endSession();
    throw error;
  }

  return {
    async stop() {
      if (phase === 'listening') {
        phase = 'stopping';
        await new Promise<void>(resolve => {
          resolveFinalResult = resolve;
          setTimeout(resolve, FINAL_RESULT_TIMEOUT_MS);
          Voice.stop().catch(() => resolve());
        });
      }
      await endSession();
    },
  };
}

/** The patch in `patches/` restricts the library to the system's on-device recognisers. */
export const dictation: Dictation = {
  isAvailable: () => Voice.isAvailable().then(Boolean, () => false),
  start: startSession,
};
