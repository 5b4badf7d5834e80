import type { Posted } from '@/domain/feed/order';
import { DOCUMENT_ID, type QuerySpec, storedTime } from '@/lib/firebase/documents';

/** A page in falling order of a time. The id breaks ties, so that a page's edge neither repeats nor skips anything. */
export function newestBy(
  timeField: string,
  limit: number,
  after?: Posted | null,
): Pick<QuerySpec, 'orderBy' | 'startAfter' | 'limit'> {
  return {
    orderBy: [timeField, DOCUMENT_ID].map((field) => [field, 'desc']),
    startAfter: after ? [storedTime(after.createdAt), after.id] : undefined,
    limit,
  };
}
