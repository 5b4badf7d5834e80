import { handleProblem, normalizeHandle } from '@/domain/account/handle';
import { distinct } from '@/domain/collections';

import { findAddresses } from './links';

const MAX_HASHTAG_LENGTH = 50;

/** A piece of a text. `value` is a link's address, or a hashtag or handle as it is stored. */
export interface TextSpan {
  kind: 'plain' | 'link' | 'hashtag' | 'mention';
  text: string;
  value: string;
  start: number;
}

const TAG_LETTER = '[\\p{L}\\p{M}\\p{N}_]';
/** What some scripts write inside a word: middle dots, zero-width joiners, Hebrew marks and the Tibetan dot. */
const TAG_JOINER = '[・·\\u05be\\u05f3\\u05f4\\u0f0b\\u200c\\u200d]';
const HASHTAG = new RegExp(
  // The sign doesn't follow a word, and carries no mark, which would make it the keycap emoji.
  `[#＃](?<![\\p{L}\\p{N}_&]\\p{M}*.)(?=[\\p{L}\\p{N}_])` +
    `(?:${TAG_LETTER}|${TAG_JOINER}(?=${TAG_LETTER})){1,${MAX_HASHTAG_LENGTH}}`,
  'gu',
);

const LATIN = '\\u0300-\\u036f\\w\\u00c0-\\u024f\\u1e00-\\u1eff';
/** The sign doesn't follow a Latin word or a masked swear word, except for the "RT" that people put before a quote. */
const MENTION = new RegExp(`(?:(?<![${LATIN}!#$%&*@])|(?<=\\brt))[@＠](\\w+)(?![${LATIN}@])`, 'gi');

/** A hashtag as it is stored and looked up, however it was typed. */
export function normalizeHashtag(typed: string): string {
  return typed.trim().normalize('NFKC').replace(/^#/, '').toLowerCase();
}

function hashtagSpans(prose: string): TextSpan[] {
  return [...prose.matchAll(HASHTAG)].map(({ 0: text, index }) => ({
    kind: 'hashtag',
    text,
    value: normalizeHashtag(text),
    start: index,
  }));
}

function mentionSpans(prose: string): TextSpan[] {
  return [...prose.matchAll(MENTION)]
    .map(({ 0: text, 1: handle = '', index }): TextSpan => {
      return { kind: 'mention', text, value: normalizeHandle(handle), start: index };
    })
    .filter(({ value }) => handleProblem(value) === null);
}

/** Addresses are found first and blanked out, so that nothing inside one is taken for a hashtag or a mention. */
function tappableSpans(text: string): TextSpan[] {
  const links: TextSpan[] = [];
  let prose = text;
  for (const { start, end, url } of findAddresses(text)) {
    prose = prose.slice(0, start) + ' '.repeat(end - start) + prose.slice(end);
    if (url) links.push({ kind: 'link', text: text.slice(start, end), value: url, start });
  }
  return [...links, ...hashtagSpans(prose), ...mentionSpans(prose)].sort((a, b) => a.start - b.start);
}

/** Cuts a text into plain runs, links, hashtags and mentions, which join up to give it back. */
export function spansOf(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let position = 0;
  const plainUpTo = (end: number): void => {
    if (end > position) spans.push({ kind: 'plain', text: text.slice(position, end), value: '', start: position });
  };
  for (const span of tappableSpans(text)) {
    plainUpTo(span.start);
    spans.push(span);
    position = span.start + span.text.length;
  }
  plainUpTo(text.length);
  return spans;
}

function valuesOf(text: string, kind: TextSpan['kind']): string[] {
  return distinct(tappableSpans(text).map((span) => (span.kind === kind ? span.value : null)));
}

/** Lowercased and without the sign, each once. */
export const hashtagsIn = (text: string): string[] => valuesOf(text, 'hashtag');
export const mentionsIn = (text: string): string[] => valuesOf(text, 'mention');

/** The start of a handle that a text ends in, without its @, while someone may still be typing it. */
export function unfinishedMention(text: string): string | null {
  return /(?:^|[\s(])@(\w+)$/.exec(text)?.[1] ?? null;
}
