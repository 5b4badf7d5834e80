import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon, type IconName } from '@/components/ui/Icon';
import { openSheet } from '@/components/ui/sheets';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Reel } from '@/domain/reels/reel';
import { useLike } from '@/lib/chirps/likes';
import { compactCount, counted } from '@/lib/format/count';
import { selectIsSaved, setSaved } from '@/lib/reels/reels';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { ColorName } from '@/lib/theme/tokens';

import { CommentSheet } from './CommentSheet';
import { openReelMenu, openReelShareMenu } from './reelMenus';

function Action({
  icon,
  color = 'white',
  count,
  ...props
}: TapProps & { icon: IconName; color?: ColorName; count?: number }): ReactElement {
  return (
    <Tap className="min-w-14 items-center gap-0.5 rounded-xl" {...props}>
      <Glass className="h-11 w-11 items-center justify-center rounded-full">
        <Icon name={icon} color={color} size={24} />
      </Glass>
      {count !== undefined && (
        <Txt
          variant="meta"
          weight="strong"
          color="white"
          maxFontSizeMultiplier={1.3}
          className="overflow-hidden rounded-lg bg-black/55 px-1.5"
        >
          {compactCount(count)}
        </Txt>
      )}
    </Tap>
  );
}

export function ReelActions({
  reel,
  paused,
  onTogglePause,
}: {
  reel: Reel;
  paused: boolean;
  onTogglePause(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { liked, count, toggle } = useLike('reel', reel.id, reel.likeCount);
  const saved = useAppSelector((state) => selectIsSaved(state, reel.id));
  // A screen reader's user cannot tap the video itself.
  const pause = { icon: paused ? 'play' : 'pause', title: paused ? 'Play' : 'Pause', onPress: onTogglePause } as const;
  return (
    <View className="gap-2.5">
      <Action
        icon={liked ? 'heart' : 'heart-outline'}
        color={liked ? 'heart' : 'white'}
        label={`${liked ? 'Unlike' : 'Like'}, ${counted(count, 'like')}`}
        count={count}
        feel="medium"
        onPress={toggle}
      />
      <Action
        icon="comment-outline"
        label={`Comments, ${compactCount(reel.commentCount)}`}
        count={reel.commentCount}
        onPress={() =>
          openSheet({
            title: 'Comments',
            tall: true,
            render: (close) => <CommentSheet reel={reel} onReelGone={close} />,
          })
        }
      />
      <Action
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        color={saved ? 'alert' : 'white'}
        label={saved ? 'Remove from Saved' : 'Save'}
        onPress={() => dispatch(setSaved(reel.id, !saved))}
      />
      <Action icon="share-outline" label="Share" onPress={() => dispatch(openReelShareMenu(reel))} />
      <Action icon="dots-horizontal" label="More about this Reel" onPress={() => dispatch(openReelMenu(reel, pause))} />
    </View>
  );
}
