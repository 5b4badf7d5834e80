import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { Animated } from 'react-native';

import { classes } from '@/components/ui/classes';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { routes } from '@/domain/routes';
import { useLike, useRepost } from '@/lib/chirps/likes';
import { glide } from '@/lib/device/motion';
import { goTo } from '@/lib/device/navigation';
import { compactCount, counted } from '@/lib/format/count';
import { useAppDispatch } from '@/lib/store/hooks';
import type { ColorName } from '@/lib/theme/tokens';

import { openShareMenu } from './chirpMenus';

const ICON_SIZE = 19;

interface CountedActionProps extends TapProps {
  count: number;
  color?: ColorName;
  children: ReactNode;
}

/** Its width doesn't follow its count, so the icons line up from row to row and stay put at a tap. */
function CountedAction({ count, color = 'faint', children, ...props }: CountedActionProps): ReactElement {
  return (
    <Tap className="h-11 min-w-[68px] flex-row items-center gap-1.5 rounded-full px-2.5" {...props}>
      {children}
      {count > 0 && (
        <Txt variant="small" color={color} maxFontSizeMultiplier={1.3} className="tabular-nums">
          {compactCount(count)}
        </Txt>
      )}
    </Tap>
  );
}

function RepostAction({ chirp }: { chirp: Chirp }): ReactElement {
  const { reposted, count, toggle } = useRepost(chirp.id, chirp.repostCount);
  const color = reposted ? 'good' : 'faint';
  const label = `${reposted ? 'Undo repost' : 'Repost'}, ${counted(count, 'repost')}`;
  return (
    <CountedAction label={label} count={count} color={color} onPress={toggle}>
      <Icon name="repeat-variant" size={ICON_SIZE + 2} color={color} />
    </CountedAction>
  );
}

function LikeAction({ chirp }: { chirp: Chirp }): ReactElement {
  const { liked, count, toggle } = useLike('chirp', chirp.id, chirp.likeCount);
  // Made at the first like, so that the many rows that are only scrolled past pay nothing for the animation.
  const [scale, setScale] = useState<Animated.Value>();
  const color = liked ? 'heart' : 'faint';

  function press(): void {
    toggle();
    if (liked) return;
    const beat = new Animated.Value(0.7);
    setScale(beat);
    Animated.sequence([glide(beat, 1.25, 150), glide(beat, 1, 120)]).start();
  }

  const heart = <Icon name={liked ? 'heart' : 'heart-outline'} size={ICON_SIZE} color={color} />;
  const label = `${liked ? 'Unlike' : 'Like'}, ${counted(count, 'like')}`;
  return (
    <CountedAction label={label} count={count} color={color} feel="medium" onPress={press}>
      {scale ? <Animated.View style={{ transform: [{ scale }] }}>{heart}</Animated.View> : heart}
    </CountedAction>
  );
}

export const ChirpActions = memo(function ChirpActions({
  chirp,
  className,
}: {
  chirp: Chirp;
  className?: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { id, replyCount } = chirp;
  return (
    <Box className={classes('flex-row justify-between', className)} touchesPass="self">
      <CountedAction
        label={`Reply, ${counted(replyCount, 'reply', 'replies')}`}
        count={replyCount}
        onPress={() => goTo(routes.compose({ replyTo: id }))}
      >
        <Icon name="chat-outline" size={ICON_SIZE} color="faint" />
      </CountedAction>
      <RepostAction chirp={chirp} />
      <LikeAction chirp={chirp} />
      <Tap
        label="Share"
        className="h-11 w-11 items-center justify-center rounded-full"
        onPress={() => openShareMenu(dispatch, id)}
      >
        <Icon name="export-variant" size={ICON_SIZE - 1} color="faint" />
      </Tap>
    </Box>
  );
});
