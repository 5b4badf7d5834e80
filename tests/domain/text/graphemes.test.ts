import { countGraphemes, fitsLimit } from '@/domain/text/graphemes';

test('a joined emoji and a CRLF each count as one', () => {
  expect(fitsLimit(`${'a'.repeat(279)}👩‍🚒`, 280)).toBe(true);
  expect(fitsLimit(`${'a'.repeat(280)}👩‍🚒`, 280)).toBe(false);
  expect(countGraphemes('a\r\nb')).toBe(3);
});

test('text with nothing to see is empty', () => {
  expect([' \n\t', '\u200b\u2060', '\u3164', '\u2800'].map(countGraphemes)).toEqual([0, 0, 0, 0]);
});

test('the byte cap allows a Chirp of the longest emoji, and stops one endless grapheme', () => {
  expect(fitsLimit('👩🏽‍❤️‍💋‍👨🏿'.repeat(280), 280)).toBe(true);
  expect(fitsLimit(`z${'\u0336'.repeat(6000)}`, 280)).toBe(false);
});

test('counting needs no Intl.Segmenter, which Hermes lacks', () => {
  const { Segmenter } = Intl;
  delete Intl.Segmenter;
  try {
    jest.isolateModules(() => expect(require('@/domain/text/graphemes').countGraphemes('👍🏽ok')).toBe(3));
  } finally {
    Intl.Segmenter = Segmenter;
  }
});
