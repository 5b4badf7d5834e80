import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { routes } from '@/domain/routes';
import { selectQueuedChirp } from '@/lib/chirps/selectors';
import { fullTime } from '@/lib/format/time';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';

import { ChirpActions } from './ChirpActions';
import { ChirpBody } from './ChirpBody';
import { ChirpMenuButton } from './ChirpMenuButton';
import { DeliveryState } from './DeliveryState';
import { TopicLink } from './TopicLink';

/** The Chirp that a thread was opened for. */
export function FocusedChirp({ chirp }: { chirp: Chirp }): ReactElement {
  const author = useUser(chirp.authorId);
  const queued = useAppSelector((state) => selectQueuedChirp(state, chirp.id));
  return (
    <View role="article" testID="focused-chirp" className="border-b border-line px-4 pt-2.5">
      <View className="mb-3 flex-row items-center justify-between">
        <Tap href={author && routes.profile(author.handle)} className="min-h-11 shrink flex-row items-center gap-3">
          <UserAvatar userId={chirp.authorId} size={40} />
          <View className="shrink">
            <UserName userId={chirp.authorId} variant="control" />
            <Txt variant="small" color="faint" numberOfLines={1}>
              {author && `@${author.handle}`}
            </Txt>
          </View>
        </Tap>
        {!queued && <ChirpMenuButton chirp={chirp} className="-mr-3" />}
      </View>
      <ChirpBody chirp={chirp} size="focus" />
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Txt variant="small" color="faint" className="py-[13px]">
          {fullTime(chirp.createdAt)}
        </Txt>
        {chirp.topics.map((topic) => (
          <TopicLink key={topic} topic={topic} />
        ))}
      </View>
      {queued ? (
        <DeliveryState entry={queued} />
      ) : (
        <ChirpActions chirp={chirp} className="-mx-4 border-t border-line py-0.5 pl-2 pr-1" />
      )}
    </View>
  );
}
