import type { AccountView } from '@/domain/account/account';
import type { Bundle } from '@/domain/bundle';
import { distinct } from '@/domain/collections';
import { newestBreaking } from '@/domain/feed/banner';
import type { FeedRow } from '@/domain/feed/row';
import { accountChanged, selectAccount } from '@/lib/account/sessionSlice';
import type { QuickStorage } from '@/lib/device/quickStorage';
import { selectListedRows, selectRowBundle } from '@/lib/feed/rows';
import { rowsLoaded, selectSavedList } from '@/lib/feed/savedRowsSlice';
import { dismissalsAdded, selectDismissals } from '@/lib/news/dismissals';
import { selectLens } from '@/lib/people/lens';
import { delayedSave } from '@/lib/store/delayedSave';
import { restoreBundle } from '@/lib/store/entities';
import type { AppStore, RootState } from '@/lib/store/store';

const ROWS_ON_FIRST_SCREEN = 6;

interface FirstScreen {
  account: AccountView;
  rows: FeedRow[];
  bundles: Bundle[];
  dismissals: string[] | null;
}

function selectFirstScreen(state: RootState): FirstScreen | null {
  const account = selectAccount(state);
  const rows = selectListedRows(state, selectSavedList(state, 'forYou').rows.slice(0, ROWS_ON_FIRST_SCREEN));
  // With the banner's story, which would otherwise push the rows down a moment after they appear.
  const clusters = distinct([newestBreaking(Object.values(state.entities.clusters), selectLens(state))]);
  const bundles = [{ clusters }, ...rows.map((row) => selectRowBundle(state, row))];
  return account && { account, rows, bundles, dismissals: selectDismissals(state) };
}

/**
 * Puts the account and the top of the saved feed in the store before the first draw, and keeps that copy current. In a
 * browser, SQLite needs a worker and WebAssembly, and answers later than the rest of the app is ready.
 */
export function keepFirstScreen({ dispatch, getState, subscribe, runtime }: AppStore, storage: QuickStorage): void {
  const kept = storage.read() as FirstScreen | null;
  if (kept) {
    // The members' screens open at once, and must not find anyone else's outbox or drafts.
    void runtime.local.claim(kept.account.user.id);
    for (const bundle of [{ users: [kept.account.user] }, ...kept.bundles]) dispatch(restoreBundle(bundle));
    dispatch(accountChanged(kept.account));
    dispatch(rowsLoaded({ list: 'forYou', rows: kept.rows }));
    if (kept.dismissals) dispatch(dismissalsAdded(kept.dismissals));
  }

  const saving = delayedSave(() => storage.write(selectFirstScreen(getState())));
  subscribe(() => {
    if (selectAccount(getState())) saving.request();
    else storage.write(null);
  });
}
