import { muteAction } from '@/components/mutes/muteAction';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { reportAction } from '@/components/moderation/reportAction';
import { blockAction } from '@/components/people/personActions';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { askToConfirm, openMenu, openSheet } from '@/components/ui/sheets';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import type { ServedStory } from '@/domain/stories/story';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { counted } from '@/lib/format/count';
import { useUser } from '@/lib/people/useUser';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';
import { useNow } from '@/lib/store/useNow';
import { deleteStory } from '@/lib/stories/stories';

import { StoryViewers } from './StoryViewers';

function OwnFooter({ story: { id, viewCount } }: { story: ServedStory }): ReactElement {
  const [attempt, deleting] = useAttempt();

  async function confirmDelete(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete this Story?',
      message: 'It disappears for everyone now, with its list of viewers.',
      confirm: 'Delete',
      destructive: true,
    });
    if (confirmed) await attempt(deleteStory(id), 'Story deleted');
  }

  return (
    <>
      <Button
        small
        look="quiet"
        icon="eye-outline"
        title={viewCount ? counted(viewCount, 'viewer') : 'Viewers'}
        onPress={() => openSheet({ title: 'Viewers', tall: true, render: () => <StoryViewers storyId={id} /> })}
      />
      <View className="flex-1" />
      <IconButton
        icon="trash-can-outline"
        label="Delete Story"
        look="framed"
        disabled={deleting}
        onPress={confirmDelete}
      />
    </>
  );
}

function FollowerFooter({ story: { id, authorId, expiresAt } }: { story: ServedStory }): ReactElement {
  const dispatch = useAppDispatch();
  const author = useUser(authorId);
  const timeLeft = useNow((now) => formatDistanceStrict(expiresAt, now));

  function openOptions(): void {
    openMenu('Story', [
      author && { icon: 'account-outline', title: 'View profile', href: routes.profile(author.handle) },
      author && dispatch(muteAction({ authorId: author.id })),
      reportAction({ targetType: 'story', targetId: id }),
      author && blockAction(dispatch, author),
    ]);
  }

  return (
    <>
      <Icon name="timer-sand" size={16} color="soft" />
      <Txt variant="small" color="soft" numberOfLines={1} className="flex-1">
        {timeLeft} left
      </Txt>
      <IconButton icon="dots-horizontal" label="Story options" look="framed" onPress={openOptions} />
    </>
  );
}

export function StoryFooter({ story }: { story: ServedStory }): ReactElement {
  const own = useAppSelector(selectViewerId) === story.authorId;
  return own ? <OwnFooter story={story} /> : <FollowerFooter story={story} />;
}
