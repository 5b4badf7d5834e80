const LETTER = /\p{L}/u;
// The blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A text runs the way of its first letter; emoji, digits and punctuation before it have no say. */
export function textDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Isolates a piece that runs against its text, or its @ or # would be drawn at the wrong end. */
export function keptWhole(piece: string, text: string): string {
  return textDirection(piece) === textDirection(text) ? piece : `\u2068${piece}\u2069`;
}
