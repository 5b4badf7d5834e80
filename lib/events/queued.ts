import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Chirp } from '@/domain/chirps/chirp';
import type { Vote } from '@/domain/events/report';
import { isOfKind, type OutboxEntry } from '@/lib/outbox/entry';

declare module '@/lib/outbox/entry' {
  interface OutboxPayloads {
    /** Null takes the answer back. */
    vote: { chirpId: string; vote: Vote | null };
    correction: { chirpId: string; text: string };
    resolution: { chirpId: string };
  }
}

export const amendmentLane = (chirpId: string): string => `amend-${chirpId}`;

const amended = weakMapMemoize((chirp: Chirp, entry: OutboxEntry): Chirp => {
  const at = entry.queuedAt;
  return isOfKind(entry, 'correction')
    ? { ...chirp, correction: chirp.correction ?? { text: entry.payload.text, at } }
    : { ...chirp, resolvedAt: chirp.resolvedAt ?? at };
});

/** A Chirp with its author's correction or all-clear, while that is still in the outbox. */
export function withQueuedAmendments(chirp: Chirp, outbox: readonly OutboxEntry[]): Chirp {
  if (outbox.length === 0 || chirp.status !== 'visible') return chirp;
  return outbox.reduce(
    (sofar, entry) => (entry.lane === amendmentLane(chirp.id) ? amended(sofar, entry) : sofar),
    chirp,
  );
}
