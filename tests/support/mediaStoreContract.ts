import { randomBytes } from 'node:crypto';

import { MAX_MEDIA_BYTES } from '@/domain/media/limits';
import { isOwnMediaKey, MEDIA_KINDS, PRIVATE_MEDIA_KINDS } from '@/domain/media/media';
import type { ServerMediaStore } from '@/functions/src/core/services';
import type { MediaStore } from '@/lib/services/mediaStore';

interface Adapter {
  server: ServerMediaStore;
  /** The app's half, signed in as a new person. */
  newDevice(): Promise<{ uid: string; store: MediaStore }>;
}

const CONTENT = randomBytes(200_000);

function aFile(content = CONTENT) {
  const mimeType = 'image/jpeg';
  return { uri: URL.createObjectURL(new Blob([content], { type: mimeType })), mimeType, bytes: content.length };
}

const download = async (url: string, init?: RequestInit) => Buffer.from(await (await fetch(url, init)).arrayBuffer());
const serves = async (url: string) => CONTENT.equals(await download(url));

/** Defines the MediaStore. Call it in a test file with any adapter's two halves. */
export function testMediaStoreContract(connect: () => Adapter) {
  let server: ServerMediaStore;
  let owner: Awaited<ReturnType<Adapter['newDevice']>>;
  let other: typeof owner;
  beforeEach(async () => {
    const adapter = connect();
    server = adapter.server;
    [owner, other] = await Promise.all([adapter.newDevice(), adapter.newDevice()]);
  });

  async function listed(filter: Parameters<ServerMediaStore['list']>[0]) {
    const keys: string[] = [];
    for await (const { key } of server.list(filter)) keys.push(key);
    return keys;
  }

  test.each(MEDIA_KINDS)('an upload of kind %s gets a key of its own, and comes back unchanged', async (kind) => {
    const shares: number[] = [];
    const key = await owner.store.upload(aFile(), kind, { onProgress: (share) => shares.push(share) });
    expect(isOwnMediaKey(key, owner.uid, kind)).toBe(true);
    expect(await owner.store.upload(aFile(), kind)).not.toBe(key);
    expect(shares.at(-1)).toBe(1);
    expect(await server.describe(key)).toMatchObject({ key, kind, bytes: CONTENT.length, mimeType: 'image/jpeg' });
    expect(await serves(await owner.store.urlFor(key))).toBe(true);
  });

  test('anyone can load a public file, whole or by range', async () => {
    const url = await other.store.urlFor(await owner.store.upload(aFile(), 'reel'));
    expect(await serves(url)).toBe(true);
    expect(await download(url, { headers: { Range: 'bytes=10-19' } })).toEqual(CONTENT.subarray(10, 20));
  });

  test.each(PRIVATE_MEDIA_KINDS)('others load a %s file only by the server’s URL, until it expires', async (kind) => {
    const key = await owner.store.upload(aFile(), kind);
    await expect(other.store.urlFor(key)).rejects.toThrow();
    const url = await server.urlFor(key, Date.now() + 60_000);
    expect(await serves(url)).toBe(true);
    expect(await serves(url.split('?')[0])).toBe(false);
    expect(await serves(await server.urlFor(key, Date.now()))).toBe(false);
  });

  test('only the owner or the server removes a file, and removing twice succeeds', async () => {
    for (const remover of [owner.store, server]) {
      const key = await owner.store.upload(aFile(), 'avatar');
      const url = await owner.store.urlFor(key);
      await expect(other.store.remove(key)).rejects.toThrow();
      expect(await server.describe(key)).not.toBeNull();

      await remover.remove(key);
      await remover.remove(key);
      expect([await server.describe(key), await serves(url)]).toEqual([null, false]);
    }
  });

  test('a cancelled or oversized upload rejects, and stores nothing', async () => {
    await expect(owner.store.upload(aFile(), 'chat', { signal: AbortSignal.abort() })).rejects.toThrow();
    await expect(owner.store.upload(aFile(Buffer.alloc(MAX_MEDIA_BYTES.avatar + 1)), 'avatar')).rejects.toThrow();
    expect(await listed({ ownerId: owner.uid })).toEqual([]);
  });

  test('files are listed by owner, and by a span of time that includes its start but not its end', async () => {
    const [key] = await Promise.all([owner, other].map(({ store }) => store.upload(aFile(), 'story')));
    const { uploadedAt } = (await server.describe(key))!;
    expect(await listed({ ownerId: owner.uid })).toEqual([key]);
    expect(await listed({ uploadedFrom: uploadedAt, uploadedBefore: uploadedAt + 1 })).toContain(key);
    expect(await listed({ uploadedBefore: uploadedAt })).not.toContain(key);
    expect(await listed({ uploadedFrom: uploadedAt + 1 })).not.toContain(key);
  });
}
