import type { KeyboardEvent } from 'react';

const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** React Native for Web lets Space press only buttons, but people expect it to work on these too. */
export function spaceKeyProps(role: string | undefined, press: () => void): object | null {
  if (!role || !PRESSED_BY_SPACE.includes(role)) return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
