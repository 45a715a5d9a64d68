import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { joinClasses } from '../joinClasses';
import { Field, getInputBoxClasses, type FieldProps } from './Field';

interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  icon?: IconName;
  /** Controls inside the box, at the right. */
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * In a sheet, a `value` from the opener's state arrives one render after the keystroke. TextInput
 * would restore the old text for that render and move the caret, so the typed text bridges it.
 */
function useBridgedValue({ value, onChangeText }: TextInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);
  if (value === undefined) return {};
  return {
    value: typedText ?? value,
    onChangeText: (text: string) => {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}

/** A text input without a visible label. */
export function InputBox({
  icon,
  trailing,
  hasError = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const bridgedValue = useBridgedValue(inputProps);
  return (
    <View className={joinClasses(getInputBoxClasses(isFocused, hasError), className)}>
      {icon && (
        <View className="-mr-1 pl-3.5">
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        {...bridgedValue}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClasses(
          'min-w-0 flex-1 px-3.5 py-3 text-[15px]',
          inputProps.editable === false ? 'text-muted' : 'text-foreground',
          inputProps.multiline && 'min-h-[104px]',
        )}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'accessibilityLabel' | 'hasError'>;

/** With `secureTextEntry`, adds a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  className,
  secureTextEntry,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <InputBox
        {...inputProps}
        accessibilityLabel={label}
        hasError={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={revealButton || trailing}
      />
    </Field>
  );
}
