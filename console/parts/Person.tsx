import type { ReactElement } from 'react';

import { links } from '@/console/links';
import { DELETED_USER_NAME, type User } from '@/domain/people/user';

export function findUser(users: readonly User[], id: string): User | undefined {
  return users.find((user) => user.id === id && !user.deleted);
}

/** A handle, since a display name can imitate anyone. */
export function Person({ id, among }: { id: string; among: readonly User[] }): ReactElement {
  const user = findUser(among, id);
  return user ? <a href={links.account(user.handle)}>@{user.handle}</a> : <span>{DELETED_USER_NAME}</span>;
}
