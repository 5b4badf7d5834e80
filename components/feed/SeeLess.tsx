import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { muteAction } from '@/components/mutes/muteAction';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { SheetAction } from '@/components/ui/sheets';
import { Txt } from '@/components/ui/Txt';
import { chirpSubject } from '@/domain/chirps/subject';
import { distinct } from '@/domain/collections';
import type { FeedRow } from '@/domain/feed/row';
import { routes } from '@/domain/routes';
import { MIN_INTERESTS, type Topic, topicLabel } from '@/domain/topics';
import { selectViewer } from '@/lib/account/sessionSlice';
import { dropInterest } from '@/lib/feed/dropInterest';
import { selectIsFollowing, setFollowing } from '@/lib/people/follows';
import { selectLens } from '@/lib/people/lens';
import { selectChirp, selectCluster, selectUser } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';
import { attempt } from '@/lib/store/useAttempt';
import { tellerOf } from '@/domain/feed/subject';

const UNTIL_REFRESH = 'Refresh to see the difference.';

/** What can be done about whoever a row came from. */
const senderActions =
  ({ kind, id }: FeedRow): AppThunk<(SheetAction | null)[]> =>
  (dispatch, getState) => {
    const story = kind === 'news' ? selectCluster(getState(), id) : undefined;
    if (story) return [dispatch(muteAction({ publishers: [tellerOf(story, selectLens(getState()))] }))];

    const chirp = selectChirp(getState(), id);
    const author = chirp && selectUser(getState(), chirp.authorId);
    if (!author) return [];
    const unfollow: SheetAction = {
      icon: 'account-minus-outline',
      title: `Unfollow @${author.handle}`,
      onPress() {
        dispatch(setFollowing(author.id, false));
        dispatch(toast(`Unfollowed @${author.handle}. ${UNTIL_REFRESH}`));
      },
    };
    return [selectIsFollowing(getState(), author.id) ? unfollow : null, dispatch(muteAction(chirpSubject(chirp)))];
  };

interface SeeLessProps {
  row: FeedRow;
  /** Those that raised the row's score. */
  interests: readonly Topic[];
  onDone(): void;
}

export function SeeLess({ row, interests, onDone }: SeeLessProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const held = useAppSelector(selectViewer)?.interests ?? [];
  const [aboutSender] = useState(() => distinct(dispatch(senderActions(row))));
  const topics = interests.filter((topic) => held.includes(topic));
  const mustSwap = topics.length > 0 && held.length <= MIN_INTERESTS;

  function interestAction(topic: Topic): SheetAction {
    const label = topicLabel(topic);
    if (mustSwap) return { icon: 'swap-horizontal', title: `Swap ${label}`, href: routes.editProfile };
    const drop = attempt(dropInterest(topic), `Dropped ${label}. ${UNTIL_REFRESH}`);
    return { icon: 'star-off-outline', title: `Drop ${label}`, onPress: () => void dispatch(drop) };
  }

  const actions = [...topics.map(interestAction), ...aboutSender];
  if (actions.length === 0) return null;
  return (
    <View className="gap-1 pt-2">
      <SectionHeading title="See less like this" />
      <View className="flex-row flex-wrap gap-x-2">
        {actions.map(({ icon, title, href, onPress }) => (
          <Chip
            key={title}
            icon={icon}
            title={title}
            href={href}
            onPress={() => {
              onDone();
              onPress?.();
            }}
          />
        ))}
      </View>
      {mustSwap && (
        <Txt variant="meta" color="faint">
          You need at least {MIN_INTERESTS} interests, so to drop one, choose another in its place.
        </Txt>
      )}
    </View>
  );
}
