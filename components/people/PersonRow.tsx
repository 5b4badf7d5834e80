import { selectLens } from '@/lib/people/lens';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { counted } from '@/lib/format/count';
import { selectFollowerCount } from '@/lib/people/follows';
import { quoted } from '@/lib/format/quoted';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';

import { FollowButton } from './FollowButton';
import { UserAvatar } from './UserAvatar';
import { UserName } from './UserName';

interface PersonRowProps extends Pick<TapProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  userId: string;
  /** Takes the place of Follow, and of the bio and follower count that help to decide on it. */
  end?: ReactNode;
}

/** A person in a list. It opens their profile, unless it is given `onPress`. */
export const PersonRow = memo(function PersonRow({ userId, end, ...tap }: PersonRowProps): ReactElement {
  const user = useUser(userId);
  const followers = useAppSelector((state) => selectFollowerCount(state, userId));
  const bioPasses = useAppSelector((state) => selectLens(state)({ authorId: userId, text: user?.bio }));
  const present = user?.deleted ? undefined : user;
  const offersFollow = end === undefined && !tap.onPress;
  return (
    <View testID="person-row" className="flex-row items-center gap-3 pr-4 web:hover:bg-white/[0.03]">
      <Tap
        href={present && !tap.onPress ? routes.profile(present.handle) : undefined}
        disabled={!present && !tap.onPress}
        className="flex-1 flex-row gap-3 py-3 pl-4"
        {...tap}
      >
        <UserAvatar userId={userId} size={44} />
        <View className="flex-1 justify-center">
          <UserName userId={userId} />
          {present && (
            <Txt variant="small" color="soft" numberOfLines={1}>
              @{present.handle}
              {offersFollow && ` · ${counted(followers, 'follower')}`}
            </Txt>
          )}
          {offersFollow && bioPasses && present?.bio ? (
            <Txt variant="small" numberOfLines={2} directionOf={present.bio} className="mt-1">
              {quoted(present.bio)}
            </Txt>
          ) : null}
        </View>
      </Tap>
      {offersFollow ? <FollowButton userId={userId} /> : end}
    </View>
  );
});
