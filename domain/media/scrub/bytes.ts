/** A file that is read a piece at a time. A read past the end comes back short. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A range to overwrite: `header`, then zeros up to `end`. Nothing moves, so every offset in the file stays right. */
export interface Blank {
  start: number;
  end: number;
  header: readonly number[];
}

const WINDOW_BYTES = 64 * 1024;

/** Serves small reads that lie close together from one read of the file. */
export function buffered(source: ByteSource): ByteSource {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return {
    size: source.size,
    async read(offset, length) {
      const end = Math.min(offset + length, source.size);
      if (offset < start || end > start + held.length) {
        held = await source.read(offset, Math.min(Math.max(length, WINDOW_BYTES), source.size - offset));
        start = offset;
      }
      return held.subarray(offset - start, end - start);
    },
  };
}

/** A big-endian unsigned number. */
export function numberAt(bytes: Uint8Array, offset: number, length: number): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

export function numberBytes(value: number, length: number): number[] {
  return Array.from({ length }, (_, index) => Math.floor(value / 256 ** (length - 1 - index)) % 256);
}

/** The bytes that a blank writes, in pieces small enough to hold. */
export function* piecesOf({ start, end, header }: Blank): Generator<Uint8Array<ArrayBuffer>> {
  for (let offset = start; offset < end; offset += WINDOW_BYTES) {
    const piece = new Uint8Array(Math.min(WINDOW_BYTES, end - offset));
    if (offset === start) piece.set(header);
    yield piece;
  }
}
