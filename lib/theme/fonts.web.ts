import { fontFaces } from './tokens';
import { ICON_FONT, TEXT_FONTS } from './webFonts';

for (const { family, ranges, path } of TEXT_FONTS) {
  const unicodeRange = ranges.map(([from, to]) => `U+${from.toString(16)}-${to.toString(16)}`).join();
  document.fonts.add(new FontFace(family, `url(${path})`, { unicodeRange, display: 'swap' }));
}
document.fonts.add(new FontFace(ICON_FONT.family, `url(${ICON_FONT.path})`, { display: 'block' }));

// Asked for now, they usually arrive before the first screen is laid out, which then happens once.
void Promise.allSettled(
  [...Object.values(fontFaces), ICON_FONT.family].map((family) => document.fonts.load(`1em ${family}`)),
);

/** A browser draws with the system's font until Inter arrives. */
export const useFontsReady = (): boolean => true;
