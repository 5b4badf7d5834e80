import { existsSync, mkdirSync } from 'node:fs';

import { PORTS, PROJECT_ID } from '@/dev/addresses';
import { statePath } from '@/dev/stateFolder';

import { emulatorConfigFile } from './lan';
import { startService } from './service';

const savedData = (): string => statePath('data');

export function hasSavedData(): boolean {
  return existsSync(savedData());
}

export function startEmulators({ functions, keepData }: { functions: boolean; keepData?: boolean }): Promise<void> {
  mkdirSync(statePath('tmp'), { recursive: true });
  return startService({
    name: 'emulators',
    command: 'firebase',
    cwd: statePath(),
    args: [
      ...['emulators:start', '--config', emulatorConfigFile(), '--project', PROJECT_ID],
      ...['--only', functions ? 'auth,firestore,functions' : 'auth,firestore'],
      // This runs all the functions in one process. Otherwise each has its own, of 140 MB and with a cold start.
      ...(functions ? ['--inspect-functions', String(PORTS.inspector)] : []),
      ...(keepData ? ['--export-on-exit', savedData()] : []),
      ...(keepData && hasSavedData() ? ['--import', savedData()] : []),
    ],
    env: {
      // The CLI asks npm for the newest functions SDK at every load, which takes 10 s with no network.
      npm_config_offline: 'true',
      // With only its quick compiler, Java leaves the cores to the bundler and the browser.
      JAVA_TOOL_OPTIONS: '-Xmx2g -XX:TieredStopAtLevel=1 -XX:+UseParallelGC',
      TMPDIR: statePath('tmp'),
      WRENWIRE_STATE: statePath(),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    ready: /All emulators ready/,
    echo: /⬢|"severity":"(ERROR|CRITICAL)"/,
  });
}

async function switchTriggers(action: 'enable' | 'disable'): Promise<void> {
  await fetch(`http://127.0.0.1:${PORTS.hub}/functions/${action}BackgroundTriggers`, { method: 'PUT' });
}

/** For bulk writes whose triggers the caller runs by itself. */
export async function withoutEmulatedTriggers(work: () => Promise<void>): Promise<void> {
  await switchTriggers('disable');
  await work();
  await switchTriggers('enable');
}
