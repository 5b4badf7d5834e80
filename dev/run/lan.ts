import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import loopbackConfig from '@/firebase.dev.json';
import { SetupError } from '@/scripts/support/command';
import { fromRoot } from '@/scripts/support/paths';

type EmulatorConfig = typeof loopbackConfig;

/** The adapters of containers, virtual machines and VPNs, which a phone on the Wi-Fi can't reach. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|u?tun|tap|wg|tailscale)/i;

export function lanAddress(interfaces = networkInterfaces()): string {
  const found = Object.entries(interfaces)
    .flatMap(([name, entries]) => (VIRTUAL.test(name) ? [] : entries))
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

/** Expo would choose an address by itself, and the sign-in stand-in returns only to ours. */
export function expoHostEnv(): Record<string, string | undefined> {
  return isOpenToLan() ? { REACT_NATIVE_PACKAGER_HOSTNAME: process.env.EXPO_PUBLIC_DEV_HOST } : {};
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
