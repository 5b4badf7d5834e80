import { getDomain } from 'tldts';

import { tidyText } from '@/domain/text/graphemes';
import { hashtagsIn, normalizeHashtag } from '@/domain/text/spans';
import { isWebLink } from '@/domain/text/webLink';

import { MAX_MUTE_BYTES, type MuteKind, type MuteTarget } from './mute';
import { phraseKey } from './words';

export type TypedKind = Exclude<MuteKind, 'person'>;
export type TypedMute = { target: MuteTarget } | { problem: string };

function readHashtag(text: string): TypedMute {
  const tag = normalizeHashtag(text).trim();
  return hashtagsIn(`#${tag}`)[0] === tag
    ? { target: { kind: 'hashtag', value: tag } }
    : { problem: 'A hashtag is one word of up to 50 letters and numbers, such as #transfers.' };
}

function readSource(text: string): TypedMute {
  const domain = /\s/.test(text) ? null : getDomain(text, { allowPrivateDomains: true });
  return domain
    ? { target: { kind: 'source', value: domain.replace(/^www\./, '') } }
    : { problem: 'Type the outlet’s web address, such as example.com, or paste a link to one of its articles.' };
}

function readWords(text: string): TypedMute {
  if (isWebLink(text)) return readSource(text);
  const asHashtag = readHashtag(text);
  if (/^[#＃]\S/.test(text) && 'target' in asHashtag) return asHashtag;
  return /[\p{L}\p{N}\p{S}]/u.test(phraseKey(text))
    ? { target: { kind: 'word', value: text } }
    : { problem: 'Type a word, a phrase or an emoji.' };
}

const READERS = { word: readWords, hashtag: readHashtag, source: readSource };

/** What someone means by what they typed or pasted, or why it can't be muted. */
export function readTypedMute(kind: TypedKind, typed: string): TypedMute {
  const read = READERS[kind](tidyText(typed).replace(/\s+/g, ' '));
  const tooLong = 'target' in read && new TextEncoder().encode(read.target.value).length > MAX_MUTE_BYTES;
  return tooLong ? { problem: 'That is too long to mute. Use a few of its words.' } : read;
}
