import { unreadable } from '@/domain/media/limits';

import { type Blank, type ByteSource, numberAt } from './bytes';
import { bodyOf, type Box, findBox } from './mp4Boxes';

/** The rows of a table whose count is at `countAt`, with the rows straight after. */
function rowsOf(body: Uint8Array, countAt: number, rowBytes: number): Uint8Array[] {
  const [count, first] = [numberAt(body, countAt, 4), countAt + 4];
  if (first + count * rowBytes > body.length) throw unreadable('video');
  return Array.from({ length: count }, (_, row) => body.subarray(first + row * rowBytes, first + (row + 1) * rowBytes));
}

const valueOf = (row: Uint8Array): number => numberAt(row, 0, row.length);

/** Blanks a track's samples, which lie in chunks between those of the picture and the sound. */
export async function blankSamples(source: ByteSource, track: Box): Promise<Blank[]> {
  const table = (type: string): Promise<Box | undefined> => findBox(source, track, 'mdia', 'minf', 'stbl', type);
  const longOffsets = await table('co64');
  const offsets = await bodyOf(source, longOffsets ?? (await table('stco')));
  const runs = rowsOf(await bodyOf(source, await table('stsc')), 4, 12);
  const sizeTable = await bodyOf(source, await table('stsz'));

  const samplesFromChunk = new Map(runs.map((run) => [numberAt(run, 0, 4), numberAt(run, 4, 4)]));
  const commonSize = numberAt(sizeTable, 4, 4);
  const sizes = commonSize === 0 ? rowsOf(sizeTable, 8, 4).map(valueOf) : [];

  let samples = 0;
  let firstSample = 0;
  return rowsOf(offsets, 4, longOffsets ? 8 : 4).map((row, index) => {
    firstSample += samples;
    samples = samplesFromChunk.get(index + 1) ?? samples;
    const bytes = sizes
      .slice(firstSample, firstSample + samples)
      .reduce((sum, size) => sum + size, commonSize * samples);
    return { start: valueOf(row), end: valueOf(row) + bytes, header: [] };
  });
}
