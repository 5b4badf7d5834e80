import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallName } from '@/domain/calls';
import { distinct } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import { fromStored } from '@/domain/stored';
import { SECOND_MS } from '@/domain/time';

import type { ServerContext } from './feature';
import { callsOf, JOB_TIMEOUT_MS, jobsOf, runCall, runJob, runTriggers, triggersOf } from './run';

type Named = [name: string, cloudFunction: unknown];

const DEFAULT_MEMORY = '512MiB';

function callables(ctx: ServerContext): Named[] {
  return Object.entries(callsOf(ctx.features)).map(([name, { memory = DEFAULT_MEMORY }]) => [
    name,
    onCall<unknown>({ memory }, async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
      try {
        return await runCall(ctx, auth.uid, name as CallName, data);
      } catch (error) {
        throw error instanceof Refusal ? new HttpsError(error.code, error.message, error.toReason()) : error;
      }
    }),
  ]);
}

/** One function for each collection, however many features listen to it, so that a write costs one invocation. */
function triggers(ctx: ServerContext): Named[] {
  return distinct(triggersOf(ctx.features).map(({ collection }) => collection)).map((collection) => [
    `${collection.split('/').at(-1)}Written`,
    onDocumentWritten({ document: `${collection}/{id}`, retry: true, memory: DEFAULT_MEMORY }, async ({ data }) => {
      if (!data) return;
      const [before, after] = [data.before, data.after].map((side) => (side.exists ? fromStored(side) : null));
      await runTriggers(ctx, collection, { id: data.after.id, path: data.after.ref.path, before, after });
    }),
  ]);
}

function schedules(ctx: ServerContext): Named[] {
  return Object.entries(jobsOf(ctx.features)).map(([name, { everyMinutes, memory = DEFAULT_MEMORY }]) => [
    name,
    onSchedule({ schedule: `every ${everyMinutes} minutes`, timeoutSeconds: JOB_TIMEOUT_MS / SECOND_MS, memory }, () =>
      runJob(ctx, name),
    ),
  ]);
}

/** Wraps the features' plain handlers as Cloud Functions. An entry exports the result as the group `wrenwire`. */
export function toCloudFunctions(ctx: ServerContext): Record<string, unknown> {
  return Object.fromEntries([...callables(ctx), ...triggers(ctx), ...schedules(ctx)]);
}
