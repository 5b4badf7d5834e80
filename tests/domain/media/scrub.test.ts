import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { samplePath } from '@/dev/harness/media';
import { piecesOf } from '@/domain/media/scrub/bytes';
import { planScrub } from '@/domain/media/scrub/planScrub';
import { Refusal } from '@/domain/refusal';

const POSITION = '+10.1234+020.5678/';

const sample = (name: string) => readFileSync(samplePath(`checks/${name}`));
const sourceOf = (file: Buffer) => ({ size: file.length, read: async (at, length) => file.subarray(at, at + length) });

async function scrub(file: Buffer) {
  const copy = Buffer.from(file);
  for (const blank of (await planScrub(sourceOf(file))).blanks)
    Buffer.concat([...piecesOf(blank)]).copy(copy, blank.start);
  return copy;
}

function box(type: string, body: string, size = 8 + body.length) {
  const bytes = Buffer.from(`....${type}${body}`, 'latin1');
  bytes.writeUInt32BE(size);
  return bytes;
}

function boxIn(file: Buffer, type: string) {
  const start = file.indexOf(type) - 4;
  return { start, bytes: file.subarray(start, start + file.readUInt32BE(start)) };
}

test.each([
  ['rotated-gps.mp4', 'loci', 'video/mp4'],
  ['xyz-gps.mov', '©xyz', 'video/quicktime'],
  ['apple-gps.mov', 'location.ISO6709', 'video/quicktime'],
  ['track-gps.mp4', 'tx3g', 'video/mp4'],
  ['streamed-gps.webm', 'LOCATION', 'video/webm'],
])('%s loses its %s', async (name, carrier, mimeType) => {
  const file = sample(name);
  const clean = await scrub(file);
  for (const secret of [carrier, POSITION]) {
    expect([file, clean].map((bytes) => bytes.includes(secret, 0, 'latin1'))).toEqual([true, false]);
  }
  expect((await planScrub(sourceOf(file))).mimeType).toBe(mimeType);
  expect(await scrub(clean)).toEqual(clean);
});

test.each(['rotated-gps.mp4', 'apple-gps.mov'])('%s keeps its frames, tables and rotation in place', async (name) => {
  const clean = await scrub(sample(name));
  for (const type of ['mdat', 'stbl', 'tkhd']) expect(boxIn(clean, type)).toEqual(boxIn(sample(name), type));
});

test('blanking a data track touches none of the frames around its samples', async () => {
  const withoutZeros = (file: Buffer) => boxIn(file, 'mdat').bytes.subarray(8).filter(Boolean);
  expect(withoutZeros(await scrub(sample('track-gps.mp4')))).toEqual(withoutZeros(sample('rotated-gps.mp4')));
});

test.each([
  ['XMP', box('uuid', `0123456789abcdef<exif:GPSLatitude>${POSITION}`)],
  ['a maker’s own box', box('sefd', POSITION)],
  ['stale tags in padding', box('free', POSITION.padStart(200_000))],
  ['a box that runs to the end', box('meta', POSITION, 0)],
  ['a box with a 64-bit size', box('udta', `\0\0\0\0\0\0\0\x22${POSITION}`, 1)],
  ['a trailer that is no box', Buffer.from(`trailer ${POSITION}`)],
])('an MP4 loses %s', async (_, extra) => {
  expect((await scrub(Buffer.concat([sample('long-16s.mp4'), extra]))).includes(POSITION)).toBe(false);
});

test('a 200 MB video is planned from a few small reads', async () => {
  const file = sample('apple-gps.mov');
  const head = Buffer.concat([file.subarray(0, boxIn(file, 'mdat').start), box('mdat', '', 0), Buffer.alloc(70_000)]);
  const read = jest.fn(sourceOf(head).read);
  await planScrub({ size: 200e6, read });
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(200_000);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'can’t be read'],
  ['a cut-off MP4', sample('corrupt.mp4'), 'can’t be read'],
  ['an MP4 that lacks its last frames', sample('long-16s.mp4').subarray(0, -50), 'can’t be read'],
  ['an AVI', Buffer.from('RIFF\x10\0\0\0AVI LIST........'), 'MP4, MOV or WebM'],
  ['Matroska with a data track', sample('track-gps.mkv'), 'data track'],
])('%s is refused', async (_, file, message) => {
  await expect(scrub(file)).rejects.toThrow(message);
});

test('a damaged file is refused or planned within its bounds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('track-gps.mp4', 'apple-gps.mov', 'streamed-gps.webm'),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 40 }),
      async (name, damage) => {
        const file = sample(name);
        for (const [at, byte] of damage) file[at % file.length] = byte;
        const outcome = await planScrub(sourceOf(file)).catch((error) => error);
        return (
          outcome instanceof Refusal ||
          outcome.blanks.every(({ start, end, header }) => start + header.length <= end && end <= file.length)
        );
      },
    ),
  ));
