import { gunzipSync, gzipSync } from 'node:zlib';

/** A document holds 1 MiB. */
export const MAX_PART_BYTES = 1_000_000;

/** State that would take thousands of reads to gather, as bytes that take a few. */
export const packJson = (value: unknown): Buffer => gzipSync(JSON.stringify(value));

/** Parts that each fit in a document. */
export function cutIntoParts(packed: Buffer): Buffer[] {
  const length = Math.ceil(packed.length / MAX_PART_BYTES);
  return Array.from({ length }, (_, index) => packed.subarray(index * MAX_PART_BYTES, (index + 1) * MAX_PART_BYTES));
}

export function unpackJson<Value>(parts: readonly Buffer[]): Value {
  return JSON.parse(gunzipSync(Buffer.concat(parts)).toString()) as Value;
}
