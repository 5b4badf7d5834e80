import { type ChirpDocument, isAdmitted } from '@/domain/chirps/submission';
import { type Like, LIKE_TARGETS } from '@/domain/marks';
import { likeDay } from '@/domain/reels/ranking';
import type { Trigger } from '@/functions/src/core/feature';
import { type Counter, syncTally } from '@/functions/src/core/tally';

/** A reply or repost counts for as long as it is visible. */
function countersOf(chirp: ChirpDocument | null): Counter[] {
  if (!isAdmitted(chirp) || chirp.status !== 'visible') return [];
  if (chirp.repostOfId) return [{ path: `chirps/${chirp.repostOfId}`, field: 'repostCount' }];
  return chirp.replyToId ? [{ path: `chirps/${chirp.replyToId}`, field: 'replyCount' }] : [];
}

export const countRepliesAndReposts: Trigger<ChirpDocument> = {
  collection: 'chirps',
  async run({ db }, { path, before, after }) {
    // Most writes to a Chirp only move its own counters.
    if (countersOf(before).length !== countersOf(after).length) await syncTally(db, path, countersOf);
  },
};

export const countLikes: Trigger<Like> = {
  collection: 'likes',
  async run({ db }, { path }) {
    await syncTally<Like>(db, path, ({ targetType, targetId, createdAt }) => {
      // Reels are ranked by their recent likes.
      const fields = targetType === 'reel' ? ['likeCount', `likesByDay.${likeDay(createdAt)}`] : ['likeCount'];
      return fields.map((field) => ({ path: `${LIKE_TARGETS[targetType]}/${targetId}`, field }));
    });
  },
};
