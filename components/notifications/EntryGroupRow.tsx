import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { UserAvatar } from '@/components/people/UserAvatar';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tap } from '@/components/ui/Tap';
import { distinct } from '@/domain/collections';
import type { Notification } from '@/domain/notifications/notification';
import { routes } from '@/domain/routes';
import type { EntryGroup } from '@/lib/notifications/rows';
import { useUser } from '@/lib/people/useUser';
import { colors } from '@/lib/theme/tokens';

import { EntryDetail, EntrySentence } from './EntryWords';
import { NOTIFICATION_LOOKS } from './looks';

const PICTURE_SIZE = 44;
const MOST_FACES = 6;

function EntryPicture({ entry: { type, actorId } }: { entry: Notification }): ReactElement {
  const { icon, color } = NOTIFICATION_LOOKS[type];
  if (!actorId) return <IconTile icon={icon} color={color} size={PICTURE_SIZE} />;
  return (
    <View>
      <UserAvatar userId={actorId} size={PICTURE_SIZE} />
      <View
        className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-page"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name={icon} color="page" size={12} />
      </View>
    </View>
  );
}

interface EntryGroupRowProps {
  group: EntryGroup;
  isNew: boolean;
  onOpen(group: EntryGroup): void;
}

export function EntryGroupRow({ group, isNew, onOpen }: EntryGroupRowProps): ReactElement {
  const { heading, newest, entries } = group;
  const actorIds = distinct(entries.map(({ actorId }) => actorId));
  const actor = useUser(newest.actorId ?? '');
  return (
    <View className="px-2 pb-1">
      {heading !== null && <SectionHeading title={heading} className="px-2 pb-2 pt-4" />}
      <View
        testID="notification"
        className={classes('flex-row items-center rounded-2xl', isNew ? 'bg-accent/10' : 'web:hover:bg-card')}
      >
        <Tap
          href={newest.path ?? routes.profile(actor?.handle ?? '')}
          className="flex-1 flex-row items-start gap-3 rounded-2xl px-2 py-3"
          onPress={() => onOpen(group)}
        >
          <EntryPicture entry={newest} />
          <View className="min-h-11 flex-1 justify-center gap-1">
            <EntrySentence entry={newest} actorIds={actorIds} />
            <EntryDetail entry={newest} />
            {actorIds.length > 2 && (
              <View className="flex-row gap-1 pt-1">
                {actorIds.slice(1, 1 + MOST_FACES).map((id) => (
                  <UserAvatar key={id} userId={id} size={26} />
                ))}
              </View>
            )}
          </View>
          {isNew && <View role="img" aria-label="Unread" className="mr-1 h-2 w-2 self-center rounded-full bg-link" />}
        </Tap>
        {newest.type === 'follow' && actor && <FollowButton offerOnly userId={actor.id} className="mr-2" />}
      </View>
    </View>
  );
}
