import { selectLens } from '@/lib/people/lens';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { selectViewer } from '@/lib/account/sessionSlice';
import { loadSuggestions } from '@/lib/people/lists';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { FollowButton } from './FollowButton';
import { UserAvatar } from './UserAvatar';
import { UserName } from './UserName';

function Suggestion({ userId }: { userId: string }): ReactElement | null {
  const user = useUser(userId);
  const viewer = useAppSelector(selectViewer);
  if (!user) return null;
  const shared = user.interests.find((topic) => viewer?.interests.includes(topic));
  return (
    <Card testID="suggested-person" className="w-40">
      <Tap href={routes.profile(user.handle)} className="items-center px-2 pb-1 pt-4">
        <UserAvatar userId={userId} size={56} />
        <View className="mt-2 max-w-full flex-row">
          <UserName userId={userId} variant="row" />
        </View>
        <Txt variant="meta" color="soft" numberOfLines={1} className="mt-0.5">
          {shared ? `Also into ${shared}` : `@${user.handle}`}
        </Txt>
      </Tap>
      <FollowButton userId={userId} className="mx-3 mb-2" />
    </Card>
  );
}

/** A rail of accounts that share the viewer's interests. It is an extra, so it leaves no trace when there are none. */
export function SuggestedPeople(): ReactElement | null {
  const { value, error } = useLoad(loadSuggestions);
  const lens = useAppSelector(selectLens);
  const ids = value?.filter((authorId) => lens({ authorId })) ?? [];
  if (ids.length === 0 && (value || error)) return null;
  return (
    <View className="gap-3 py-3">
      <SectionHeading title="Suggested accounts" className="px-4" />
      {value ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 px-4 pb-1">
          {ids.map((id) => (
            <Suggestion key={id} userId={id} />
          ))}
        </ScrollView>
      ) : (
        <Skeleton>
          <View className="flex-row gap-2.5 overflow-hidden px-4 pb-1">
            {[0, 1, 2, 3].map((card) => (
              <Bone key={card} className="h-[175px] w-40 rounded-2xl" />
            ))}
          </View>
        </Skeleton>
      )}
    </View>
  );
}
