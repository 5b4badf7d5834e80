import { find } from 'linkifyjs';

import { isWebLink } from './webLink';

export interface Address {
  start: number;
  end: number;
  /** Null for what is never opened, such as an e-mail address, but still holds no hashtag or mention. */
  url: string | null;
}

/** Chinese, Japanese and Korean, whose words run right up to an address. */
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const TYPESET_PUNCTUATION = /[‘’“”«»…—、。，！？：；（）「」『』【】،؟]/g;
const SUFFIX_ON_HOST = new RegExp(`(\\.[a-z]{2,24})['${UNSPACED}]`, 'gi');
const WORDS_BEFORE_HOST = new RegExp(`^[^./]*[${UNSPACED}](?=[a-z0-9])`, 'i');

/** linkifyjs would take these characters into a link. Spaces stand in for them, so that every offset stays true. */
function withLinksSetApart(text: string): string {
  return text.replace(TYPESET_PUNCTUATION, ' ').replace(SUFFIX_ON_HOST, '$1 ');
}

/** The links and e-mail addresses in a text, in order. */
export function findAddresses(text: string): Address[] {
  // Most texts have none, and linkifyjs takes a frame or two to build its tables at first use.
  if (!/[.:][^\s\d.]/.test(text)) return [];
  return find(withLinksSetApart(text)).flatMap(({ type, value, href, start, end }): Address[] => {
    if (type !== 'url' || value === href) return [{ start, end, url: isWebLink(href) ? href : null }];
    // "#flood.It is bad" is a hashtag and a missing space, though ".it" is a domain.
    if (/[#＃@＠]/.test(text.charAt(start - 1))) return [];
    const address = value.replace(WORDS_BEFORE_HOST, '');
    return [{ start: end - address.length, end, url: `https://${address}` }];
  });
}
