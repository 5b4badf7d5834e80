import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';

import { PAGE_SIZE } from '@/domain/limits';
import type { StaffCursor, StaffPage } from '@/domain/moderation/calls';
import type { User } from '@/domain/people/user';
import { readDocs, readQuery } from '@/functions/src/core/documents';

interface Listing<Item, Time> {
  by: Time;
  direction: OrderByDirection;
  peopleIn(item: Item): (string | null)[];
}

export async function readStaffPage<Time extends string, Item extends { id: string } & Record<Time, number>>(
  query: Query,
  after: StaffCursor | null,
  { by, direction, peopleIn }: Listing<Item, Time>,
): Promise<StaffPage<Item>> {
  const ordered = query.orderBy(by, direction).orderBy(FieldPath.documentId(), direction).limit(PAGE_SIZE);
  const items = await readQuery<Item>(after ? ordered.startAfter(new Date(after.at), after.id) : ordered);
  const last = items[PAGE_SIZE - 1];
  return {
    items,
    users: await readDocs<User>(query.firestore, 'users', items.flatMap(peopleIn)),
    cursor: last ? { at: last[by], id: last.id } : null,
  };
}
