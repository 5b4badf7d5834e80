/** In screens. At rest, and behind a scroll, rows this close are drawn. */
const AROUND = 0.5;
/** A scroll that has less than `NEAR` drawn ahead of it gets all up to `FAR`: ten rows cost far less than ten times one. */
const NEAR = 1.5;
export const FAR = 4;

/** A row, and how far its edges are from the top of all that scrolls. */
export interface Place {
  key: string;
  top: number;
  bottom: number;
}

/** The part of a list that its frame shows. */
export interface Viewport {
  offset: number;
  screen: number;
}

export function stackUp(keys: readonly string[], start: number, heightOf: (key: string) => number): Place[] {
  let edge = start;
  return keys.map((key) => ({ key, top: edge, bottom: (edge += heightOf(key)) }));
}

/** The rows that show, with those up to so many screens above and below. */
function within(places: readonly Place[], { offset, screen }: Viewport, above: number, below = above): Place[] {
  return places.filter(({ top, bottom }) => bottom > offset - above * screen && top < offset + (1 + below) * screen);
}

interface Drawing {
  drawn: ReadonlySet<string>;
  /** What will be drawn once React gets to it. */
  asked: ReadonlySet<string>;
  /** Positive during a scroll down, negative during one up, and otherwise 0. */
  heading: number;
}

/** The rows to draw next, or null if those asked for will do. It is `urgent` when a row that shows is missing. */
export function chooseRows(
  places: readonly Place[],
  viewport: Viewport,
  { drawn, asked, heading }: Drawing,
): { keys: string[]; urgent: boolean } | null {
  const reach = within(places, viewport, FAR);
  const keysWithin = (above: number, below = above): string[] =>
    within(reach, viewport, above, below).map(({ key }) => key);
  const ahead = (screens: number): string[] =>
    keysWithin(heading < 0 ? screens : AROUND, heading > 0 ? screens : AROUND);

  const showing = keysWithin(0);
  const urgent = showing.some((key) => !drawn.has(key));
  const needed = urgent ? showing : ahead(NEAR);
  if (!urgent && needed.every((key) => asked.has(key))) return null;
  if (heading !== 0 && showing.some((key) => drawn.has(key))) return { keys: ahead(FAR), urgent };

  // At first, and after a jump, what shows comes alone, so that it comes soon.
  const kept = keysWithin(FAR).filter((key) => (urgent ? drawn : asked).has(key));
  return { keys: [...kept, ...needed], urgent };
}

/**
 * How far the rows being read have moved: the first of them that is left, or `favoured` if that is among them. It is 0
 * while the top of the list shows, since rows that arrive there should be seen.
 */
export function shiftOf(
  before: readonly Place[],
  after: readonly Place[],
  viewport: Viewport,
  favoured?: string,
): number {
  if (viewport.offset <= (before[0]?.top ?? 0)) return 0;
  const showing = within(before, viewport, 0);
  for (const { key, top } of [...showing.filter(({ key }) => key === favoured), ...showing]) {
    const now = after.find((place) => place.key === key);
    if (now) return now.top - top;
  }
  return 0;
}
