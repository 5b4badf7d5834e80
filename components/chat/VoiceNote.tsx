import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import type { Message } from '@/domain/chat/message';
import { fetchUrls } from '@/lib/chat/attachments';
import { playingTime } from '@/lib/chat/wording';
import { pauseOrResumeVoice, playVoice, useVoicePlayback } from '@/lib/device/voicePlayer';
import type { AppThunk } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';
import { useAttempt } from '@/lib/store/useAttempt';

import { type BubbleProps, MessageStamp } from './MessageStamp';
import { Waveform } from './Waveform';

const play =
  (message: Message): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { url } = await dispatch(fetchUrls(message));
    await playVoice(message.id, url, () => dispatch(toastError('That voice message couldn’t be played.')));
  };

export function VoiceNote(props: BubbleProps): ReactElement {
  const { message, own, onMenu } = props;
  const { durationSec = 1, waveform = '' } = message;
  const playback = useVoicePlayback(message.id);
  const [run, loading] = useAttempt();
  const played = Math.min(1, (playback?.positionSec ?? 0) / durationSec);
  const [ink, quietInk] = own ? (['page', 'page'] as const) : (['link', 'faint'] as const);
  return (
    <View className="w-60 max-w-full flex-row items-center gap-1.5 py-2 pl-1.5 pr-3">
      <IconButton
        icon={playback?.playing ? 'pause-circle' : 'play-circle'}
        label={playback?.playing ? 'Pause voice message' : 'Play voice message'}
        color={ink}
        size={40}
        disabled={loading}
        onPress={() => (playback ? pauseOrResumeVoice() : void run(play(message)))}
        onLongPress={onMenu}
      />
      <View className="flex-1 gap-1">
        <View role="progressbar" aria-label="Played" aria-valuenow={Math.round(played * 100)}>
          <Waveform waveform={waveform} color={ink} lit={playback ? Math.ceil(played * waveform.length) : undefined} />
        </View>
        <View className="flex-row flex-wrap items-center">
          <Txt variant="meta" color={quietInk} className="tabular-nums">
            {playingTime(playback?.positionSec ?? durationSec)}
          </Txt>
          <MessageStamp {...props} color={quietInk} />
        </View>
      </View>
    </View>
  );
}
