import type { Stop } from '@/lib/firebase/documents';
import type { OutboxEntry, OutboxKind } from '@/lib/outbox/entry';

import type { AppThunk } from './store';

/** Carries one kind of outbox entry to the server. */
export interface Courier<Kind extends OutboxKind> {
  /** Must be safe to repeat. The entry leaves the outbox when this resolves, so store the result before then. */
  deliver(entry: OutboxEntry<Kind>): AppThunk<Promise<void>>;
  /** The entry has become `failed` or `refused`. It stays in the outbox until it is retried or discarded. */
  gaveUp?(entry: OutboxEntry<Kind>): AppThunk;
}

/** What a feature does whichever screen is open. */
export interface AppFeature {
  couriers?: { [Kind in OutboxKind]?: Courier<Kind> };
  /** Starts after launch for a signed-in member, and is stopped when they sign out. */
  watch?(uid: string): AppThunk<Stop>;
}
