import type { NewsSource } from '@/domain/news/source';

export const BRISTOL = { lat: 51.45523, lng: -2.59665 };
export const BATH = { lat: 51.3751, lng: -2.36172 };

export interface Outlet extends Pick<NewsSource, 'topic' | 'home'> {
  name: string;
  format: 'rss' | 'atom' | 'rdf';
}

/** Invented publishers, each at `<id>.example`. A story that is broken on demand goes to them in this order. */
export const OUTLETS = {
  meridianpost: { name: 'The Meridian Post', format: 'rss' },
  northlightnews: { name: 'Northlight News', format: 'atom' },
  dailylantern: { name: 'The Daily Lantern', format: 'rss' },
  severnwire: { name: 'Severn Wire', format: 'rdf' },
  atlasdispatch: { name: 'Atlas Dispatch', format: 'atom' },
  eveningsignal: { name: 'The Evening Signal', format: 'rss' },
  harbourtimes: { name: 'Harbour Times', format: 'rss', home: BRISTOL },
  crescentherald: { name: 'Crescent Herald', format: 'atom', home: BATH },
  circuitjournal: { name: 'Circuit Journal', format: 'rdf', topic: 'technology' },
  touchlinereport: { name: 'Touchline Report', format: 'rss', topic: 'sports' },
} satisfies Record<string, Outlet>;

export type OutletId = keyof typeof OUTLETS;

export const OUTLET_IDS = Object.keys(OUTLETS) as OutletId[];

export function siteOf(outlet: OutletId): string {
  return `https://${outlet}.example`;
}
