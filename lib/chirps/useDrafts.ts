import { tidyText } from '@/domain/text/graphemes';
import { useSavedValue } from '@/lib/store/useSavedValue';

import type { ChirpDraft } from './draft';

/** Unfinished Chirps, each under the path that opens it in Compose. */
export type Drafts = Record<string, ChirpDraft>;

const NO_DRAFTS: Drafts = {};

/** The drafts are undefined until the device has answered. Saving one with no text removes it. */
export function useDrafts(): [drafts: Drafts | undefined, save: (path: string, draft: ChirpDraft | null) => void] {
  const [saved, saveAll] = useSavedValue<Drafts>('chirpDrafts');

  function save(path: string, draft: ChirpDraft | null): void {
    const { [path]: replaced, ...others } = saved ?? NO_DRAFTS;
    if (draft && tidyText(draft.text) !== '') saveAll({ [path]: draft, ...others });
    else if (replaced) saveAll(Object.keys(others).length > 0 ? others : null);
  }

  return [saved === null ? NO_DRAFTS : saved, save];
}
