import type { RefusalReason } from '@/domain/refusal';
import type { Topic } from '@/domain/topics';

import type { Chirp } from './chirp';

/** What an author writes to `chirps/{id}`. Only they can read it, until the server makes a Chirp of it. */
export interface Submission {
  authorId: string;
  text: string;
  topics: Topic[];
  isReport: boolean;
  /** A community report has one, and nothing else does. */
  townId: number | null;
  replyToId: string | null;
  newsItemId: string | null;
  /** How long it waited on the device. Unlike a time of day, that is right even when the device's clock is not. */
  waitedMs: number;
}

/** A repost as its owner writes it. */
export interface RepostSubmission {
  authorId: string;
  repostOfId: string;
}

/** What the server leaves in place of a submission that it refuses, for the author's device to find. */
export interface RefusedSubmission {
  authorId: string;
  refusal: RefusalReason;
  refusedAt: number;
}

/** Whatever `chirps/{id}` can hold. */
export type ChirpDocument = Chirp | Submission | RepostSubmission | RefusedSubmission;

export function isAdmitted(document: ChirpDocument | null): document is Chirp {
  return document !== null && 'status' in document;
}

export function isRefused(document: ChirpDocument | null): document is RefusedSubmission {
  return document !== null && 'refusal' in document;
}

export function isWaiting(document: ChirpDocument | null): document is Submission | RepostSubmission {
  return document !== null && !isAdmitted(document) && !isRefused(document);
}

/** It doesn't say why, since a block is not announced. */
export const CANNOT_REPLY = 'You can’t reply to this Chirp.';
