import '@/dev/emulatorEnv';

import { randomBytes } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import type { PushPayload } from '@/domain/notifications/push';
import type { Clock } from '@/domain/time';
import { createServerContext } from '@/functions/src/context';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall, runJob } from '@/functions/src/core/run';
import type { ServerServices } from '@/functions/src/core/services';

import { emulatorUrl } from './indexCheck';
import { addMember, type Member, type MemberDetails } from './members';
import { createMemoryMedia, type MemoryMedia } from './memoryMedia';
import { createTriggerPump, type TriggerPump } from './triggerPump';

/** The whole server in this process, on an empty emulator project of its own. Triggers run only when told to. */
export interface World extends TriggerPump {
  projectId: string;
  /** Spread it into a new object to get a cold instance. */
  ctx: ServerContext;
  db: Firestore;
  /** Runs with real time, and can be moved. */
  clock: Clock & { advance(ms: number): void };
  media: MemoryMedia;
  pushes: (PushPayload & { userId: string })[];
  addMember(details?: MemberDetails): Promise<Member>;
  read<Doc = Record<string, unknown>>(path: string): Promise<Doc | null>;
  call<Name extends CallName>(uid: string, name: Name, input: CallInput<Name>): Promise<CallOutput<Name>>;
  runJob(name: string): Promise<void>;
  close(): Promise<void>;
}

/** What a callable's input and output go through on the wire. */
const viaJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value ?? null)) as Value;

export function createWorld(services: Partial<ServerServices> = {}): World {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const app = initializeApp({ projectId }, projectId);
  let offsetMs = 0;
  const clock: World['clock'] = { now: () => Date.now() + offsetMs, advance: (ms) => void (offsetMs += ms) };
  const media = createMemoryMedia(clock);
  const pushes: World['pushes'] = [];
  const ctx = createServerContext(app, {
    clock,
    media,
    newsSources: [],
    push: { send: async (userId, payload) => void pushes.push({ userId, ...payload }) },
    ...services,
  });

  return {
    ...createTriggerPump(ctx),
    projectId,
    ctx,
    db: ctx.db,
    clock,
    media,
    pushes,
    addMember: (details) => addMember(ctx, details),
    read: (path) => readDoc(ctx.db, path),
    call: async (uid, name, input) => viaJson(await runCall(ctx, uid, name, viaJson(input))),
    runJob: (name) => runJob(ctx, name),
    async close() {
      await fetch(emulatorUrl(`${projectId}/databases/(default)/documents`), { method: 'DELETE' });
      await ctx.db.terminate();
      await deleteApp(app);
    },
  };
}
