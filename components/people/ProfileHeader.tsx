import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkedText } from '@/components/chirps/LinkedText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { BADGE_LABELS, type User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { type Topic, topicLabel } from '@/domain/topics';
import { openDirectChat } from '@/lib/chat/openDirectChat';
import { compactCount } from '@/lib/format/count';
import { selectFollowerCount, selectFollowingIds } from '@/lib/people/follows';
import { useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

import { FollowButton } from './FollowButton';
import { UserAvatar } from './UserAvatar';
import { BADGE_LOOK, UserName } from './UserName';

interface ProfileHeaderProps {
  user: User;
  own: boolean;
}

function Interests({ topics }: { topics: readonly Topic[] }): ReactElement {
  return (
    <View role="list" aria-label="Interests" className="flex-row flex-wrap gap-1.5">
      {topics.map((topic) => (
        <View key={topic} role="listitem" className="flex-row items-center gap-1 rounded-full bg-hover px-2.5 py-1">
          <Icon name={TOPIC_LOOK[topic].icon} color={TOPIC_LOOK[topic].color} size={14} />
          <Txt variant="meta" weight="strong" color="soft">
            {topicLabel(topic)}
          </Txt>
        </View>
      ))}
    </View>
  );
}

function Actions({ user, own }: ProfileHeaderProps): ReactElement {
  const [run, opening] = useAttempt();
  if (own) return <Button small look="quiet" icon="pencil-outline" title="Edit profile" href={routes.editProfile} />;
  return (
    <View className="flex-row gap-2.5">
      <FollowButton userId={user.id} className="flex-1" />
      <Button
        small
        look="quiet"
        icon="chat-outline"
        title="Message"
        className="flex-1"
        busy={opening}
        onPress={() => run(openDirectChat(user.id))}
      />
    </View>
  );
}

function Figure({ value, caption, href }: { value: string; caption: string; href?: string }): ReactElement {
  const frame = 'shrink grow items-center justify-center px-1 py-3';
  const content = (
    <>
      <Txt variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {value}
      </Txt>
      <Txt variant="meta" color="soft" numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {caption}
      </Txt>
    </>
  );
  if (!href)
    return (
      <View accessible className={frame}>
        {content}
      </View>
    );
  return (
    <Tap href={href} label={`${value} ${caption}`} className={`${frame} border-r border-line web:hover:bg-hover`}>
      {content}
    </Tap>
  );
}

function Figures({ user, own }: ProfileHeaderProps): ReactElement {
  const followers = useAppSelector((state) => selectFollowerCount(state, user.id));
  const following = useAppSelector((state) => (own ? selectFollowingIds(state).length : user.followingCount));
  return (
    <Card className="flex-row">
      <Figure
        value={compactCount(followers)}
        caption={followers === 1 ? 'Follower' : 'Followers'}
        href={routes.followers(user.handle)}
      />
      <Figure value={compactCount(following)} caption="Following" href={routes.following(user.handle)} />
      <Figure value={format(user.createdAt, 'MMM yyyy')} caption="Joined" />
    </Card>
  );
}

export function ProfileHeader({ user, own }: ProfileHeaderProps): ReactElement {
  return (
    <>
      <Card className="gap-3 px-4 pb-3 pt-4">
        <View className="flex-row items-center gap-4">
          <UserAvatar userId={user.id} size={72} />
          <View className="flex-1 gap-0.5">
            <UserName userId={user.id} variant="name" numberOfLines={3} />
            <Txt variant="row" color="soft" numberOfLines={1}>
              @{user.handle}
            </Txt>
            {user.badge && (
              <Txt variant="meta" weight="strong" color={BADGE_LOOK[user.badge].color}>
                {BADGE_LABELS[user.badge]}
              </Txt>
            )}
          </View>
        </View>
        {user.bio ? <LinkedText text={user.bio} /> : null}
        <Interests topics={user.interests} />
        <Actions user={user} own={own} />
      </Card>
      <Figures user={user} own={own} />
    </>
  );
}
