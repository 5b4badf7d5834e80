import type { Posted } from '@/domain/order';

import { DOCUMENT_ID, type QuerySpec, storedTime } from './documents';

/** A page in order of a time. The id breaks ties, so that a page's edge neither repeats nor skips anything. */
export function pageByTime(
  timeField: string,
  limit: number,
  after?: Posted | null,
  direction: 'asc' | 'desc' = 'desc',
): Pick<QuerySpec, 'orderBy' | 'startAfter' | 'limit'> {
  return {
    orderBy: [timeField, DOCUMENT_ID].map((field) => [field, direction]),
    startAfter: after ? [storedTime(after.createdAt), after.id] : undefined,
    limit,
  };
}
