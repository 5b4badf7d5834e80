import type { TextInputKeyPressEvent } from 'react-native';

/** What Safari reports, in place of `isComposing`, for the Enter that accepts an IME candidate. */
const IME_KEY_CODE = 229;

/** Enter sends, unless it is Shift+Enter or is accepting an input method's candidate. */
export function isSubmitKey(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}
