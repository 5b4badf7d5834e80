import { reelSubject } from '@/domain/reels/reel';
import { MuteGate } from '@/components/mutes/MuteGate';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { UserName } from '@/components/people/UserName';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { routes } from '@/domain/routes';
import { loadReel, selectIsWatchable } from '@/lib/reels/reels';
import { selectReel } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ReelTile } from './ReelTile';

/** A Reel that was shared to a chat. It is looked up each time, so one that has been deleted or hidden shows nothing of itself. */
export function ReelPreview({ reelId }: { reelId: string }): ReactElement {
  const { value, error } = useLoad(useMemo(() => loadReel(reelId), [reelId]));
  const reel = useAppSelector((state) => (selectIsWatchable(state, reelId) ? selectReel(state, reelId) : undefined));
  if (reel) {
    return (
      <MuteGate compact subject={reelSubject(reel)}>
        <View className="w-40 gap-1.5">
          <ReelTile reelId={reelId} />
          <UserName userId={reel.authorId} variant="small" />
        </View>
      </MuteGate>
    );
  }
  if (value !== undefined)
    return <Notice icon="movie-off-outline" message="This Reel isn’t available." className="w-56" />;
  if (error !== null) return <Button look="quiet" icon="play" title="Watch the Reel" href={routes.reel(reelId)} />;
  return (
    <Skeleton>
      <Bone className="mb-6 aspect-[9/14] w-40 rounded-xl" />
    </Skeleton>
  );
}
