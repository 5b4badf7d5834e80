import type { OutboxRow } from '@/db/localStore';
import type { MarkWish } from '@/lib/marks/wish';

/**
 * What can be queued, by kind. A feature adds its kind by declaration merging, and its `Courier` to its `AppFeature`.
 * A payload is a stored format: a later release must still be able to deliver it.
 */
export interface OutboxPayloads {
  mark: MarkWish;
}

export type OutboxKind = keyof OutboxPayloads;

export interface OutboxEntry<Kind extends OutboxKind = OutboxKind> extends OutboxRow {
  kind: Kind;
  payload: OutboxPayloads[Kind];
}

/** `id` is fixed before queueing, so that a repeated delivery is harmless. Entries of one `lane` go in order. */
export type NewOutboxEntry<Kind extends OutboxKind = OutboxKind> = Pick<
  OutboxEntry<Kind>,
  'id' | 'lane' | 'kind' | 'payload'
>;

export function isOfKind<Kind extends OutboxKind>(entry: OutboxEntry, kind: Kind): entry is OutboxEntry<Kind> {
  return entry.kind === kind;
}
