function isTimestamp(value: object): value is { toMillis(): number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function withMillis(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (isTimestamp(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(withMillis);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withMillis(field)]));
}

/** A Firestore snapshot, from either SDK, as the plain value that `domain/` types describe: its id, and times in ms. */
export function fromStored<Value>(snapshot: { id: string; data(): object | undefined }): Value {
  return withMillis({ ...snapshot.data(), id: snapshot.id }) as Value;
}

/** Back from milliseconds to the exact timestamp. The SDKs' own `fromMillis` can be a microsecond out, which breaks a cursor. */
export function timestampParts(ms: number): [seconds: number, nanoseconds: number] {
  const micros = Math.round(ms * 1000);
  return [Math.floor(micros / 1e6), (micros % 1e6) * 1000];
}
