import { fontFaces } from './tokens';

/** A face of Inter is two files, so that most pages need only the small one. Ranges of code points, ends included. */
const INTER_PARTS = {
  world: [
    [0x100, 0x52f],
    [0x1d00, 0x1fff],
    [0x2070, 0x22ff],
  ],
  latin: [
    [0x20, 0xff],
    [0x2000, 0x206f],
    [0x20ac, 0x20ac],
  ],
} as const;

/** What `npm run fonts` cuts from the phones' fonts. Where two ranges overlap, a browser tries the later file first. */
export const TEXT_FONTS = Object.values(fontFaces).flatMap((family) =>
  Object.entries(INTER_PARTS).map(([part, ranges]) => ({ family, ranges, path: `/fonts/${family}.${part}.woff2` })),
);

export const ICON_FONT = { family: 'Icons', path: '/fonts/icons.woff2' };
