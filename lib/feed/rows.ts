import type { Bundle } from '@/domain/bundle';
import { distinct } from '@/domain/collections';
import type { FeedRow } from '@/domain/feed/row';
import { clusterSubject } from '@/domain/feed/subject';
import { repostPath } from '@/domain/marks';
import type { Lens } from '@/domain/people/lens';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectChirpBundle, selectIsListedChirp, selectMayShowChirp, selectShownChirp } from '@/lib/chirps/selectors';
import { selectIsMarked } from '@/lib/marks/marks';
import { selectLens } from '@/lib/people/lens';
import { selectCluster, selectUser } from '@/lib/store/entities';
import type { RootState } from '@/lib/store/store';

function selectIsListedNews(state: RootState, id: string, lens: Lens): boolean {
  const cluster = selectCluster(state, id);
  return cluster?.mergedInto === null && lens(clusterSubject(cluster));
}

/** A repost of a deleted Chirp stays, and shows the placeholder. */
function selectIsListedRepost(state: RootState, id: string, reposterId: string, lens: Lens): boolean {
  const undone = reposterId === selectViewerId(state) && !selectIsMarked(state, repostPath(reposterId, id));
  const hidden = selectShownChirp(state, id)?.status === 'hidden';
  return !undone && !hidden && selectMayShowChirp(state, id, lens) && lens({ authorId: reposterId });
}

/** Those of the rows that nothing has ruled out since they were loaded: a delete, a hide, a block or a merge. */
export function selectListedRows(state: RootState, rows: readonly FeedRow[]): FeedRow[] {
  const lens = selectLens(state);
  return rows.filter(({ kind, id, repostedById }) => {
    if (kind === 'news') return selectIsListedNews(state, id, lens);
    return repostedById ? selectIsListedRepost(state, id, repostedById, lens) : selectIsListedChirp(state, id, lens);
  });
}

/** All that it takes to draw a row after a restart. */
export function selectRowBundle(state: RootState, { kind, id, repostedById }: FeedRow): Bundle {
  if (kind === 'news') return { clusters: distinct([selectCluster(state, id)]) };
  const { users = [], ...bundle } = selectChirpBundle(state, id);
  return { ...bundle, users: distinct([...users, repostedById ? selectUser(state, repostedById) : null]) };
}
