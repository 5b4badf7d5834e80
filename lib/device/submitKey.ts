import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone, Return starts a new line and a button sends. */
export function isSubmitKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}
