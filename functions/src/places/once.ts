/** Builds a value on first use, so that a function that never needs it pays nothing at its cold start. */
export function once<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
