import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { isUnfinished, type ReelStatus } from '@/domain/reels/reel';
import { routes } from '@/domain/routes';
import { useLike } from '@/lib/chirps/likes';
import { compactCount, counted } from '@/lib/format/count';
import { useMediaUrl } from '@/lib/media/useMediaUrl';
import { selectReel } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { ColorName } from '@/lib/theme/tokens';

const STATES: Partial<Record<ReelStatus, { icon: IconName; color: ColorName; note: string }>> = {
  processing: { icon: 'progress-upload', color: 'soft', note: 'Processing' },
  failed: { icon: 'alert-circle-outline', color: 'bad', note: 'Upload failed. Retry' },
  hidden: { icon: 'eye-off-outline', color: 'soft', note: 'Hidden by moderators' },
};

/** A Reel's thumbnail, as wide as its parent. Its author also sees one that is not ready, and why. */
export const ReelTile = memo(function ReelTile({ reelId }: { reelId: string }): ReactElement | null {
  const reel = useAppSelector((state) => selectReel(state, reelId));
  const thumbUrl = useMediaUrl(reel?.thumbKey);
  const { count } = useLike('reel', reelId, reel?.likeCount ?? 0);
  if (!reel) return null;

  const state = STATES[reel.status];
  return (
    <Tap
      href={isUnfinished(reel) ? routes.newReel(reelId) : routes.reel(reelId)}
      label={[state?.note ?? `Reel, ${reel.durationSec}s, ${counted(count, 'like')}`, reel.caption]
        .filter(Boolean)
        .join(': ')}
      className="aspect-[9/14] items-center justify-center gap-1.5 overflow-hidden rounded-xl border border-line bg-card p-2"
    >
      {state ? (
        <>
          <Icon name={state.icon} color={state.color} size={28} />
          <Txt variant="meta" weight="strong" color={state.color} className="text-center">
            {state.note}
          </Txt>
        </>
      ) : (
        <>
          <Image
            alt=""
            accessibilityLabel=""
            source={thumbUrl}
            recyclingKey={reelId}
            transition={200}
            style={StyleSheet.absoluteFill}
          />
          <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5">
            <Icon name="play" color="white" size={14} />
            <Txt variant="meta" weight="strong" color="white" className="mr-1">
              {reel.durationSec}s
            </Txt>
            <Icon name="heart" color="white" size={12} />
            <Txt variant="meta" weight="strong" color="white">
              {compactCount(count)}
            </Txt>
          </View>
        </>
      )}
    </Tap>
  );
});
