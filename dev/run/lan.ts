import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import loopbackConfig from '@/firebase.dev.json';
import { SetupError } from '@/scripts/support/command';
import { fromRoot } from '@/scripts/support/paths';

type EmulatorConfig = typeof loopbackConfig;

export function lanAddress(interfaces = networkInterfaces()): string {
  const found = Object.values(interfaces)
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new SetupError('--lan needs this computer to be on a network, and it has no address on one.');
  return found.address;
}

export function isOpenToLan(): boolean {
  return process.env.EXPO_PUBLIC_DEV_HOST !== undefined;
}

/** The address that the servers a phone needs listen on. */
export function listenAddress(): string {
  return isOpenToLan() ? '0.0.0.0' : '127.0.0.1';
}

/** Opens the three emulators that the app talks to. The hub, which controls them, stays on loopback. */
export function lanEmulatorConfig(): EmulatorConfig {
  const config = structuredClone(loopbackConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) config.emulators[name].host = '0.0.0.0';
  return config;
}

export function emulatorConfigFile(): string {
  if (!isOpenToLan()) return fromRoot('firebase.dev.json');
  // In the root, because the emulators refuse paths above their configuration.
  const file = fromRoot('firebase.lan.json');
  writeFileSync(file, JSON.stringify(lanEmulatorConfig()));
  return file;
}
