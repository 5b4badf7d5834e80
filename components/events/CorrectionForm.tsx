import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpTextProblem } from '@/domain/chirps/text';
import { MAX_CHARS } from '@/domain/limits';
import { countGraphemes, fitsLimit } from '@/domain/text/graphemes';
import { correctChirp, correctionDraftKey } from '@/lib/events/amendments';
import { quoted } from '@/lib/format/quoted';
import { useAppDispatch } from '@/lib/store/hooks';
import { useSavedValue } from '@/lib/store/useSavedValue';

export function CorrectionForm({ chirp, onDone }: { chirp: Chirp; onDone(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, saveDraft] = useSavedValue<string>(correctionDraftKey(chirp.id));
  const text = draft ?? '';

  function add(): void {
    dispatch(correctChirp(chirp.id, text));
    onDone();
  }

  return (
    <View className="gap-3 px-5 pb-2">
      <View className="border-l-2 border-line pl-3">
        <Txt variant="row" color="soft" numberOfLines={4} directionOf={chirp.text}>
          {quoted(chirp.text)}
        </Txt>
      </View>
      <TextField
        multiline
        autoFocus
        label="Correction"
        placeholder="What was wrong, and what is right?"
        value={text}
        onChangeText={(typed) => saveDraft(typed || null)}
        aside={<CharacterCounter count={countGraphemes(text)} max={MAX_CHARS.chirp} />}
        error={fitsLimit(text, MAX_CHARS.chirp) ? undefined : `Use at most ${MAX_CHARS.chirp} characters.`}
      />
      <Txt variant="meta" color="soft">
        It will show under your Chirp everywhere, and those who liked, replied or reposted will be told. A Chirp takes
        one correction, which can’t be changed.
      </Txt>
      <Button title="Add correction" disabled={chirpTextProblem(text) !== null} onPress={add} />
    </View>
  );
}
