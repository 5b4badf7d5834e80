import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { statePath } from '@/dev/stateFolder';
import type { Clock } from '@/domain/time';

// A file, because the functions, the stand-ins and the tests are separate processes that must agree at once.
const offsetFile = (): string => statePath('clock-offset');

export function clockOffset(): number {
  return existsSync(offsetFile()) ? Number(readFileSync(offsetFile(), 'utf8')) : 0;
}

export function setClockOffset(offsetMs: number): void {
  writeFileSync(`${offsetFile()}.new`, String(offsetMs));
  renameSync(`${offsetFile()}.new`, offsetFile());
}

export const movableClock: Clock = { now: () => Date.now() + clockOffset() };
