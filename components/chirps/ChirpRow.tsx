import { chirpSubject } from '@/domain/chirps/subject';
import { selectBlocksLens } from '@/lib/people/lens';
import { MuteGate } from '@/components/mutes/MuteGate';
import { memo, type ReactElement } from 'react';

import { UserAvatar } from '@/components/people/UserAvatar';
import { classes } from '@/components/ui/classes';
import { Box } from '@/components/ui/elements';
import type { SheetAction } from '@/components/ui/sheets';
import { Tap } from '@/components/ui/Tap';
import type { Chirp } from '@/domain/chirps/chirp';
import { routes } from '@/domain/routes';
import { selectMayShowChirp, selectOriginalChirp, selectQueuedChirp } from '@/lib/chirps/selectors';
import { goTo } from '@/lib/device/navigation';
import { useUser } from '@/lib/people/useUser';
import { selectChirp } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';

import { ChirpActions } from './ChirpActions';
import { ChirpBody } from './ChirpBody';
import { ChirpByline } from './ChirpByline';
import { ReplyingTo, RepostedBy } from './ChirpContext';
import { ChirpMenuButton } from './ChirpMenuButton';
import { ChirpPlaceholder } from './ChirpPlaceholder';
import { DeliveryState } from './DeliveryState';

/** A typical row's, in points. */
export const CHIRP_ROW_HEIGHT = 160;

interface ChirpRowProps {
  /** A Chirp's id, also while it is in the outbox, or a repost's. */
  chirpId: string;
  repostedById?: string | null;
  /** Follows a report's place, such as "12 km away". */
  note?: string;
  menuExtras?: readonly SheetAction[];
  /** Its place in a thread. An ancestor is joined to the row below it. */
  inThread?: 'ancestor' | 'reply';
  testID?: string;
}

function VisibleChirp({
  chirp,
  note,
  menuExtras,
  inThread,
}: Pick<ChirpRowProps, 'note' | 'menuExtras' | 'inThread'> & { chirp: Chirp }): ReactElement {
  const author = useUser(chirp.authorId);
  const queued = useAppSelector((state) => selectQueuedChirp(state, chirp.id));
  const profile = author && routes.profile(author.handle);
  return (
    <Box className="pl-[68px] pr-4" touchesPass="self">
      {inThread === 'ancestor' && <Box className="absolute -bottom-2 left-[35px] top-14 w-0.5 rounded-full bg-line" />}
      {/* The name beside it is the same link, so keyboards and screen readers skip this one. */}
      <Tap aria-hidden tabIndex={-1} href={profile} className="absolute left-3.5 top-2.5 rounded-full p-0.5">
        <UserAvatar userId={chirp.authorId} size={40} />
      </Tap>
      <Tap href={profile} className="max-w-[88%] flex-row items-center gap-1 self-start pb-0.5 pt-3">
        <ChirpByline chirp={chirp} />
      </Tap>
      <ChirpBody chirp={chirp} size="row" note={note} onPressText={() => goTo(routes.chirp(chirp.id))} />
      {queued ? (
        <DeliveryState entry={queued} />
      ) : (
        <ChirpActions chirp={chirp} className="-ml-2.5 -mr-3 max-w-[440px]" />
      )}
      {!queued && <ChirpMenuButton chirp={chirp} extras={menuExtras} className="absolute right-1 top-0" />}
    </Box>
  );
}

/** A Chirp in a list. The link to its thread lies behind the row's other controls rather than around them. */
export const ChirpRow = memo(function ChirpRow({
  chirpId,
  repostedById,
  testID = 'chirp',
  ...looks
}: ChirpRowProps): ReactElement | null {
  const chirp = useAppSelector((state) => selectOriginalChirp(state, chirpId));
  const listedAuthorId = useAppSelector((state) => selectChirp(state, chirpId)?.authorId);
  const unblocked = useAppSelector((state) => selectMayShowChirp(state, chirpId, selectBlocksLens(state)));
  if (!chirp) return null;

  const reposterId = chirp.id === chirpId ? repostedById : listedAuthorId;
  const joined = looks.inThread === 'ancestor';
  return (
    <Box
      role="article"
      testID={testID}
      className={classes('web:hover:bg-white/[0.03]', !joined && 'border-b border-line')}
    >
      <Tap
        href={routes.chirp(chirp.id)}
        label="Open thread"
        feel={null}
        className="absolute inset-0 active:bg-white/5"
      />
      {reposterId ? <RepostedBy userId={reposterId} /> : null}
      {chirp.replyToId && !reposterId && !looks.inThread ? <ReplyingTo parentId={chirp.replyToId} /> : null}
      {chirp.status === 'visible' && unblocked ? (
        <MuteGate compact subject={chirpSubject(chirp)} className="mx-4 my-2">
          <VisibleChirp chirp={chirp} {...looks} />
        </MuteGate>
      ) : (
        <Box className={classes('px-4 pt-4', !joined && 'pb-4')} touchesPass="all">
          <ChirpPlaceholder chirp={chirp} />
          {joined && <Box className="-mb-2 ml-[19px] mt-1 h-4 w-0.5 rounded-full bg-line" />}
        </Box>
      )}
    </Box>
  );
});
