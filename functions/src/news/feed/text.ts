import { decodeHTMLStrict } from 'entities';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { tidyText } from '@/domain/text/graphemes';

/** Some feeds carry whole articles. Only the opening is ever shown. */
const MAX_MARKUP_LENGTH = 20_000;

const INLINE_TAGS =
  'a|abbr|b|big|cite|code|del|em|font|i|ins|mark|nobr|q|s|small|span|strike|strong|sub|sup|time|tt|u|wbr';
const BLOCK_TAGS =
  'article|aside|audio|blockquote|body|br|button|caption|center|dd|div|dl|dt|embed|figure|footer|form|h[1-6]|header|' +
  'hr|html|iframe|img|input|li|link|meta|object|ol|p|param|picture|pre|section|source|table|tbody|td|th|thead|tr|ul|video';

// Only real tag names are markup: headlines also put angle brackets round words, as in "<Update 2> Ferry found".
const tagPattern = (names: string): RegExp =>
  new RegExp(`</?(?:\\w+:)?(?:${names})(?:\\s[^<>=]*=[^<>]*|\\s*/?)>`, 'gi');
const INLINE_TAG = tagPattern(INLINE_TAGS);
const BLOCK_TAG = tagPattern(BLOCK_TAGS);
const NOT_PROSE = /<!--.*?(?:-->|$)|<(script|style|svg|figcaption)\b.*?(?:<\/\1\s*>|$)|<!\[CDATA\[|\]\]>/gis;

/** One line of text, with entities decoded however often they were escaped. */
export function plainText(text: string): string {
  const decoded = decodeHTMLStrict(text.slice(0, MAX_MARKUP_LENGTH).replace(/&(?:amp;)+/g, '&'));
  return tidyText(decoded.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' '));
}

export function htmlToText(html: string): string {
  return plainText(
    html.slice(0, MAX_MARKUP_LENGTH).replace(NOT_PROSE, '').replace(INLINE_TAG, '').replace(BLOCK_TAG, ' '),
  );
}

/** Cuts text to `maxLength` UTF-16 units: between words where it has them, and never inside a character. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const whole = [...splitGraphemes(text.slice(0, maxLength))].slice(0, -1).join('');
  return `${whole.replace(/[\s,;:]+\S{0,24}$/, '')}…`;
}
