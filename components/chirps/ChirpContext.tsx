import type { ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { nameOf } from '@/domain/people/user';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsListedChirp } from '@/lib/chirps/selectors';
import { useUser } from '@/lib/people/useUser';
import { selectChirp } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';

/** The line above a row that says how it got there. Its words start where the row's text does. */
function ContextLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Box className="-mb-2 flex-row items-center gap-2 pl-11 pr-4 pt-2.5" touchesPass="all">
      <Icon name={icon} size={16} color="faint" />
      <Txt variant="small" weight="strong" color="faint" numberOfLines={1} className="shrink">
        {text}
      </Txt>
    </Box>
  );
}

export function RepostedBy({ userId }: { userId: string }): ReactElement {
  const user = useUser(userId);
  const own = useAppSelector(selectViewerId) === userId;
  const name = own ? 'You' : user && nameOf(user);
  return <ContextLine icon="repeat-variant" text={name ? `${name} reposted` : 'Reposted'} />;
}

export function ReplyingTo({ parentId }: { parentId: string }): ReactElement {
  const authorId = useAppSelector(
    (state) => selectIsListedChirp(state, parentId) && selectChirp(state, parentId)?.authorId,
  );
  const author = useUser(authorId || '');
  return <ContextLine icon="reply" text={author ? `Replying to @${author.handle}` : 'Replying in a thread'} />;
}
