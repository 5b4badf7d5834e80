import type { Chirp } from '@/domain/chirps/chirp';
import { markId } from '@/domain/marks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** "I see it too" and "No longer true", and the Chirp's counter for each. firestore/events.rules repeats the names. */
export const VOTE_COUNTERS = { confirm: 'confirmCount', dispute: 'disputeCount' } as const;

export type Vote = keyof typeof VOTE_COUNTERS;

/** `reportVotes/{userId}_{chirpId}`: one person's answer to a community report. Only they can read or write it. */
export interface ReportVote {
  userId: string;
  chirpId: string;
  vote: Vote;
  createdAt: number;
}

export const votePath = (userId: string, chirpId: string): string => `reportVotes/${markId(userId, chirpId)}`;

/** How long a report takes answers. firestore/events.rules repeats it. */
export const VOTING_LASTS_MS = 7 * DAY_MS;
export const STALE_AFTER_MS = 6 * HOUR_MS;
/** Times are shown to the minute, so a shorter wait could show the same one twice. */
const NOTABLE_WAIT_MS = MINUTE_MS;

export function votesFor(chirp: Chirp, vote: Vote): number {
  return chirp[VOTE_COUNTERS[vote]] ?? 0;
}

export type ReportStage = 'current' | 'stale' | 'resolved';

/** A report ages from when it was written, however long it then waited to be posted. */
export function stageOf({ resolvedAt, writtenAt }: Chirp, confirmations: number, now: number): ReportStage {
  if (resolvedAt) return 'resolved';
  return confirmations === 0 && now - writtenAt >= STALE_AFTER_MS ? 'stale' : 'current';
}

export function takesVotes({ resolvedAt, createdAt }: Chirp, now: number): boolean {
  return !resolvedAt && now - createdAt < VOTING_LASTS_MS;
}

export function waitedToBePosted({ writtenAt, createdAt }: Chirp): boolean {
  return createdAt - writtenAt >= NOTABLE_WAIT_MS;
}

/** Whether an older copy of a visible Chirp may say something else than this one. */
export function canChange({ isReport, correction }: Chirp): boolean {
  return isReport || Boolean(correction);
}
