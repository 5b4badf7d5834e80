import type { LocalStore } from '@/db/localStore';
import { MAX_SEND_FAILURES } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Clock } from '@/domain/time';
import { backoffMs } from '@/lib/firebase/timeout';

import type { NewOutboxEntry, OutboxEntry, OutboxKind } from './entry';

export interface OutboxHost {
  local: Pick<LocalStore, 'readOutbox' | 'writeOutbox' | 'removeOutbox'>;
  clock: Clock;
  /** Must be safe to repeat. A `Refusal` is final; any other error is tried again. */
  deliver(entry: OutboxEntry): Promise<void>;
  onChange(entries: readonly OutboxEntry[]): void;
  /** An entry has become `failed` or `refused`. It stays until it is retried or discarded. */
  onGaveUp(entry: OutboxEntry): void;
  /** An entry has to wait, and the device could not keep it: closing the app would lose it. */
  onUnsaved(): void;
}

/**
 * The durable queue between what a person does and the server. Each lane sends one entry at a time, in order. When the
 * entry at the front fails for good, so do those behind it, so that nothing ever overtakes.
 */
export class Outbox {
  private entries: readonly OutboxEntry[] = [];
  private online = true;
  /** Counts lost connections, to tell whether one fell during an attempt. */
  private outages = 0;
  /** The lanes being sent. It is replaced at each start, which disowns whatever an earlier session left in flight. */
  private session: Set<string> | null = null;
  private restored: Promise<unknown> = Promise.resolve();
  private saved: Promise<unknown> = Promise.resolve();
  private readonly unsaved = new Set<string>();
  private writesUnderWay = 0;
  private readonly sleepers = new Set<() => void>();

  constructor(private readonly host: OutboxHost) {}

  start(): Promise<void> {
    this.session = new Set();
    return this.restore();
  }

  /** Picks up what an earlier run left, ahead of anything added meanwhile, and saves what could not be saved before. */
  async restore(): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.restored = this.host.local.readOutbox().then((rows) => {
      if (this.session !== session) return;
      const earlier = (rows as OutboxEntry[]).filter(({ id }) => !this.find(id));
      if (earlier.length > 0) this.publish([...earlier, ...this.entries]);
      this.entries.filter(({ id }) => this.unsaved.has(id)).forEach((entry) => void this.save(entry));
    });
    await this.restored;
    this.sendAll();
  }

  /** Forgets everything in memory. What the device holds stays there. */
  stop(): void {
    this.session = null;
    this.unsaved.clear();
    this.publish([]);
    this.wake();
  }

  /** Shows in `onChange` at once. Resolves, once it is known, to whether the device has kept the entry. */
  async add<Kind extends OutboxKind>(draft: NewOutboxEntry<Kind>): Promise<boolean> {
    if (this.find(draft.id)) return !this.unsaved.has(draft.id);
    const entry: OutboxEntry = {
      ...draft,
      state: 'sending',
      failures: 0,
      refusal: null,
      queuedAt: this.host.clock.now(),
    };
    this.revive((other) => other.lane === entry.lane);
    this.publish([...this.entries, entry]);
    const saving = this.save(entry);
    this.sendAll();
    if (await saving) return true;
    this.unsaved.add(entry.id);
    if (!this.online) this.host.onUnsaved();
    return false;
  }

  /** Whether closing the app now would lose an entry. */
  hasUnkept(): boolean {
    return this.writesUnderWay > 0 || this.unsaved.size > 0;
  }

  /** Sends a failed entry again, with the rest of its lane, in their order. */
  retry(id: string): void {
    const lane = this.find(id)?.lane;
    this.revive((entry) => entry.lane === lane);
    this.sendAll();
  }

  discard(id: string): void {
    this.unsaved.delete(id);
    this.publish(this.entries.filter((entry) => entry.id !== id));
    this.saved = this.host.local.removeOutbox(id);
  }

  setOnline(online: boolean): void {
    if (online === this.online) return;
    this.online = online;
    if (online) this.revive(() => true);
    else this.outages += 1;
    this.wake();
    this.sendAll();
  }

  private find(id: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  private waitingIn(lane: string): OutboxEntry[] {
    return this.entries.filter((entry) => entry.lane === lane && entry.state === 'sending');
  }

  private publish(entries: readonly OutboxEntry[]): void {
    this.entries = entries;
    this.host.onChange(entries);
  }

  private save(entry: OutboxEntry): Promise<boolean> {
    this.writesUnderWay += 1;
    const saving = this.host.local.writeOutbox(entry).finally(() => (this.writesUnderWay -= 1));
    this.saved = saving.then((kept) => kept && this.unsaved.delete(entry.id));
    return saving;
  }

  private change(entry: OutboxEntry, changes: Partial<OutboxEntry>): void {
    if (!this.find(entry.id)) return;
    const changed = { ...entry, ...changes };
    this.publish(this.entries.map((other) => (other.id === entry.id ? changed : other)));
    void this.save(changed);
    if (changed.state !== 'sending') this.host.onGaveUp(changed);
  }

  private revive(matches: (entry: OutboxEntry) => boolean): void {
    for (const entry of this.entries) {
      if (entry.state === 'failed' && matches(entry)) this.change(entry, { state: 'sending', failures: 0 });
    }
  }

  private sendAll(): void {
    const { session } = this;
    for (const { lane, state } of this.entries) {
      if (session && state === 'sending' && !session.has(lane)) void this.sendLane(session, lane);
    }
  }

  private async sendLane(session: Set<string>, lane: string): Promise<void> {
    session.add(lane);
    await this.restored;
    for (;;) {
      // The device must know what was queued, and what was delivered, before the server hears of the next entry.
      await this.saved;
      const [next] = this.waitingIn(lane);
      if (!next || !this.online || this.session !== session) break;
      await this.attempt(session, next);
    }
    session.delete(lane);
  }

  private async attempt(session: Set<string>, entry: OutboxEntry): Promise<void> {
    const { outages } = this;
    try {
      await this.host.deliver(entry);
      if (this.session === session) this.discard(entry.id);
    } catch (error) {
      if (this.session !== session || !this.find(entry.id)) return;
      if (error instanceof Refusal) return this.change(entry, { state: 'refused', refusal: error.toReason() });
      if (this.unsaved.has(entry.id)) this.host.onUnsaved();
      // Only attempts made wholly online count as failures.
      if (outages === this.outages) await this.countFailure(entry);
    }
  }

  private async countFailure(entry: OutboxEntry): Promise<void> {
    const failures = entry.failures + 1;
    this.change(entry, { failures });
    if (failures < MAX_SEND_FAILURES) await this.sleep(backoffMs(failures));
    else this.waitingIn(entry.lane).forEach((waiting) => this.change(waiting, { state: 'failed' }));
  }

  private sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const end = (): void => {
        clearTimeout(timer);
        this.sleepers.delete(end);
        resolve();
      };
      const timer = setTimeout(end, ms);
      this.sleepers.add(end);
    });
  }

  private wake(): void {
    this.sleepers.forEach((end) => end());
  }
}
