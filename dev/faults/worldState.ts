import { gunzipSync } from 'node:zlib';

import { PORTS } from '@/dev/addresses';
import { createWorld, type World } from '@/dev/harness/world';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import type { StoredMedia } from '@/functions/src/core/services';

/** All that a world holds at one moment. Documents are by path, with their fields as Firestore's REST API has them. */
export interface WorldState extends Pick<ServerContext, 'newsSources'> {
  now: number;
  documents: Map<string, object>;
  files: StoredMedia[];
}

const rootOf = ({ projectId }: World): string => `projects/${projectId}/databases/(default)/documents`;

async function rest<Answer>(world: World, method: string, body: object): Promise<Answer> {
  const response = await fetch(`http://127.0.0.1:${PORTS.firestore}/v1/${rootOf(world)}:${method}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} answered ${response.status}: ${await response.text()}`);
  return JSON.parse(await response.text()) as Answer;
}

/** The SDK has no query over every collection at once. */
async function allDocuments(world: World): Promise<WorldState['documents']> {
  const rows = await rest<{ document?: { name: string; fields?: object } }[]>(world, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  const documents = rows.flatMap(({ document }) => document ?? []);
  return new Map(documents.map(({ name, fields = {} }) => [name.slice(rootOf(world).length + 1), fields]));
}

export async function stateOf(world: World): Promise<WorldState> {
  const { clock, newsSources } = world.ctx;
  return {
    now: clock.now(),
    newsSources,
    documents: await allDocuments(world),
    files: [...world.media.files.values()],
  };
}

/** A world whose clock stands at a whole minute until it is moved, so that two runs can write the same times. */
export function stillWorld(): World {
  const world = createWorld();
  // Yesterday, so that what Firestore stamps later is also later by this clock.
  let now = Math.floor((Date.now() - DAY_MS) / MINUTE_MS) * MINUTE_MS;
  Object.assign(world.clock, { now: () => now, advance: (ms: number) => void (now += ms) });
  return world;
}

/** Makes a still world hold exactly `state`, with no push sent. */
export async function restore(world: World, state: WorldState): Promise<void> {
  const held = await allDocuments(world);
  const nameOf = (path: string): string => `${rootOf(world)}/${path}`;
  const surplus = [...held.keys()].filter((path) => !state.documents.has(path));
  const differing = [...state.documents].filter(
    ([path, fields]) => JSON.stringify(held.get(path)) !== JSON.stringify(fields),
  );
  const writes = [
    ...surplus.map((path) => ({ delete: nameOf(path) })),
    ...differing.map(([path, fields]) => ({ update: { name: nameOf(path), fields } })),
  ];
  if (writes.length > 0) await rest(world, 'commit', { writes });

  world.clock.advance(state.now - world.clock.now());
  world.ctx.newsSources = state.newsSources;
  world.media.files.clear();
  state.files.forEach((file) => world.media.files.set(file.key, file));
  world.pushes.length = 0;
}

/** Runs `work` in a new world that holds `state`, and has no trigger waiting. */
export async function inCopyOf<Result>(state: WorldState, work: (world: World) => Promise<Result>): Promise<Result> {
  const world = stillWorld();
  await restore(world, state);
  await world.collect();
  return work(world).finally(world.close);
}

const AUTOMATIC_ID = /\/[A-Za-z0-9]{20}$/;

/** A value as text, without what two correct runs may differ in: Firestore's own times, and the order within lists. */
function describe(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(describe).sort().join(', ')}]`;
  if ('timestampValue' in value)
    return String(value.timestampValue).endsWith(':00Z') ? describe(value.timestampValue) : 'stamped';
  if ('bytesValue' in value)
    return describe(JSON.parse(gunzipSync(Buffer.from(String(value.bytesValue), 'base64')).toString()));
  const fields = Object.entries(value).filter(([name]) => name !== 'changedAt' && name !== 'settledAt');
  const [[onlyName = '', only] = []] = fields;
  if (fields.length === 1 && /Value$|^values$|^fields$/.test(onlyName)) return describe(only);
  return `{${fields
    .map(([name, field]) => `${name}: ${describe(field)}`)
    .sort()
    .join(', ')}}`;
}

/** One line for each document and file, for comparing two states. */
export function linesOf({ documents, files }: WorldState): string[] {
  const lines = [...documents].map(([path, fields]) => `${path.replace(AUTOMATIC_ID, '/*')} ${describe(fields)}`);
  return [...lines, ...files.map(({ key }) => `file ${key}`)].sort();
}
