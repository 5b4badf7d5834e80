import { chirpSubject } from '@/domain/chirps/subject';
import { selectBlocksLens } from '@/lib/people/lens';
import { MuteGate } from '@/components/mutes/MuteGate';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { Card, CARD_FRAME } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { loadChirp } from '@/lib/chirps/loading';
import { selectMayShowChirp, selectOriginalChirp } from '@/lib/chirps/selectors';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ChirpBody } from './ChirpBody';
import { ChirpByline } from './ChirpByline';
import { ChirpPlaceholder } from './ChirpPlaceholder';

/** A compact card that opens a Chirp. It shows what the store holds, and asks whether that still stands. */
export const ChirpPreview = memo(function ChirpPreview({ chirpId }: { chirpId: string }): ReactElement {
  const { value: exists, error, retry } = useLoad(useMemo(() => loadChirp(chirpId), [chirpId]));
  const chirp = useAppSelector((state) => selectOriginalChirp(state, chirpId));
  const unblocked = useAppSelector((state) => selectMayShowChirp(state, chirpId, selectBlocksLens(state)));

  if (chirp?.status === 'visible' && unblocked) {
    return (
      <MuteGate compact subject={chirpSubject(chirp)}>
        <Tap href={routes.chirp(chirp.id)} testID="chirp-preview" className={classes(CARD_FRAME, 'p-3')}>
          <View className="mb-1.5 flex-row items-center gap-1.5">
            <UserAvatar userId={chirp.authorId} size={22} />
            <ChirpByline chirp={chirp} />
          </View>
          <ChirpBody chirp={chirp} size="preview" />
        </Tap>
      </MuteGate>
    );
  }
  if (chirp || exists === false) return <ChirpPlaceholder chirp={chirp} />;
  if (error) {
    return (
      <Tap className={classes(CARD_FRAME, 'min-h-12 justify-center p-3')} onPress={retry}>
        <Txt variant="row" color="soft">
          This Chirp didn’t load. Tap to try again.
        </Txt>
      </Tap>
    );
  }
  return (
    <Card className="min-w-56">
      <RowsSkeleton rows={1} />
    </Card>
  );
});
