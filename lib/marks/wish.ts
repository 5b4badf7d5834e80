import type { Fields } from '@/lib/firebase/documents';

/** That a mark should exist, with these fields and a `createdAt`, or (for null) that it should not. */
export interface MarkWish {
  path: string;
  fields: Fields | null;
  /** What to tell the person if it can't be done, such as "Couldn’t follow @ada." */
  failure: string;
}
