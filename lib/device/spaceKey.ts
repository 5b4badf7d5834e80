/** A phone's own keyboard support already presses every kind of control. */
export function spaceKeyProps(_role: string | undefined, _press: () => void): object | null {
  return null;
}
