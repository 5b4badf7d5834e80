import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { distinct } from '@/domain/collections';
import { fromStored } from '@/domain/stored';
import type { Change, ServerContext } from '@/functions/src/core/feature';
import { runTriggers, triggersOf } from '@/functions/src/core/run';

import type { Random } from './random';

const MAX_ROUNDS = 50;
const MAX_DELIVERIES = 5;

export interface TriggerEvent {
  collection: string;
  change: Change<unknown>;
}

export interface Delivery {
  concurrency?: number;
  /** Delivers as production may: every event twice, shuffled, and again after a failure. */
  chaos?: Random;
}

/** Runs triggers in this process, so that a test or the seed decides when, and in what order, they arrive. */
export interface TriggerPump {
  /** The writes since the last look, which are then the caller's to deliver or drop. */
  collect(): Promise<TriggerEvent[]>;
  deliver(events: TriggerEvent[], delivery?: Delivery): Promise<void>;
  /** Collects and delivers until the triggers write nothing more. */
  settle(delivery?: Delivery): Promise<void>;
}

export function createTriggerPump(ctx: ServerContext): TriggerPump {
  const collections = distinct(triggersOf(ctx.features).map(({ collection }) => collection));
  const lastSeen = new Map<string, Map<string, QueryDocumentSnapshot>>();

  async function changesIn(collection: string): Promise<TriggerEvent[]> {
    const [name = '', ...parents] = collection.split('/').reverse();
    const { docs } = await (parents.length > 0 ? ctx.db.collectionGroup(name) : ctx.db.collection(name)).get();
    const earlier = lastSeen.get(collection) ?? new Map<string, QueryDocumentSnapshot>();
    const current = new Map(
      docs
        .sort((a, b) => a.updateTime.valueOf().localeCompare(b.updateTime.valueOf()))
        .map((doc) => [doc.ref.path, doc]),
    );
    lastSeen.set(collection, current);

    return distinct([...current.keys(), ...earlier.keys()]).flatMap((path) => {
      const [was, is] = [earlier.get(path), current.get(path)];
      if (was && is?.updateTime.isEqual(was.updateTime)) return [];
      const change = {
        id: ctx.db.doc(path).id,
        path,
        before: was ? fromStored(was) : null,
        after: is ? fromStored(is) : null,
      };
      return [{ collection, change }];
    });
  }

  async function deliverOne(event: TriggerEvent, deliveriesLeft: number): Promise<void> {
    try {
      await runTriggers(ctx, event.collection, event.change);
    } catch (error) {
      if (deliveriesLeft <= 1) throw error;
      await deliverOne(event, deliveriesLeft - 1);
    }
  }

  const pump: TriggerPump = {
    collect: async () => (await Promise.all(collections.map(changesIn))).flat(),

    async deliver(events, { chaos, concurrency = chaos ? 8 : 1 } = {}) {
      const arriving = chaos ? chaos.shuffle([...events, ...events]) : events;
      await pMap(arriving, (event) => deliverOne(event, chaos ? MAX_DELIVERIES : 1), { concurrency });
    },

    async settle(delivery) {
      for (let round = 0; round < MAX_ROUNDS; round++) {
        const events = await pump.collect();
        if (events.length === 0) return;
        await pump.deliver(events, delivery);
      }
      throw new Error('The triggers keep setting each other off.');
    },
  };
  return pump;
}
