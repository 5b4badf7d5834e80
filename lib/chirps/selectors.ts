import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Bundle } from '@/domain/bundle';
import type { Chirp } from '@/domain/chirps/chirp';
import { BLANK_CHIRP, placeholderFields } from '@/domain/chirps/content';
import { chirpMarkPaths } from '@/domain/chirps/marks';
import { chirpSubject } from '@/domain/chirps/subject';
import { distinct } from '@/domain/collections';
import { likePath, repostPath } from '@/domain/marks';
import { hashtagsIn } from '@/domain/text/spans';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { withQueuedAmendments } from '@/lib/events/queued';
import { selectIsMarked } from '@/lib/marks/marks';
import { isOfKind, type OutboxEntry } from '@/lib/outbox/entry';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import { selectLens } from '@/lib/people/lens';
import { selectChirp, selectUser } from '@/lib/store/entities';
import type { RootState } from '@/lib/store/store';

import { selectOwnChirps } from './ownChirpsSlice';

// Both are memoised, so that a row draws again only when its own Chirp changes.
const asDeleted = weakMapMemoize((chirp: Chirp): Chirp => ({ ...chirp, ...placeholderFields('removed') }));
const asChirp = weakMapMemoize(({ id, payload, queuedAt }: OutboxEntry<'chirp'>, authorId: string): Chirp => {
  const { town, ...written } = payload;
  const derived = { place: town, hashtags: hashtagsIn(written.text), writtenAt: queuedAt, createdAt: queuedAt };
  return { ...BLANK_CHIRP, ...written, ...derived, id, authorId };
});

/** The outbox's entry for a Chirp that the server has not admitted. */
export function selectQueuedChirp(state: RootState, id: string): OutboxEntry<'chirp'> | undefined {
  const entry = selectOutbox(state).find((queued) => queued.id === id);
  return entry && isOfKind(entry, 'chirp') ? entry : undefined;
}

function selectIsDeletedHere(state: RootState, id: string): boolean {
  return (
    selectOwnChirps(state).deletedIds.includes(id) ||
    selectOutbox(state).some((entry) => isOfKind(entry, 'chirpDeletion') && entry.payload.chirpId === id)
  );
}

/** A Chirp as the viewer should see it, with their own posts, amendments and deletions applied at once. */
export function selectShownChirp(state: RootState, id: string): Chirp | undefined {
  const stored = selectChirp(state, id);
  if (stored)
    return selectIsDeletedHere(state, id) ? asDeleted(stored) : withQueuedAmendments(stored, selectOutbox(state));
  const queued = selectQueuedChirp(state, id);
  return queued && asChirp(queued, selectViewerId(state));
}

/** The Chirp that an id stands for: for a repost, its original. */
export function selectOriginalChirp(state: RootState, id: string): Chirp | undefined {
  return selectShownChirp(state, selectChirp(state, id)?.repostOfId ?? id);
}

function selectWithOriginal(state: RootState, id: string): Chirp[] {
  return distinct([selectShownChirp(state, id), selectOriginalChirp(state, id)]);
}

/** Whether the lens lets a Chirp through, and for a repost also its original. */
export function selectMayShowChirp(state: RootState, id: string, lens = selectLens(state)): boolean {
  const passes = (chirp: Chirp | undefined): boolean => !chirp || lens(chirpSubject(chirp));
  const listed = selectShownChirp(state, id);
  return passes(listed) && (!listed?.repostOfId || passes(selectShownChirp(state, listed.repostOfId)));
}

function selectIsUndoneRepost(state: RootState, { authorId, repostOfId }: Chirp): boolean {
  if (!repostOfId || authorId !== selectViewerId(state)) return false;
  const path = repostPath(authorId, repostOfId);
  return path in state.marks && !selectIsMarked(state, path);
}

/** Whether a list other than a thread keeps a row. A repost of a deleted Chirp stays, and shows the placeholder. */
export function selectIsListedChirp(state: RootState, id: string, lens = selectLens(state)): boolean {
  const chirp = selectShownChirp(state, id);
  return chirp?.status === 'visible' && !selectIsUndoneRepost(state, chirp) && selectMayShowChirp(state, id, lens);
}

function selectQueuedAnd(state: RootState, deliveredIds: string[]): Chirp[] {
  const queuedIds = selectOutbox(state).flatMap(({ id, kind }) => (kind === 'chirp' ? [id] : []));
  return distinct([...queuedIds.reverse(), ...deliveredIds].map((id) => selectShownChirp(state, id)));
}

/** The viewer's Chirps and replies that are queued or were posted in this run, newest first. */
export function selectOwnRecentChirps(state: RootState): Chirp[] {
  return selectQueuedAnd(state, selectOwnChirps(state).postedIds);
}

function selectIsStuck(state: RootState, id: string): boolean {
  return (selectQueuedChirp(state, id)?.state ?? 'sending') !== 'sending';
}

/**
 * What sits on top of the feed, newest first, until `deliveredChirpsForgotten`. A reply is there only if it could not be
 * posted, since its author may never open its thread again.
 */
export const selectOwnNewChirpIds: (state: RootState) => string[] = lruMemoize(
  (state: RootState) =>
    selectQueuedAnd(state, selectOwnChirps(state).pinnedIds)
      .filter(({ id, replyToId, status }) => status === 'visible' && (!replyToId || selectIsStuck(state, id)))
      .map(({ id }) => id),
  { resultEqualityCheck: shallowEqual },
);

const withCounts = weakMapMemoize((chirp: Chirp, likeCount: number, repostCount: number): Chirp => ({
  ...chirp,
  likeCount,
  repostCount,
}));

/** A saved mark is read back as counted, so the saved count must take in what the viewer has stored since it came. */
function selectWithSettledCounts(state: RootState, chirp: Chirp): Chirp {
  const viewerId = selectViewerId(state);
  const settled = (count: number, path: string): number =>
    Math.max(0, count + Number(state.marks[path]?.stored ?? 0) - Number(state.marks[path]?.counted ?? 0));
  return withCounts(
    chirp,
    settled(chirp.likeCount, likePath(viewerId, chirp.id)),
    settled(chirp.repostCount, repostPath(viewerId, chirp.id)),
  );
}

/** All that it takes to draw a Chirp after a restart. It is empty for a queued one, which the outbox keeps. */
export function selectChirpBundle(state: RootState, id: string): Bundle {
  const chirps = selectChirp(state, id) ? selectWithOriginal(state, id) : [];
  const paths = chirps.flatMap((chirp) => chirpMarkPaths(selectViewerId(state), chirp.id));
  return {
    chirps: chirps.map((chirp) => selectWithSettledCounts(state, chirp)),
    users: distinct(chirps.map(({ authorId }) => selectUser(state, authorId))),
    marks: Object.fromEntries(paths.flatMap((path) => (state.marks[path] ? [[path, state.marks[path].stored]] : []))),
  };
}
