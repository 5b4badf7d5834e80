import type { Bundle } from '@/domain/bundle';
import { FEED_SECTIONS, type FeedRow, type FeedSection, withoutRepeats } from '@/domain/feed/row';
import { restoreBundle } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';

interface SavedItem {
  row: FeedRow;
  bundle: Bundle;
}

const listName = (section: FeedSection): string => `feed:${section}`;

/** The rows saved on this device, each once, with what they need put back in the store. Filter them through the lens. */
export const restoreSavedFeed =
  (sections: readonly FeedSection[] = FEED_SECTIONS): AppThunk<Promise<FeedRow[]>> =>
  async (dispatch, _getState, { local }) => {
    const saved = (await Promise.all(sections.map((section) => local.readList<SavedItem>(listName(section))))).flat();
    saved.forEach(({ bundle }) => dispatch(restoreBundle(bundle)));
    return withoutRepeats(saved.map(({ row }) => row));
  };
