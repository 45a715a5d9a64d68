import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { joinClasses } from '../../components';
import {
  appendDictation,
  getNoteDraftKey,
  MAX_NOTE_LENGTH,
  type NoteDraft,
  type NoteTarget,
} from '../../features/notes/notes';
import { useAppDispatch, useDraft } from '../../hooks';
import { useTheme } from '../../theme';
import { DictationBar } from '../voice/DictationBar';

export function useHasNoteDraft(target: NoteTarget): boolean {
  return !!useDraft<NoteDraft>(getNoteDraftKey(target)).draft?.text.trim();
}

/** Edits the target's note draft, by keyboard or dictation. Every change is stored. */
export function NoteEditor({ target, autoFocus }: { target: NoteTarget; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const dispatch = useAppDispatch();
  const { draft, setDraft, clearDraft } = useDraft<NoteDraft>(getNoteDraftKey(target));
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={joinClasses(
        'gap-2 rounded-card border bg-card p-4',
        isFocused ? 'border-primary' : 'border-border',
      )}
    >
      <TextInput
        multiline
        autoFocus={autoFocus}
        aria-label={t('accounts.notes.label')}
        placeholder={t('accounts.notes.placeholder')}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        maxLength={MAX_NOTE_LENGTH}
        textAlignVertical="top"
        value={draft?.text ?? ''}
        onChangeText={text =>
          text ? setDraft({ text, source: draft?.source ?? 'typed' }) : clearDraft()
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="max-h-60 min-h-16 p-0 text-[15px] text-foreground"
      />
      <DictationBar onText={utterance => dispatch(appendDictation(target, utterance))} />
    </View>
  );
}
