/** A row, and how far its edges are from the top of all that scrolls. */
export interface Place {
  key: string;
  top: number;
  bottom: number;
}

export function stackUp(keys: readonly string[], start: number, heightOf: (key: string) => number): Place[] {
  let edge = start;
  return keys.map((key) => ({ key, top: edge, bottom: (edge += heightOf(key)) }));
}

export function placesBetween(places: readonly Place[], from: number, to: number): Place[] {
  return places.filter(({ top, bottom }) => bottom > from && top < to);
}
