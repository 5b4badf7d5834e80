import type { NewsItem, NewsRef } from '@/domain/news/news';

export function newsRefOf({ id, clusterId, title, url, domain, imageUrl }: NewsItem): NewsRef {
  return { id, clusterId, title, url, domain, imageUrl };
}
