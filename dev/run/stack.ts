import { cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { context as watchableBuild } from 'esbuild';

import { APP_URL, FUNCTIONS_URL, PORTS } from '@/dev/addresses';
import { setClockOffset } from '@/dev/clock/serverClock';
import { startConsole } from '@/dev/console/startConsole';
import { devContext } from '@/dev/devContext';
import { seed } from '@/dev/seed/seed';
import { statePath } from '@/dev/stateFolder';
import { deployedName } from '@/domain/calls';
import type { ServerContext } from '@/functions/src/core/feature';
import { NEWS_SOURCES } from '@/functions/src/news/sources';
import { localTool, SetupError } from '@/scripts/support/command';
import { writeFirestoreFiles } from '@/scripts/support/firestoreFiles';
import { functionsBundle } from '@/scripts/support/functionsBundle';
import { fromRoot } from '@/scripts/support/paths';
import { EXPO_ENV, exportWeb } from '@/scripts/support/webExport';

import { hasSavedData, startEmulators, withoutEmulatedTriggers } from './emulators';
import { expoHostEnv, isOpenToLan } from './lan';
import { endOfRun, onEnd } from './lifetime';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { serveBuild, serveStandIns } from './servers';
import { startService } from './service';

export interface StackOptions {
  /** Saves the data on exit, and starts from what was saved unless `fresh`. */
  keepData?: boolean;
  fresh?: boolean;
  largeSeed?: boolean;
  liveNews?: boolean;
}

const ALL_PORTS = Object.keys(PORTS) as (keyof typeof PORTS)[];

/** Written when seeding ends, so that a run which was interrupted before then starts over. */
const seededFlag = (): string => statePath('seeded');

async function prepare(ports: typeof ALL_PORTS, { keepData, fresh }: StackOptions): Promise<void> {
  requireEmulatorTools();
  await requireFreePorts(ports);
  const resumes = keepData && !fresh && hasSavedData() && existsSync(seededFlag());
  if (!resumes) rmSync(statePath(), { recursive: true, force: true });
  mkdirSync(statePath(), { recursive: true });
  setClockOffset(0);
  writeFirestoreFiles();
}

/** Starts the functions' process, so that the first real call doesn't wait for it. Without a token, 401 is the healthy answer. */
async function warmFunctions(): Promise<void> {
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{"data":{}}' };
  const { status } = await fetch(`${FUNCTIONS_URL}/${deployedName('getAccount')}`, request);
  if (status !== 401) throw new SetupError(`The functions did not load. See ${statePath('emulators.log')}.`);
}

async function startBackend({ keepData, largeSeed = false, liveNews }: StackOptions): Promise<ServerContext> {
  const functions = await watchableBuild(functionsBundle('dev/functions/index.ts', 'dev/functions'));
  onEnd(() => functions.dispose());
  await functions.rebuild();

  const ctx = liveNews ? { ...devContext(), newsSources: NEWS_SOURCES } : devContext();
  await Promise.all([startEmulators({ functions: true, keepData }), serveStandIns(ctx), startConsole()]);
  if (!existsSync(seededFlag())) {
    await withoutEmulatedTriggers(() => seed(ctx, largeSeed));
    writeFileSync(seededFlag(), '');
  }
  await warmFunctions();
  // Only now, because the emulator drops a request that arrives while it reloads changed code.
  if (keepData) await functions.watch();
  return ctx;
}

async function startDevServer(): Promise<void> {
  await startService({
    name: 'expo',
    command: localTool('expo'),
    cwd: fromRoot(),
    args: ['start', fromRoot('dev'), '--port', String(PORTS.app), isOpenToLan() ? '--lan' : '--localhost'],
    // In one bundle, every screen can still be opened after the browser has gone offline.
    env: { ...EXPO_ENV, ...expoHostEnv(), EXPO_NO_METRO_LAZY: '1', BROWSER: 'none' },
    ready: /Waiting on/,
    echo: /error|failed|warn|unable/i,
  });
  // Metro compiles on the first request, which would otherwise be the person's.
  const page = await (await fetch(APP_URL, { headers: { Accept: 'text/html' } })).text();
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', APP_URL));
  if (!bundle.ok) throw new SetupError(`The app did not compile. See ${statePath('expo.log')}.`);
  await bundle.arrayBuffer();
}

async function serveExport(): Promise<void> {
  const output = fromRoot('dev', 'dist');
  await exportWeb('dev', output, { signal: endOfRun });
  await serveBuild(output, PORTS.app);
}

async function startApp(serveApp: () => Promise<void>, options: StackOptions): Promise<ServerContext> {
  await prepare(ALL_PORTS, options);
  // Expo takes a public folder only from inside the entry's own project.
  cpSync(fromRoot('public'), fromRoot('dev', 'public'), { recursive: true });
  const [ctx] = await Promise.all([startBackend(options), serveApp()]);
  return ctx;
}

/** Everything, with the app on Expo's development server. */
export const startLiveApp = (options: StackOptions): Promise<ServerContext> => startApp(startDevServer, options);

/** Everything, with the app as an optimised export. */
export const startExportedApp = (options: StackOptions): Promise<ServerContext> => startApp(serveExport, options);

/** Only Auth and Firestore, empty. */
export async function startDatabase(): Promise<void> {
  await prepare(['auth', 'firestore', 'hub'], {});
  await startEmulators({ functions: false });
}
