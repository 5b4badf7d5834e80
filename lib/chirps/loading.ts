import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpMarks } from '@/domain/chirps/marks';
import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import { chunk, distinct, MAX_IN_VALUES } from '@/domain/collections';
import { likePath, repostPath } from '@/domain/marks';
import { Refusal } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Documents } from '@/lib/firebase/documents';
import { selectIsMarked } from '@/lib/marks/marks';
import { ensureUsers } from '@/lib/people/users';
import { bundleReceived } from '@/lib/store/actions';
import { receive, selectChirp } from '@/lib/store/entities';
import type { AppThunk, RootState } from '@/lib/store/store';

const MARK_KINDS = [
  { collection: 'likes', owner: 'userId', target: 'targetId' },
  { collection: 'chirps', owner: 'authorId', target: 'repostOfId' },
];

async function fetchMarks(documents: Documents, viewerId: string, ids: string[]): Promise<Record<string, boolean>> {
  const queries = chunk(ids, MAX_IN_VALUES).flatMap((someIds) =>
    MARK_KINDS.map(async ({ collection, owner, target }) => {
      const where = [[owner, '==', viewerId] as const, [target, 'in', someIds] as const];
      return (await documents.list<{ id: string }>({ collection, where })).map(({ id }) => `${collection}/${id}`);
    }),
  );
  return chirpMarks(viewerId, ids, (await Promise.all(queries)).flat());
}

/** An id that comes from a link can be anything, including what Firestore rejects as a path. */
export const couldBeId = (text: string): boolean => /^[A-Za-z0-9]\w{0,299}$/.test(text);

/** Null if there is no such Chirp. */
export async function fetchChirp(documents: Documents, id: string): Promise<Chirp | null> {
  if (!couldBeId(id)) return null;
  try {
    const document = await documents.get<ChirpDocument>(`chirps/${id}`);
    return isAdmitted(document) ? document : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Stores Chirps that the app has read by itself, with their originals, parents and authors, and the viewer's marks. */
export const storeChirps =
  (listed: Chirp[], needsMarks: (chirpId: string) => boolean = () => true): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const viewerId = selectViewerId(getState());
    const askedAt = Date.now();
    const lackingParentIds = distinct(listed.map(({ replyToId }) => replyToId)).filter(
      (id) => !selectChirp(getState(), id) && !listed.some((chirp) => chirp.id === id),
    );
    const relatedIds = distinct([...listed.map(({ repostOfId }) => repostOfId), ...lackingParentIds]);
    const chirps = distinct([...listed, ...(await Promise.all(relatedIds.map((id) => fetchChirp(documents, id))))]);
    const markableIds = distinct(listed.map(({ id, repostOfId }) => repostOfId ?? id)).filter(needsMarks);
    const [marks] = await Promise.all([
      fetchMarks(documents, viewerId, markableIds),
      dispatch(ensureUsers(chirps.map(({ authorId }) => authorId))),
    ]);
    if (viewerId === selectViewerId(getState())) dispatch(bundleReceived({ chirps, marks }, askedAt));
  };

/** A new count may or may not include a like or repost that the viewer has made since the held one, so that one stays. */
function selectWithHeldCounts(state: RootState, chirp: Chirp): Chirp {
  const held = selectChirp(state, chirp.id) ?? chirp;
  const sourceFor = (pathOf: typeof likePath): Chirp => {
    const path = pathOf(selectViewerId(state), chirp.id);
    return Boolean(state.marks[path]?.counted) === selectIsMarked(state, path) ? chirp : held;
  };
  return { ...chirp, likeCount: sourceFor(likePath).likeCount, repostCount: sourceFor(repostPath).repostCount };
}

/** `receive`, for an answer whose Chirps come without the viewer's marks. */
export const receiveUnmarked =
  <Answer extends { bundle: Bundle }>(request: Promise<Answer>): AppThunk<Promise<Answer>> =>
  (dispatch, getState) => {
    const withHeldCounts = request.then((answer) => {
      const chirps = answer.bundle.chirps?.map((chirp) => selectWithHeldCounts(getState(), chirp));
      return { ...answer, bundle: { ...answer.bundle, chirps } };
    });
    return dispatch(receive(withHeldCounts));
  };

/** Fetches and stores one Chirp. Resolves to whether there is one. */
export const loadChirp =
  (id: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { documents }) => {
    const chirp = await fetchChirp(documents, id);
    if (chirp) await dispatch(storeChirps([chirp]));
    return chirp !== null;
  };
