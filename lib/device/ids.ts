import { randomUUID } from 'expo-crypto';

/** A new document id: 32 letters and digits. */
export function newId(): string {
  return randomUUID().replaceAll('-', '');
}
