import { FieldPath, type Firestore, type Query, type Transaction, type WhereFilterOp } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@/domain/time';
import { inPages, readDoc, readQuery } from '@/functions/src/core/documents';
import type { Job, ServerContext, Trigger } from '@/functions/src/core/feature';

import { type Notice, notifyAll } from './notify';

const PEOPLE_PER_PAGE = 100;
/** Few enough for one trigger's minute. */
export const PEOPLE_PER_STEP = 500;
const STALLED_AFTER_MS = 2 * MINUTE_MS;

interface Match {
  field: string;
  op: WhereFilterOp;
  value: string | string[];
}

/** The people behind the documents of `collection` that match. */
export interface Audience {
  collection: string;
  where: Match;
  and?: Match;
  /** The field that holds the person's id, or null if that is the document's own. */
  personField: string | null;
}

/** `fanOuts/{id}`: a notice on its way to an audience of any size. It is deleted when all have been told. */
interface FanOut {
  id: string;
  notice: Notice;
  audience: Audience;
  /** The last of the audience's documents that has been dealt with. */
  cursor: string | null;
}

/** Queues a notice within `tx`. Whoever already has an entry with its id is not told again. */
export function startFanOut({ db, clock }: ServerContext, tx: Transaction, notice: Notice, audience: Audience): void {
  const now = clock.now();
  tx.create(db.collection('fanOuts').doc(), {
    notice: { at: now, ...notice },
    audience,
    cursor: null,
    movedAt: new Date(now),
  });
}

export function queryOf(db: Firestore, { collection, where, and }: Audience): Query {
  const query = db.collection(collection).where(where.field, where.op, where.value);
  return and ? query.where(and.field, and.op, and.value) : query;
}

/** Resolves to the cursor to go on from, or to null at the audience's end. */
async function tellNextPeople(ctx: ServerContext, { notice, audience, cursor }: FanOut): Promise<string | null> {
  const { personField } = audience;
  const everyone = queryOf(ctx.db, audience)
    .orderBy(FieldPath.documentId())
    .select(...(personField ? [personField] : []));

  let told = 0;
  for await (const page of inPages(cursor ? everyone.startAfter(cursor) : everyone, PEOPLE_PER_PAGE)) {
    const userIds = page.map((doc) => (personField ? String(doc.get(personField)) : doc.id));
    await notifyAll(ctx, notice, userIds);
    told += page.length;
    if (told >= PEOPLE_PER_STEP) return page.at(-1)?.id ?? null;
  }
  return null;
}

/** Moving the cursor sets off the next step. A step that is killed is done again, and one that was overtaken moves nothing. */
async function takeStep(ctx: ServerContext, fanOut: FanOut): Promise<void> {
  const cursor = await tellNextPeople(ctx, fanOut);
  const ref = ctx.db.doc(`fanOuts/${fanOut.id}`);
  await ctx.db.runTransaction(async (tx) => {
    if ((await readDoc<FanOut>(ctx.db, ref.path, tx))?.cursor !== fanOut.cursor) return;
    if (cursor === null) tx.delete(ref);
    else tx.update(ref, { cursor, movedAt: new Date(ctx.clock.now()) });
  });
}

export const continueFanOut: Trigger<FanOut> = {
  collection: 'fanOuts',
  async run(ctx, { path, after }) {
    const fanOut = after && (await readDoc<FanOut>(ctx.db, path));
    if (fanOut && fanOut.cursor === after.cursor) await takeStep(ctx, fanOut);
  },
};

export const resumeFanOuts: Job = {
  everyMinutes: 5,
  async run(ctx) {
    const stalled = ctx.db.collection('fanOuts').where('movedAt', '<', new Date(ctx.clock.now() - STALLED_AFTER_MS));
    for (const fanOut of await readQuery<FanOut>(stalled.limit(20))) await takeStep(ctx, fanOut);
  },
};
