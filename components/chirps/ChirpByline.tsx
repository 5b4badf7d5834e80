import type { ReactElement } from 'react';

import { UserName } from '@/components/people/UserName';
import { Age } from '@/components/shell/Age';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { useUser } from '@/lib/people/useUser';

/** Name, handle and age, for a parent that lays them out in a row. When room runs out, the handle gives way first. */
export function ChirpByline({ chirp: { authorId, createdAt } }: { chirp: Chirp }): ReactElement {
  const author = useUser(authorId);
  return (
    <>
      <UserName userId={authorId} />
      <Txt variant="small" color="faint" numberOfLines={1} className="min-w-9 shrink-[9999]">
        {author && `@${author.handle}`}
      </Txt>
      <Age time={createdAt} prefix="· " />
    </>
  );
}
