import { quoted } from '@/lib/format/quoted';
import { selectBlocksLens } from '@/lib/people/lens';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { loadChirp } from '@/lib/chirps/loading';
import { selectIsListedChirp, selectShownChirp } from '@/lib/chirps/selectors';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ChirpByline } from './ChirpByline';
import { ChirpPlaceholder } from './ChirpPlaceholder';

/** The Chirp being answered, above the text box in Compose. If it is gone, the reply can be posted on its own. */
export function ReplyContext({ parentId, onDetach }: { parentId: string; onDetach(): void }): ReactElement {
  const { value: exists } = useLoad(useMemo(() => loadChirp(parentId), [parentId]));
  const parent = useAppSelector((state) => selectShownChirp(state, parentId));
  const shown = useAppSelector((state) => selectIsListedChirp(state, parentId, selectBlocksLens(state)));

  if (!parent && exists === undefined) {
    return (
      <Txt color="soft" className="mb-3">
        Replying to a Chirp
      </Txt>
    );
  }
  if (!parent || !shown) {
    return (
      <View className="mb-2">
        <ChirpPlaceholder chirp={parent} />
        <Button small look="text" title="Make this a new Chirp instead" className="self-end" onPress={onDetach} />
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
          {quoted(parent.text)}
        </Txt>
      </View>
    </View>
  );
}
