import { createHmac, randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { statePath } from '@/dev/stateFolder';
import { type MediaKind, parseMediaKey } from '@/domain/media/media';
import type { Clock } from '@/domain/time';
import type { StoredMedia } from '@/functions/src/core/services';

/** Kept beside each file, and written last: a file with no record has not fully arrived. */
export interface FileRecord {
  media: StoredMedia;
  /** Signs this file's URLs. */
  secret: string;
}

const RECORD = '.json';

export function pathOf(key: string): string {
  if (!parseMediaKey(key)) throw new Error(`"${key}" is not a media key.`);
  return statePath('media', key);
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function readRecord(key: string): Promise<FileRecord | null> {
  const text = await readFile(pathOf(key) + RECORD, 'utf8').catch(nullIfMissing);
  return text === null ? null : (JSON.parse(text) as FileRecord);
}

export async function storedKeys(ownerId = ''): Promise<string[]> {
  const names = (await readdir(statePath('media', ownerId), { recursive: true }).catch(nullIfMissing)) ?? [];
  return names
    .filter((name) => name.endsWith(RECORD))
    .map((name) => path.posix.join(ownerId, ...name.slice(0, -RECORD.length).split(path.sep)));
}

export async function deleteFile(key: string): Promise<void> {
  await rm(pathOf(key), { force: true });
  await rm(pathOf(key) + RECORD, { force: true });
}

/** Resolves to the new file's key. Content that breaks off leaves nothing behind. */
export async function saveFile(
  clock: Clock,
  { ownerId, kind, mimeType }: { ownerId: string; kind: MediaKind; mimeType: string },
  content: AsyncIterable<Uint8Array>,
): Promise<string> {
  const key = `${ownerId}/${kind}/${randomBytes(16).toString('hex')}`;
  const file = pathOf(key);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content).catch(async (error: unknown) => {
    await deleteFile(key);
    throw error;
  });
  const record: FileRecord = {
    media: { key, kind, mimeType, bytes: (await stat(file)).size, uploadedAt: clock.now() },
    secret: randomBytes(32).toString('hex'),
  };
  await writeFile(`${file}.new`, JSON.stringify(record));
  await rename(`${file}.new`, file + RECORD);
  return key;
}

export function signatureOf({ secret }: FileRecord, expiresAt: number): string {
  return createHmac('sha256', secret).update(String(expiresAt)).digest('hex');
}
