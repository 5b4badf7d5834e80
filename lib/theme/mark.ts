/** Wrenwire's mark, a wren with its tail cocked on a wire, as SVG paths in a square of this size. */
export const MARK_BOX = 64;

export const MARK_BIRD = [
  'M8.5 11.5 16.5 7 23.5 27.5C27 26.5 30 24.5 32.5 21 35 17 38.5 15 42.5 15 47 15 50.5 17.5 52 21L61 22.5 52.8 26.5C53.5 39 46 48 34 48 24.5 48 18.5 42.5 16 34Z',
  'M44.5 20.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z',
  'M22.5 35C28 35 32 33 35 29.5 38.5 27.5 42.5 30.5 41 35 38.5 41.5 27.5 42 22.5 35Z',
].join('');

export const MARK_WIRE = 'M31 47v9M38 47v9M4 54Q34 59 60 54';
