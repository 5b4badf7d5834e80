import { readFileSync } from 'node:fs';

import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';

import { samplePath } from '@/dev/harness/media';
import { ACCEPTED_TYPES, MAX_MEDIA_BYTES, type MediaPurpose } from '@/domain/media/limits';
import { pickMedia } from '@/lib/media/pickMedia';

const mockDisk = new Map<string, Buffer>();
let mockDecoded = { width: 720, height: 1280 };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), VideoExportPreset: {} }));
jest.mock('expo-file-system', () => ({
  FileMode: {},
  Paths: { cache: 'cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    const handle = {
      offset: 0,
      readBytes: (length) => mockDisk.get(uri)!.subarray(handle.offset, handle.offset + length),
      writeBytes(bytes) {
        mockDisk.get(uri)!.set(bytes, handle.offset);
        handle.offset += bytes.length;
      },
      close: () => undefined,
    };
    const copy = async (target) => mockDisk.set(target.uri, Buffer.from(mockDisk.get(uri)!));
    return { uri, extension: '.mp4', size: mockDisk.get(uri)?.length ?? 0, open: () => handle, copy };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const release = () => undefined;
  const context = (size) => ({
    release,
    resize: context,
    renderAsync: async () => ({ ...size, release, saveAsync: async () => ({ ...size, uri: 'redrawn.jpg' }) }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context(mockDecoded) } };
});

const clip = () => readFileSync(samplePath('checks/rotated-gps.mp4'));

function pick(purpose: MediaPurpose, asset: object | null, content = clip()) {
  mockDisk.set('picked', content);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: asset && [{ uri: 'picked', type: 'video', ...asset }] });
  return pickMedia(purpose, { from: 'library', types: ACCEPTED_TYPES[purpose] });
}

function playerFinds(fields: object) {
  jest.mocked(createVideoPlayer).mockReturnValueOnce({ ...createVideoPlayer(null), ...fields });
}

beforeEach(() => void (mockDecoded = { width: 720, height: 1280 }));

test('a phone’s lengths are in milliseconds, and a few frames over the limit pass', async () => {
  await expect(pick('reel', { duration: 75_000 })).rejects.toThrow('75 seconds long. The limit is 60');
  await expect(pick('story', { duration: 15_600 })).rejects.toThrow('16 seconds long. The limit is 15');
  for (const duration of [60_000, 60_040]) {
    playerFinds({ duration: duration / 1000 });
    expect(await pick('reel', { duration })).toMatchObject({ durationSec: 60 });
  }
});

test.each([null, 0, Infinity])('a length of %s is measured', async (duration) => {
  expect(await pick('reel', { duration })).toMatchObject({ durationSec: 5 });
  playerFinds({ duration: 75 });
  await expect(pick('reel', { duration })).rejects.toThrow('75 seconds long');
  playerFinds({ duration: 0 });
  await expect(pick('reel', { duration })).rejects.toThrow('can’t be read');
});

test('a video that the player can’t open is refused', async () => {
  playerFinds({ status: 'error' });
  await expect(pick('chat', { duration: 3000 })).rejects.toThrow('That video can’t be read');
});

test('chat takes 25 MB and not a byte more', async () => {
  const ofSize = (bytes: number) => Buffer.concat([clip()], bytes);
  expect(await pick('chat', {}, ofSize(MAX_MEDIA_BYTES.chat))).toMatchObject({ bytes: MAX_MEDIA_BYTES.chat });
  for (const type of ['video', 'image']) {
    await expect(pick('chat', { type }, ofSize(MAX_MEDIA_BYTES.chat + 1))).rejects.toThrow(
      '25.1 MB. The limit is 25 MB',
    );
  }
});

test.each(['chat', 'story', 'reel'] as const)('a %s video is a clean, upright copy', async (purpose) => {
  const video = (await pick(purpose, { duration: 3000, width: 1280, height: 720 }))!;
  expect(mockDisk.get(video.uri)!.includes('10.1234')).toBe(false);
  expect(mockDisk.get('picked')).toEqual(clip());
  expect(video).toMatchObject({ width: 720, height: 1280, thumbnail: { width: 405, height: 720 } });
});

test.each([
  ['avatar', [300, 300], [300, 300]],
  ['avatar', [3000, 4000], [384, 512]],
  ['chat', [8000, 2], [1920, 1]],
] as const)('a photo for %s of %j is redrawn at %j', async (purpose, [width, height], stored) => {
  mockDecoded = { width, height };
  const photo = await pick(purpose, { type: 'image' });
  expect(photo).toMatchObject({ uri: 'redrawn.jpg', mimeType: 'image/jpeg', width: stored[0], height: stored[1] });
});

test('the wrong kind of file is named, and backing out is no error', async () => {
  await expect(pick('reel', { type: 'image' })).rejects.toThrow('That’s a photo. Choose a video.');
  expect(await pick('story', null)).toBeNull();
});
