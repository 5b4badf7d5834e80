import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { PORTS } from '@/dev/addresses';
import { SetupError } from '@/scripts/support/command';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);
}

export function requireEmulatorTools(): void {
  // macOS has a `java` that only offers to install Java, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is missing: the Firestore emulator needs Java 17 or later on your PATH.');
  }
  if (!findOnPath('firebase'))
    throw new SetupError('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
}

export function chromiumPath(): string {
  const found = process.env.CHROMIUM ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!found || !existsSync(found))
    throw new SetupError('Chromium is missing: put it on your PATH, or set CHROMIUM to its path.');
  return found;
}

function isBusy(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer()
      .once('error', (error: NodeJS.ErrnoException) => resolve(error.code === 'EADDRINUSE'))
      .listen(port, host, () => probe.close(() => resolve(false)));
  });
}

export async function requireFreePorts(names: readonly (keyof typeof PORTS)[]): Promise<void> {
  for (const name of names) {
    if ((await isBusy(PORTS[name], '127.0.0.1')) || (await isBusy(PORTS[name], '::1'))) {
      throw new SetupError(
        `Port ${PORTS[name]} (${name}) is busy: stop what is using it, such as another Wrenwire run.`,
      );
    }
  }
}
