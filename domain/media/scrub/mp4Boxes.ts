import { unreadable } from '@/domain/media/limits';

import { type Blank, type ByteSource, numberAt, numberBytes } from './bytes';

export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

const HEADER_BYTES = 8;
const FREE = [...'free'].map((letter) => letter.charCodeAt(0));

export function fourLetters(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** The boxes inside `parent`. Bytes at its end that form no box, such as a camera's trailer, come as one with no type. */
export async function boxesIn(source: ByteSource, parent: Pick<Box, 'bodyStart' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = parent.bodyStart;
  while (start + HEADER_BYTES <= parent.end) {
    const header = await source.read(start, 2 * HEADER_BYTES);
    // A size of 1 means that a 64-bit one follows the type, and 0 that the box runs to the end.
    const shortSize = numberAt(header, 0, 4);
    const bodyStart = start + (shortSize === 1 ? 2 : 1) * HEADER_BYTES;
    const end = shortSize === 0 ? parent.end : start + (shortSize === 1 ? numberAt(header, 8, 8) : shortSize);
    if (end < bodyStart || end > parent.end) return [...boxes, { type: '', start, bodyStart, end: parent.end }];
    boxes.push({ type: fourLetters(header, 4), start, bodyStart, end });
    start = end;
  }
  return boxes;
}

export async function findBox(source: ByteSource, parent: Box, ...path: string[]): Promise<Box | undefined> {
  let found: Box | undefined = parent;
  for (const type of path) found = found && (await boxesIn(source, found)).find((box) => box.type === type);
  return found;
}

export function bodyOf(source: ByteSource, box: Box | undefined): Promise<Uint8Array> {
  if (!box) throw unreadable('video');
  return source.read(box.bodyStart, box.end - box.bodyStart);
}

/** Turns a box into padding, which every player skips. */
export function blankBox({ start, end }: Box): Blank {
  return { start, end, header: [...numberBytes(end - start, 4), ...FREE] };
}
