/** A browser can only shake the whole phone, which is too much for a tap. */
export function haptic(): void {}
