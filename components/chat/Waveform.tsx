import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LOUDEST_BAR } from '@/domain/chat/waveform';
import { type ColorName, tint } from '@/lib/theme/tokens';

const BAR_HEIGHT = { silent: 3, loudest: 24 };

interface WaveformProps {
  waveform: string;
  color: ColorName;
  /** How many bars are lit, from the left. */
  lit?: number;
}

export const Waveform = memo(function Waveform({
  waveform,
  color,
  lit = waveform.length,
}: WaveformProps): ReactElement {
  const { silent, loudest } = BAR_HEIGHT;
  return (
    <View aria-hidden className="flex-row items-center justify-between" style={{ height: loudest }}>
      {[...waveform].map((level, bar) => (
        <View
          key={bar}
          className="w-[3px] rounded-full"
          style={{
            height: silent + ((loudest - silent) * Number(level)) / LOUDEST_BAR,
            backgroundColor: tint(color, bar < lit ? 1 : 0.4),
          }}
        />
      ))}
    </View>
  );
});
