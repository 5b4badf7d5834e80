import { distinct } from '@/domain/collections';
import type { User } from '@/domain/people/user';
import type { StoryRing } from '@/domain/stories/rings';
import type { StoryView } from '@/domain/stories/story';
import type { Stop } from '@/lib/firebase/documents';
import { ensureUsers } from '@/lib/people/users';
import { restoreBundle, selectUser } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

import { ringQueries } from './ringQueries';
import { selectSeen } from './rings';
import { ringsChanged, selectAllRings, storiesSeen, storyIdsIn } from './storiesSlice';

const SAVED_RINGS = 'storyRings';

/** Enough to draw the row offline. It holds no media and no URL. */
interface SavedRings {
  rings: StoryRing[];
  seenIds: string[];
  users: User[];
}

function toSaved(state: RootState): SavedRings {
  const rings = selectAllRings(state);
  return {
    rings,
    seenIds: storyIdsIn(rings).filter((id) => selectSeen(state).has(id)),
    users: distinct(rings.map(({ authorId }) => selectUser(state, authorId))),
  };
}

export const watchRings =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { documents, local }) => {
    let watching = true;
    let answered = false;
    const save = (): void => void (watching && answered && local.writeValue(SAVED_RINGS, toSaved(getState())));

    void local.readValue<SavedRings>(SAVED_RINGS).then((saved) => {
      if (!saved || !watching) return;
      dispatch(restoreBundle({ users: saved.users }));
      dispatch(storiesSeen(saved.seenIds));
      if (!answered) dispatch(ringsChanged(saved.rings));
    });

    const queries = ringQueries(uid);
    const stopViews = documents.watchList<StoryView>(queries.views, (views) => {
      dispatch(storiesSeen(views.map(({ storyId }) => storyId)));
      save();
    });
    const stopRings = documents.watchList<StoryRing>(queries.rings, (rings) => {
      answered = true;
      dispatch(ringsChanged(rings));
      dispatch(ensureUsers(rings.map(({ authorId }) => authorId))).then(save, save);
    });
    return () => {
      watching = false;
      stopViews();
      stopRings();
    };
  };
