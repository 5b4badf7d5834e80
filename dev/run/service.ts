import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { statePath } from '@/dev/stateFolder';
import { SetupError } from '@/scripts/support/command';

import { endOfRun, onEnd } from './lifetime';

/** Long enough for the emulators to save their data. */
const GRACE_MS = 30_000;

interface Service {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** The line by which it says that it is up. */
  ready: RegExp;
  /** Lines to show once it is up. All of them go to its log file. */
  echo: RegExp;
}

/** Starts a program that lasts until the run ends, and resolves once it is up. */
export function startService({ name, command, args, cwd, env, ready, echo }: Service): Promise<void> {
  endOfRun.throwIfAborted();
  const logFile = statePath(`${name}.log`);
  const log = createWriteStream(logFile);
  // In a group of its own, so that it gets one interrupt, from us: a second makes the Firebase CLI quit without saving.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));

  onEnd(async () => {
    child.kill('SIGINT');
    await Promise.race([exited, sleep(GRACE_MS)]);
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // The whole group has already gone.
    }
  });

  return new Promise((resolve, reject) => {
    let up = false;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (up && !endOfRun.aborted && echo.test(line)) console.log(line);
        up ||= ready.test(line);
        if (up) resolve();
      });
    }
    void exited.then(() => {
      const message = `Stopped unexpectedly: ${name}. See ${logFile}.`;
      if (!up) return reject(new SetupError(message));
      if (endOfRun.aborted) return;
      throw new SetupError(message);
    });
  });
}
