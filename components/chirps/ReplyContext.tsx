import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { Txt } from '@/components/ui/Txt';
import { loadChirp } from '@/lib/chirps/loading';
import { selectIsListedChirp, selectShownChirp } from '@/lib/chirps/selectors';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ChirpByline } from './ChirpByline';
import { ChirpPlaceholder } from './ChirpPlaceholder';

/** The Chirp being answered, above the text box in Compose. */
export function ReplyContext({ parentId }: { parentId: string }): ReactElement {
  const { value: exists } = useLoad(useMemo(() => loadChirp(parentId), [parentId]));
  const parent = useAppSelector((state) => selectShownChirp(state, parentId));
  const shown = useAppSelector((state) => selectIsListedChirp(state, parentId));

  if (!parent || !shown) {
    return (
      <View className="mb-3">
        {parent || exists === false ? <ChirpPlaceholder chirp={parent} /> : <Txt color="soft">Replying to a Chirp</Txt>}
      </View>
    );
  }
  return (
    <View testID="reply-context" className="flex-row gap-3">
      <View className="items-center">
        <UserAvatar userId={parent.authorId} size={40} />
        <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />
      </View>
      <View className="flex-1 gap-0.5 pb-5">
        <View className="flex-row items-center gap-1">
          <ChirpByline chirp={parent} />
        </View>
        <Txt color="soft" directionOf={parent.text} numberOfLines={5}>
          {parent.text}
        </Txt>
      </View>
    </View>
  );
}
