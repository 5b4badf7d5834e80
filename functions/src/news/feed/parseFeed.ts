import { decodeBuffer } from 'encoding-sniffer';

import { distinct } from '@/domain/collections';
import type { Point } from '@/domain/places/geo';

import { parseFeedDate } from './dates';
import { baseOf, pageLinkOf, webUrl } from './links';
import { pictureOf } from './picture';
import { pointOf } from './point';
import { htmlToText, plainText, shorten } from './text';
import { childrenNamed, descendantsNamed, parseXml, type XmlElement } from './xml';

export const MAX_TITLE_LENGTH = 500;
export const MAX_SUMMARY_LENGTH = 400;
/** Counting attributes too. Parsing takes memory by the tag, not by the byte. */
export const MAX_TAGS = 200_000;
const BORROWED_TITLE_LENGTH = 140;
const MAX_CATEGORIES = 20;

/** One item of a feed, as plain text and absolute links. */
export interface FeedEntry {
  title: string;
  summary: string;
  url: string;
  /** The publisher's own link, where `url` goes through a click counter. */
  originalUrl: string | null;
  imageUrl: string | null;
  publishedAt: number | null;
  categories: string[];
  point: Point | null;
}

export interface FeedOrigin {
  /** Where the feed was served from, after redirects. */
  url?: string;
  /** From the Content-Type header. */
  charset?: string;
  timeZone?: string;
}

const NOT_A_FEED = 'It is not an RSS, Atom or RDF feed.';
const FEED_ROOTS = ['rss', 'feed', 'rdf:rdf'];
const DATE_ELEMENTS = ['pubdate', 'published', 'issued', 'dc:issued', 'dc:date', 'dc:created', 'updated', 'modified'];

function proseOf(entry: XmlElement, ...names: string[]): string {
  for (const { name, attributes, text } of childrenNamed(entry, ...names)) {
    // Atom says when a title is markup. RSS does not, and summaries are markup whatever they claim.
    const isPlain = entry.name === 'entry' && name === 'title' && !attributes.type?.includes('html');
    const prose = isPlain ? plainText(text) : htmlToText(text);
    if (prose) return prose;
  }
  return '';
}

function categoriesOf(entry: XmlElement): string[] {
  const names = childrenNamed(entry, 'category', 'dc:subject', 'media:category').map(({ attributes, text }) =>
    plainText(attributes.label || attributes.term || text),
  );
  return distinct(names.filter(Boolean)).slice(0, MAX_CATEGORIES);
}

function toEntry(entry: XmlElement, outerBase: string | undefined, timeZone: string | undefined): FeedEntry | null {
  const base = baseOf(entry, outerBase);
  const url = pageLinkOf(entry, base);
  const summary = proseOf(entry, 'description', 'summary', 'content:encoded', 'content', 'dc:description');
  // RSS allows an item to have a description and no title.
  const title = proseOf(entry, 'title', 'dc:title', 'media:title') || shorten(summary, BORROWED_TITLE_LENGTH);
  if (!url || !title) return null;

  const dates = childrenNamed(entry, ...DATE_ELEMENTS).map(({ text }) => parseFeedDate(text, timeZone));
  return {
    title: shorten(title, MAX_TITLE_LENGTH),
    summary: summary === title ? '' : shorten(summary, MAX_SUMMARY_LENGTH),
    url,
    originalUrl: webUrl(childrenNamed(entry, 'feedburner:origlink', 'pheedo:origlink')[0]?.text),
    imageUrl: pictureOf(entry, base ?? url),
    publishedAt: dates.find((date) => date !== null) ?? null,
    categories: categoriesOf(entry),
    point: pointOf(entry),
  };
}

function hasTooManyTags(text: string): boolean {
  let count = 0;
  const tagOrAttribute = /<|=\s*["']/g;
  while (count <= MAX_TAGS && tagOrAttribute.test(text)) count += 1;
  return count > MAX_TAGS;
}

function rootOf(text: string): XmlElement {
  if (hasTooManyTags(text)) throw new Error(`The feed has more than ${MAX_TAGS} tags and attributes.`);
  // Servers print warnings before a feed and timing notes after it.
  const opening = /<((?:\w+:)?(?:rss|feed|rdf))[\s>]/i.exec(text);
  if (!opening) throw new Error(/<(?:!doctype )?html/i.test(text) ? 'It is a web page, not a feed.' : NOT_A_FEED);
  const closing = [...text.matchAll(new RegExp(`</${opening[1]}\\s*>`, 'gi'))].at(-1);
  if (!closing) throw new Error('The feed is cut off before its end.');

  const [root] = parseXml(text.slice(opening.index, closing.index + closing[0].length));
  if (!root || !FEED_ROOTS.includes(root.name)) throw new Error(NOT_A_FEED);
  return root;
}

/** Reads RSS, Atom or RDF as served. Items with no web link or no text are left out. Throws if it is not a whole feed. */
export function parseFeed(bytes: Buffer, { url, charset, timeZone }: FeedOrigin = {}): FeedEntry[] {
  const root = rootOf(decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel: charset }));
  const [channel = root] = childrenNamed(root, 'channel');
  // Feeds are often served from another host than the site that their relative links belong to.
  const rootBase = baseOf(root, root.attributes['xml:base'] && url ? url : (pageLinkOf(channel, url) ?? url));
  const base = channel === root ? rootBase : baseOf(channel, rootBase);
  return descendantsNamed(root, 'item', 'entry').flatMap((entry) => toEntry(entry, base, timeZone) ?? []);
}
