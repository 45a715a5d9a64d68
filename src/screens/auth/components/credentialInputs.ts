import { Platform, type TextInputProps } from 'react-native';

/** On a phone, focusing a form's first field would cover the form with the keyboard. */
export const FIRST_INPUT_PROPS = { autoFocus: Platform.OS === 'web' } satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies TextInputProps;
