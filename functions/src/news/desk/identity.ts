import { createHash } from 'node:crypto';

import { getDomain } from 'tldts';

const TRACKING_PARAMETER =
  /^(?:(?:utm|at|ns|mc|pk|mtm)_.*|(?:fb|g|d|ms|y)clid|cmp|cmpid|ocid|ncid|icid|ito|smid|smtyp|xtor|emc|partner|ref|rss|feedtype|feedname|traffic_source|maca|wt[._].*)$/i;
/** Other fragments stay: on a live blog or an incident map, the fragment is all that tells two items apart. */
const TRACKING_FRAGMENT = /^#(?:[^!/].*=.*|\d?|comments?|respond|top|main|content|rss|more(?:-\d+)?)$/i;

/** A short id that is the same for the same values. */
export function digest(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 20);
}

export function withoutTracking(link: string): string {
  const url = new URL(link);
  // URLSearchParams would rewrite the parameters that stay, and some servers mind.
  const kept = url.search
    .slice(1)
    .split('&')
    .filter((pair) => !TRACKING_PARAMETER.test(pair.split('=')[0] ?? ''));
  url.search = kept.join('&');
  if (TRACKING_FRAGMENT.test(url.hash || '#')) url.hash = '';
  return url.href;
}

/** The same for every spelling of one article's link. */
export function articleIdOf(link: string): string {
  const { host, pathname, searchParams, hash } = new URL(withoutTracking(link));
  searchParams.sort();
  return digest(host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), searchParams.toString(), hash);
}

/** The registrable domain, so that one publisher's sections count once and two blogs on one host count twice. */
export function publisherOf(link: string): string {
  const { hostname } = new URL(link);
  return (getDomain(hostname, { allowPrivateDomains: true }) ?? hostname).replace(/^www\./, '');
}
