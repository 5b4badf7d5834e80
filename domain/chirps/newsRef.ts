import type { NewsRef } from '@/domain/news/news';

/** Takes from an article only what its link card needs. */
export function newsRefOf({ id, clusterId, title, url, domain, imageUrl }: NewsRef): NewsRef {
  return { id, clusterId, title, url, domain, imageUrl };
}
