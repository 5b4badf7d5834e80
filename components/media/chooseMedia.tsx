import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet } from '@/components/ui/sheets';
import type { MediaPurpose } from '@/domain/media/limits';
import type { PreparedMedia } from '@/lib/media/prepared';

/** `MediaSources`, for a screen that shows the choice in place. The picker's code loads only when it is drawn. */
export const LazyMediaSources = lazyScreen(async () => (await import('./MediaSources')).MediaSources);

/**
 * Opens the camera-or-library sheet, which explains any refusal itself. Resolves to null if it is dismissed. It stays
 * open under the system's picker, since iOS can't present one from a modal that is closing.
 */
export function chooseMedia({
  title,
  purpose,
}: {
  title: string;
  purpose: MediaPurpose;
}): Promise<PreparedMedia | null> {
  return new Promise((resolve) => {
    let open = true;
    openSheet({
      title,
      onClose() {
        open = false;
        resolve(null);
      },
      render: (close) => (
        <LazyMediaSources
          purpose={purpose}
          onChosen={(media) => {
            resolve(media);
            if (open) close();
          }}
        />
      ),
    });
  });
}
