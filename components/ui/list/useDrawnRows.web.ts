import { type RefObject, startTransition, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { type Place, placesBetween, stackUp } from './places';

/** Rows are drawn this many screens beyond each edge. */
const SCREENS_AROUND = 1;
/** The list looks again once it has scrolled this many points. */
const STEP = 100;

interface Options {
  keys: readonly string[];
  /** Stands for a row that has never been drawn. */
  rowHeight: number;
  /** Whether what is being read stays put when rows come or go above it. */
  holdsPlace: boolean;
  /** Told how many screens lie below the one that shows, whenever that one is complete. */
  onFilled(screensBelow: number): void;
}

interface DrawnRows {
  /** For the element that scrolls. Its one child holds everything. */
  frame: RefObject<HTMLDivElement | null>;
  /** For the rows' parent. Each row has its index in `data-row`. */
  body: RefObject<HTMLDivElement | null>;
  drawn: ReadonlySet<string>;
  heightOf(key: string): number;
  scrolled(offset: number): void;
  scrollTo(offset: number): void;
  scrollToRow(index: number, viewPosition: number): void;
}

interface Measures {
  keys: readonly string[];
  places: Place[];
  /** The heights of the frame and of all that scrolls in it. */
  screen: number;
  length: number;
}

/** Decides which rows of a list exist in the page, and remembers how much room the others take. */
export function useDrawnRows({ keys, rowHeight, holdsPlace, onFilled }: Options): DrawnRows {
  const frame = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const [heights] = useState(() => new Map<string, number>());
  const measures = useRef<Measures>({ keys, places: [], screen: 0, length: 0 });
  const scroll = useRef({ offset: 0, lookedAt: 0, wanted: drawn });
  /** The row last scrolled to. It is the one to hold still, however tall those above it turn out to be. */
  const sought = useRef<string>(undefined);
  const heightOf = (key: string): number => heights.get(key) ?? rowHeight;
  const keyOf = (row: HTMLElement | null | undefined): string | undefined => keys[Number(row?.dataset.row)];

  /** Rows that show are drawn at once, and those around them when there is time. */
  function chooseRows(offset: number): void {
    const { places, screen, length } = measures.current;
    const near = placesBetween(places, offset - SCREENS_AROUND * screen, offset + (1 + SCREENS_AROUND) * screen);
    const showing = placesBetween(near, offset, offset + screen).map(({ key }) => key);
    const filled = showing.every((key) => drawn.has(key));
    const wanted = new Set(
      near.map(({ key }) => key).filter((key) => filled || drawn.has(key) || showing.includes(key)),
    );
    // Or the keyboard would lose its place when the row scrolls away.
    const focused = keyOf(body.current?.querySelector<HTMLElement>(':scope > :focus-within'));
    if (focused !== undefined) wanted.add(focused);

    const asked = scroll.current.wanted;
    scroll.current = { offset, lookedAt: offset, wanted };
    if (!filled) return setDrawn(wanted);
    if (wanted.size !== asked.size || [...wanted].some((key) => !asked.has(key)))
      startTransition(() => setDrawn(wanted));
    onFilled((length - offset - screen) / screen);
  }

  /** How far the row being read has moved. While the top of the list shows, rows that arrive there should be seen. */
  function shiftSince(before: Measures, places: Place[], offset: number): number {
    if (offset <= (before.places[0]?.top ?? 0) || (!holdsPlace && keys !== before.keys)) return 0;
    const showing = placesBetween(before.places, offset, offset + before.screen);
    for (const { key, top } of [...showing.filter(({ key }) => key === sought.current), ...showing]) {
      const now = places.find((place) => place.key === key);
      if (now) return now.top - top;
    }
    return 0;
  }

  function measure(): void {
    const scroller = frame.current;
    // A tab that is not showing has no size.
    if (!scroller?.clientHeight || !body.current) return void (measures.current.length = 0);
    for (const row of body.current.children as HTMLCollectionOf<HTMLElement>) {
      const key = keyOf(row);
      if (key !== undefined) heights.set(key, row.getBoundingClientRect().height);
    }
    const places = stackUp(keys, body.current.offsetTop, heightOf);
    const { clientHeight: screen, scrollHeight: length, scrollTop } = scroller;
    // When a list shrinks while its end is showing, the browser has already pulled it back.
    const offset = scroll.current.offset > length - screen ? scroll.current.offset : scrollTop;
    const shift = shiftSince(measures.current, places, offset);
    if (Math.abs(shift) >= 1) scroller.scrollTop = offset + shift;
    measures.current = { keys, places, screen, length };
    chooseRows(scroller.scrollTop);
  }

  useLayoutEffect(measure);

  const onResize = useEffectEvent(() => {
    const { screen, length } = measures.current;
    if (frame.current?.clientHeight !== screen || frame.current.scrollHeight !== length || length === screen) measure();
  });
  useEffect(() => {
    const observer = new ResizeObserver(() => onResize());
    for (const element of [frame.current, frame.current?.firstElementChild]) if (element) observer.observe(element);
    return () => observer.disconnect();
  }, []);

  function scrollTo(offset: number): void {
    frame.current?.scrollTo(0, offset);
    chooseRows(frame.current?.scrollTop ?? 0);
  }

  return {
    frame,
    body,
    drawn,
    heightOf,
    scrollTo,
    scrollToRow(index, viewPosition) {
      const { places, screen } = measures.current;
      const { key, top = 0, bottom = 0 } = places[index] ?? {};
      sought.current = key;
      scrollTo(top - viewPosition * (screen - (bottom - top)));
    },
    scrolled(offset) {
      scroll.current.offset = offset;
      if (Math.abs(offset - scroll.current.lookedAt) >= STEP) chooseRows(offset);
    },
  };
}
