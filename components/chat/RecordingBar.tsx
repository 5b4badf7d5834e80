import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { MAX_VOICE_SEC } from '@/domain/chat/message';
import { WAVEFORM_BARS, waveformOf } from '@/domain/chat/waveform';
import { SECOND_MS } from '@/domain/time';
import type { VoiceState, VoiceTake } from '@/lib/chat/voiceTake';
import { playingTime } from '@/lib/chat/wording';

import { Waveform } from './Waveform';

function Elapsed({ voice: { phase, durationMs } }: { voice: VoiceState }): ReactElement {
  return (
    <View role="timer" className="flex-row items-center gap-2">
      <View className={classes('h-2.5 w-2.5', phase === 'recording' ? 'rounded-full bg-bad' : 'bg-faint')} />
      <Txt weight="strong" className="tabular-nums" maxFontSizeMultiplier={1.3}>
        {playingTime(durationMs / SECOND_MS)}
        <Txt color="faint"> / {playingTime(MAX_VOICE_SEC)}</Txt>
      </Txt>
    </View>
  );
}

/** Beside the microphone, while it is held. */
export function HoldingBar({ voice }: { voice: VoiceState }): ReactElement {
  return (
    <View className="absolute bottom-0 left-0 right-[60px] top-px flex-row items-center justify-between bg-page pl-5 pr-3">
      <Elapsed voice={voice} />
      <View className="shrink flex-row items-center">
        <Icon name="chevron-left" color="soft" size={20} />
        <Txt variant="row" color="soft" numberOfLines={1} className="shrink">
          Slide to cancel
        </Txt>
      </View>
    </View>
  );
}

/** For a recording that no finger is holding: one begun with a tap, interrupted, or at its limit. */
export function HandsFreeBar({ voice, take }: { voice: VoiceState; take: VoiceTake }): ReactElement {
  const levels = voice.phase === 'kept' ? voice.levels : voice.levels.slice(-WAVEFORM_BARS);
  return (
    <View className="flex-row items-center gap-3 border-t border-line px-3 py-[9px]">
      <IconButton
        icon="trash-can-outline"
        label="Discard recording"
        color="bad"
        onPress={() => void take.end('discard')}
      />
      <Elapsed voice={voice} />
      <View className="flex-1 items-end overflow-hidden">
        <View className="w-full max-w-48">
          <Waveform waveform={waveformOf(levels)} color="link" />
        </View>
      </View>
      <IconButton icon="arrow-up" look="accent" label="Send recording" onPress={() => void take.end('send')} />
    </View>
  );
}
