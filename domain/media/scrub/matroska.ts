import { unreadable } from '@/domain/media/limits';

import { type Blank, type ByteSource, numberAt, numberBytes } from './bytes';
import { dataTrackRefusal } from './mp4';

export const MATROSKA_MAGIC = 0x1a45dfa3;

const ID = {
  segment: 0x18538067,
  tracks: 0x1654ae6b,
  track: 0xae,
  trackType: 0x83,
  cluster: 0x1f43b675,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  void: 0xec,
};
const ENTERED = [ID.segment, ID.tracks, ID.track];
const BLANKED = [ID.tags, ID.attachments, ID.void];
const PICTURE_AND_SOUND = [1, 2];
const MAX_SIZE_BYTES = 8;

interface Element {
  id: number;
  bodyStart: number;
  /** Null for a segment or cluster that was written live, before its size was known. */
  end: number | null;
}

/** Ids and sizes give their own length, as the count of zeros before the first set bit. */
const lengthOf = (firstByte = 0): number => Math.clz32(firstByte) - 23;

async function elementAt(source: ByteSource, start: number): Promise<Element> {
  const header = await source.read(start, 4 + MAX_SIZE_BYTES);
  const idLength = lengthOf(header[0]);
  const sizeLength = lengthOf(header[idLength]);
  if (idLength > 4 || sizeLength > MAX_SIZE_BYTES) throw unreadable('video');

  const firstByteMask = 0xff >> sizeLength;
  const size = header.subarray(idLength, idLength + sizeLength).map((byte, at) => (at ? byte : byte & firstByteMask));
  const unknown = size.every((byte, at) => byte === (at ? 0xff : firstByteMask));
  const bodyStart = start + idLength + sizeLength;
  return {
    id: numberAt(header, 0, idLength),
    bodyStart,
    end: unknown ? null : bodyStart + numberAt(size, 0, sizeLength),
  };
}

function voidElement(start: number, end: number): Blank {
  const room = end - start - 1;
  const size = room > MAX_SIZE_BYTES ? [0x01, ...numberBytes(room - MAX_SIZE_BYTES, 7)] : [0x80 + room - 1];
  return { start, end, header: [ID.void, ...size] };
}

/** For WebM and Matroska. Tags can follow the last frame, so the walk goes to the end of the file. */
export async function scrubMatroska(source: ByteSource): Promise<Blank[]> {
  const blanks: Blank[] = [];
  let start = 0;
  while (start < source.size) {
    const { id, bodyStart, end } = await elementAt(source, start);
    if (ENTERED.includes(id) || (id === ID.cluster && end === null)) {
      start = bodyStart;
      continue;
    }
    if (end === null || end > source.size) throw unreadable('video');
    if (BLANKED.includes(id)) blanks.push(voidElement(start, end));
    if (id === ID.trackType && !PICTURE_AND_SOUND.includes(numberAt(await source.read(end - 1, 1), 0, 1))) {
      throw dataTrackRefusal();
    }
    start = end;
  }
  return blanks;
}
