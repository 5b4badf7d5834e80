import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet } from '@/components/ui/sheets';
import type { Town } from '@/domain/places/place';
import type { LocateFailure } from '@/lib/local/useTownLocator';

const TownPickerSheet = lazyScreen(async () => (await import('./TownPickerSheet')).TownPickerSheet);

/** The town that is picked becomes the last one used. `reason` says why the picker is opening without having been asked for. */
export function openTownPicker(onPick?: (town: Town) => void, reason: LocateFailure | null = null): void {
  openSheet({
    title: 'Choose a town',
    tall: true,
    render: (close) => (
      <TownPickerSheet
        reason={reason}
        onPick={(town) => {
          close();
          onPick?.(town);
        }}
      />
    ),
  });
}
