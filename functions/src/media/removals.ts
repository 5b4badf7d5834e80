import type { DocumentReference } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';

import { distinct } from '@/domain/collections';
import { fromStored } from '@/domain/stored';
import { inPages } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';

/** `mediaRemovals/{id}`: a promise to delete one file, or all of a person's. It stays until the store has done so. */
type Removal = { key: string } | { ownerId: string };

/** A transaction or a batch. */
interface Writer {
  set(ref: DocumentReference, fields: Removal): unknown;
}

const REMOVALS = 'mediaRemovals';
const AT_ONCE = 16;

function refOf({ db }: ServerContext, removal: Removal): DocumentReference {
  return db.collection(REMOVALS).doc('key' in removal ? removal.key.replaceAll('/', ':') : removal.ownerId);
}

async function tryRemoval(ctx: ServerContext, removal: Removal): Promise<void> {
  const { media } = ctx;
  if (!media) return;
  try {
    if ('key' in removal) await media.remove(removal.key);
    else await pMap(media.list({ ownerId: removal.ownerId }), ({ key }) => media.remove(key), { concurrency: AT_ONCE });
  } catch (error) {
    warn('The media store failed to delete. It will be asked again.', String(error));
    return;
  }
  await refOf(ctx, removal).delete();
}

async function promiseAndTry(ctx: ServerContext, removal: Removal): Promise<void> {
  await refOf(ctx, removal).set(removal);
  await tryRemoval(ctx, removal);
}

/** Has files deleted once `writer` commits. Use it in the write that drops their keys, so that no crash strands them. */
export function queueRemoval(ctx: ServerContext, writer: Writer, ...keys: (string | null | undefined)[]): void {
  for (const key of distinct(keys)) writer.set(refOf(ctx, { key }), { key });
}

/** Deletes files now. If the store fails, or there is none, this still resolves and the job sees to them. */
export async function removeMedia(ctx: ServerContext, ...keys: (string | null | undefined)[]): Promise<void> {
  await pMap(distinct(keys), (key) => promiseAndTry(ctx, { key }), { concurrency: AT_ONCE });
}

export function removeAllMediaOf(ctx: ServerContext, ownerId: string): Promise<void> {
  return promiseAndTry(ctx, { ownerId });
}

export const onRemovalQueued: Trigger<Removal> = {
  collection: REMOVALS,
  async run(ctx, { after }) {
    if (after) await tryRemoval(ctx, after);
  },
};

export async function retryRemovals(ctx: ServerContext): Promise<void> {
  if (!ctx.media) return;
  for await (const page of inPages(ctx.db.collection(REMOVALS))) {
    await pMap(page, (snapshot) => tryRemoval(ctx, fromStored<Removal>(snapshot)), { concurrency: AT_ONCE });
  }
}
