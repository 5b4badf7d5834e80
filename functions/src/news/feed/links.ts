import { isWebLink } from '@/domain/text/webLink';

import { childrenNamed, type XmlElement } from './xml';

const MAX_URL_LENGTH = 2048;

/** An absolute http(s) address, or null. Anything else could run code or open another app when tapped. */
export function webUrl(written: string | undefined, base?: string): string | null {
  const text = written?.trim().replace(/&(?:amp;|#0*38;)+/g, '&');
  if (!text || !URL.canParse(text, base)) return null;
  const { href, username, password } = new URL(text, base);
  return isWebLink(href) && !username && !password && href.length <= MAX_URL_LENGTH ? href : null;
}

/** What relative links inside `element` are relative to. */
export function baseOf(element: XmlElement, outer: string | undefined): string | undefined {
  return webUrl(element.attributes['xml:base'], outer) ?? outer;
}

/** The web page that an entry or a channel stands for. */
export function pageLinkOf(element: XmlElement, base: string | undefined): string | null {
  const isPage = ({ attributes }: XmlElement): boolean => (attributes.type ?? 'html').includes('html');
  const alternates = childrenNamed(element, 'link')
    .filter(({ attributes }) => (attributes.rel || 'alternate') === 'alternate')
    .sort((a, b) => Number(isPage(b)) - Number(isPage(a)))
    .map((link) => webUrl(link.attributes.href ?? link.text, baseOf(link, base)));
  // An id is a link only when it is written out in full.
  const permalinks = childrenNamed(element, 'guid', 'id')
    .filter(({ attributes }) => attributes.ispermalink?.toLowerCase() !== 'false')
    .map(({ text }) => webUrl(text));
  return [...alternates, ...permalinks].find(Boolean) ?? webUrl(element.attributes['rdf:about']);
}
