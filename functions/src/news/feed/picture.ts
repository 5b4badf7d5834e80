import { webUrl } from './links';
import { childrenNamed, descendantsNamed, type XmlElement } from './xml';

interface Candidate {
  url: string | undefined;
  width: string | undefined;
}

/** Anything narrower is an icon or a counting pixel. */
const MIN_WIDTH = 60;
const NOT_A_PICTURE_FILE = /\.(?:mp[34]|m4[av]|m3u8|mov|webm|ogg|swf|pdf|html?)(?:$|\?)/i;
const FURNITURE =
  /(?:feedburner|feedsportal|pheedo|doubleclick|gravatar)\.|\/(?:emoji|icons?)\/|\/(?:pixel|spacer|1x1)\./i;

function isPicture({ attributes: { medium, type, url, href } }: XmlElement): boolean {
  const kind = medium || type;
  return kind ? kind.toLowerCase().startsWith('image') : !NOT_A_PICTURE_FILE.test(url ?? href ?? '');
}

function widestFirst(elements: XmlElement[]): Candidate[] {
  return elements
    .filter(isPicture)
    .map(({ attributes }) => ({ url: attributes.url ?? attributes.href, width: attributes.width }))
    .sort((a, b) => (Number(b.width) || 0) - (Number(a.width) || 0));
}

function imagesIn({ text }: XmlElement): Candidate[] {
  return (text.match(/<img\s[^<>]*>/gi) ?? []).map((tag) => ({
    url: /\ssrc\s*=\s*["']?([^"'\s>]+)/i.exec(tag)?.[1],
    width: /\swidth\s*=\s*["']?(\d+)/i.exec(tag)?.[1],
  }));
}

export function pictureOf(entry: XmlElement, base: string | undefined): string | null {
  const attached = childrenNamed(entry, 'link').filter(({ attributes }) => attributes.rel === 'enclosure');
  const candidates = [
    ...widestFirst(descendantsNamed(entry, 'media:content')),
    ...widestFirst([...childrenNamed(entry, 'enclosure'), ...attached]),
    ...widestFirst(descendantsNamed(entry, 'media:thumbnail')),
    ...childrenNamed(entry, 'description', 'summary', 'content:encoded', 'content').flatMap(imagesIn),
  ];
  const urls = candidates
    .filter(({ width }) => !width || !(Number(width) < MIN_WIDTH))
    .map(({ url }) => webUrl(url, base));
  return urls.find((url) => url && !FURNITURE.test(url)) ?? null;
}
