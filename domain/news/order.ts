import type { NewsItem } from './news';

type Dated = Pick<NewsItem, 'id' | 'publishedAt'>;

/** Oldest first, and by id within one moment, as Firestore orders them. */
export function byPublication(a: Dated, b: Dated): number {
  return a.publishedAt - b.publishedAt || Number(a.id > b.id) - Number(a.id < b.id);
}
