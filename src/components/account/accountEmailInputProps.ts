import type { TextInputProps } from 'react-native';

/** Identifies a field as the account's email address to the keyboard and to password managers. */
export const ACCOUNT_EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
