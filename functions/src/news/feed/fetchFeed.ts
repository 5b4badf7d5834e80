import axios from 'axios';

import type { NewsSource } from '@/domain/news/source';
import { SECOND_MS } from '@/domain/time';

import { type FeedEntry, parseFeed } from './parseFeed';

/** For the whole exchange, so that a source cannot hold a connection by sending a byte now and then. */
const FETCH_TIMEOUT_MS = 10 * SECOND_MS;
/** Counted after decompression. */
const MAX_FEED_BYTES = 5 * 2 ** 20;
const MAX_REDIRECTS = 5;

const NOT_MODIFIED = 304;
const MAX_VALIDATOR_LENGTH = 200;

/** What a publisher needs to answer "not modified" next time. */
export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export const NO_VALIDATORS: Validators = { etag: null, lastModified: null };

export interface FetchedFeed {
  /** Empty when the feed has not changed. */
  entries: FeedEntry[];
  validators: Validators;
}

function validator(header: unknown): string | null {
  return typeof header === 'string' && header.length <= MAX_VALIDATOR_LENGTH ? header : null;
}

/** Throws, with a reason for the operator, unless the source answers with a whole feed or "not modified". */
export async function fetchFeed(
  source: NewsSource,
  known: Validators,
  timeoutMs = FETCH_TIMEOUT_MS,
): Promise<FetchedFeed> {
  let url = source.url;
  const { status, headers, data } = await axios
    .get<Buffer>(url, {
      adapter: 'http',
      responseType: 'arraybuffer',
      headers: {
        Accept: 'application/rss+xml, application/atom+xml, application/rdf+xml, application/xml;q=0.9, */*;q=0.5',
        'User-Agent': 'Wrenwire/1.0 (feed reader)',
        'If-None-Match': known.etag,
        'If-Modified-Since': known.lastModified,
      },
      signal: AbortSignal.timeout(timeoutMs),
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: MAX_REDIRECTS,
      beforeRedirect: ({ href }) => void (url = String(href)),
      validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
    })
    .catch((error: unknown) => {
      throw axios.isCancel(error) ? new Error(`It took more than ${timeoutMs / SECOND_MS} s to answer.`) : error;
    });
  if (status === NOT_MODIFIED) return { entries: [], validators: known };

  const charset = /charset\s*=\s*"?([\w:.-]+)/i.exec(String(headers['content-type']))?.[1];
  return {
    entries: parseFeed(data, { url, charset, timeZone: source.timeZone }),
    validators: { etag: validator(headers.etag), lastModified: validator(headers['last-modified']) },
  };
}
