import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LinkedText } from '@/components/chirps/LinkedText';
import { FollowButton } from '@/components/people/FollowButton';
import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Age } from '@/components/shell/Age';
import { passThrough } from '@/components/ui/passThrough';
import { Pill } from '@/components/ui/Pill';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { type Reel, reelTopics } from '@/domain/reels/reel';
import { routes } from '@/domain/routes';
import { topicLabel } from '@/domain/topics';
import { useUser } from '@/lib/people/useUser';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

/** A caption longer than this, or of several lines, starts folded so that it doesn't cover the video. */
const FOLD_FROM = 110;
const MOST_TOPICS_SHOWN = 3;

export function ReelCaption({ reel }: { reel: Reel }): ReactElement {
  const { authorId, caption, createdAt } = reel;
  const author = useUser(authorId);
  const foldable = caption.length > FOLD_FROM || caption.includes('\n');
  const [folded, setFolded] = useState(foldable);
  return (
    <View className="flex-1 items-start gap-2" style={passThrough.self}>
      <View className="max-w-full flex-row items-center gap-3">
        <Tap href={author && routes.profile(author.handle)} className="min-h-11 shrink flex-row items-center gap-2.5">
          <UserAvatar userId={authorId} size={40} />
          <View className="shrink">
            <UserName userId={authorId} />
            <Age time={createdAt} variant="meta" color="ink" />
          </View>
        </Tap>
        <FollowButton offerOnly userId={authorId} />
      </View>
      {caption ? (
        <LinkedText
          text={caption}
          variant="row"
          color="white"
          numberOfLines={folded ? 2 : 16}
          className="self-stretch"
        />
      ) : null}
      {foldable && (
        <Tap
          aria-expanded={!folded}
          onPress={() => setFolded(!folded)}
          className="-my-3 min-h-11 min-w-11 justify-center"
        >
          <Txt variant="row" weight="strong">
            {folded ? 'More' : 'Less'}
          </Txt>
        </Tap>
      )}
      <View className="flex-row flex-wrap gap-1.5" style={passThrough.all}>
        {reelTopics(reel)
          .slice(0, MOST_TOPICS_SHOWN)
          .map((topic) => (
            <Pill key={topic} title={topicLabel(topic)} {...TOPIC_LOOK[topic]} />
          ))}
      </View>
    </View>
  );
}
