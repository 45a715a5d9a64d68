import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useToast } from '../../components';
import {
  getDictationLocale,
  MAX_RECORDING_SECONDS,
  TRANSCRIPTION_LANGUAGE,
  transcribeRecording,
} from '../../features/voice/transcription';
import { useAppDispatch, useContinuousActivity, useIsOnline, usePermission } from '../../hooks';
import { usePlatform, type Dictation } from '../../platform';
import { toApiError } from '../../services/apiError';

type VoiceFailure = 'noSpeech' | 'offline' | 'language' | 'other';

export type VoiceState =
  | { phase: 'idle' | 'starting' | 'recording' | 'transcribing' }
  | { phase: 'dictating'; partialText: string }
  | { phase: 'failed'; failure: VoiceFailure };

const FAILURE_BY_ERROR_CODE: Record<string, VoiceFailure | undefined> = {
  no_speech: 'noSpeech',
  network_error: 'offline',
};

/** Turns speech into text: on the device where it can, else by recording for the server. */
export function useVoiceInput(onText: (text: string) => void) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { microphone, device } = usePlatform();
  const { status: permissionStatus, requestPermission } = usePermission(microphone.permission);
  const [state, setState] = useState<VoiceState>({ phase: 'idle' });
  const finishCaptureRef = useRef<(() => Promise<void>) | null>(null);
  const isMountedRef = useRef(true);
  // Text arrives long after the press, and must reach the note as it is by then.
  const onTextRef = useRef(onText);
  useLayoutEffect(() => {
    onTextRef.current = onText;
  });

  function reportFailure(error: unknown) {
    setState({
      phase: 'failed',
      failure: FAILURE_BY_ERROR_CODE[toApiError(error).code] ?? 'other',
    });
  }

  async function stopCapture() {
    const finishCapture = finishCaptureRef.current;
    finishCaptureRef.current = null;
    await finishCapture?.().catch(reportFailure);
  }

  async function registerCapture(finishCapture: () => Promise<void>) {
    finishCaptureRef.current = finishCapture;
    if (!isMountedRef.current) {
      await stopCapture();
    }
  }

  async function startRecording() {
    if (language !== TRANSCRIPTION_LANGUAGE || !isOnline) {
      setState({ phase: 'failed', failure: isOnline ? 'language' : 'offline' });
      return;
    }
    const recording = await microphone.startRecording();
    setState({ phase: 'recording' });
    await registerCapture(async () => {
      setState({ phase: 'transcribing' });
      onTextRef.current(await dispatch(transcribeRecording(await recording.stop())));
      setState({ phase: 'idle' });
    });
  }

  async function startDictation(dictation: Dictation) {
    let hasHeardSpeech = false;
    const session = await dictation.start(getDictationLocale(language, device.getLocale()), {
      onPartialResult(partialText) {
        hasHeardSpeech = true;
        setState({ phase: 'dictating', partialText });
      },
      onUtterance(text) {
        hasHeardSpeech = true;
        onTextRef.current(text);
        setState({ phase: 'dictating', partialText: '' });
      },
      onError() {
        finishCaptureRef.current = null;
        if (hasHeardSpeech) {
          setState({ phase: 'failed', failure: 'other' });
        } else {
          // The device's recogniser fails at once when it lacks the language.
          startRecording().catch(reportFailure);
        }
      },
    });
    setState({ phase: 'dictating', partialText: '' });
    await registerCapture(async () => {
      await session.stop();
      setState(hasHeardSpeech ? { phase: 'idle' } : { phase: 'failed', failure: 'noSpeech' });
    });
  }

  async function startCapture() {
    setState({ phase: 'starting' });
    if ((await requestPermission()) !== 'granted') {
      setState({ phase: 'idle' });
      showToast({ tone: 'warning', message: t('voice.denied') });
      return;
    }
    const { dictation } = microphone;
    const canDictate = dictation !== null && (await dictation.isAvailable());
    await (canDictate ? startDictation(dictation) : startRecording()).catch(reportFailure);
  }

  const isListening = state.phase === 'dictating' || state.phase === 'recording';
  const stopAutomatically = useEffectEvent(stopCapture);
  useContinuousActivity(isListening);

  useEffect(() => {
    if (!isListening) {
      return;
    }
    const timer = setTimeout(() => stopAutomatically(), MAX_RECORDING_SECONDS * 1000);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        stopAutomatically();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isListening]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      stopAutomatically();
    };
  }, []);

  const isSupported = permissionStatus === 'granted' || permissionStatus === 'undetermined';
  return { state, isListening, isSupported, startCapture, stopCapture };
}
