import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton, Text } from '../../components';
import { useNow } from '../../hooks';
import { useTheme } from '../../theme';
import { useVoiceInput, type VoiceState } from './useVoiceInput';

interface DictationBarProps {
  /** Called once per finished utterance; the caller appends `text` to the note. */
  onText: (text: string) => void;
}

/** The time since it was mounted. */
function ElapsedTime() {
  const nowMs = useNow(1000);
  const [startMs] = useState(nowMs);
  return <Text variant="secondary">{moment.utc(nowMs - startMs).format('m:ss')}</Text>;
}

function VoiceStatus({ state }: { state: VoiceState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  switch (state.phase) {
    case 'idle':
    case 'starting':
      return <Text variant="secondary">{t('voice.hint')}</Text>;
    case 'dictating':
    case 'recording':
      return (
        <>
          <View className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full bg-danger" />
            <Text variant="secondaryStrong" color="danger">
              {t('voice.listening')}
            </Text>
            <ElapsedTime />
          </View>
          <Text variant="secondary" numberOfLines={2} ellipsizeMode="head">
            {(state.phase === 'dictating' && state.partialText) || t('voice.stopHint')}
          </Text>
        </>
      );
    case 'transcribing':
      return (
        <View className="flex-row items-center gap-2">
          <ActivityIndicator size="small" color={colors.primary} aria-hidden />
          <Text variant="secondaryStrong" color="primary">
            {t('voice.transcribing')}
          </Text>
        </View>
      );
    case 'failed':
      return (
        <Text role="alert" variant="secondary" color="danger">
          {t(`voice.failures.${state.failure}`)}
        </Text>
      );
  }
}

/** The microphone button below a note. It is hidden once the permission is denied. */
export function DictationBar({ onText }: DictationBarProps) {
  const { t } = useTranslation();
  const { state, isListening, isSupported, startCapture, stopCapture } = useVoiceInput(onText);
  if (!isSupported) {
    return null;
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <VoiceStatus state={state} />
      </View>
      <IconButton
        icon={isListening ? 'stop' : 'microphone'}
        variant="filled"
        tone={isListening ? 'danger' : 'primary'}
        size="large"
        accessibilityLabel={t(isListening ? 'voice.stop' : 'voice.start')}
        isDisabled={state.phase === 'starting' || state.phase === 'transcribing'}
        onPress={isListening ? stopCapture : startCapture}
      />
    </View>
  );
}
