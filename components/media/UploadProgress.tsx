import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';

/** `share` is what `uploadMedia` reports, from 0 to 1. */
export function UploadProgress({ share }: { share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 rounded-xl border border-line bg-card p-3"
    >
      <Txt variant="small" weight="strong">
        {percent < 100 ? `Uploading… ${percent}%` : 'Finishing…'}
      </Txt>
      <View className="h-1.5 overflow-hidden rounded-full bg-white/15">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
