import { type RefObject, startTransition, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { chooseRows, FAR, type Place, shiftOf, stackUp } from './places';
import { type ListProps, SCREENS_BEFORE_END } from './props';

/** The list looks again once it has scrolled this share of a screen. */
const STEP = 0.2;

interface Options extends Pick<ListProps<unknown>, 'onScrolledTo' | 'onEndReached'> {
  keys: readonly string[];
  /** Stands for a row that has never been drawn. */
  rowHeight: number;
  /** Whether what is being read stays put when rows come or go above it. */
  holdsPlace: boolean;
}

interface DrawnRows {
  /** For the element that scrolls. Its one child holds everything. */
  frame: RefObject<HTMLDivElement | null>;
  /** For the rows' parent. Each row has its index in `data-row`. */
  body: RefObject<HTMLDivElement | null>;
  drawn: ReadonlySet<string>;
  heightOf(key: string): number;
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

/** Follows a list's scroll and size to say which rows exist in the page, and how much room the others take. */
export function useDrawnRows({ keys, rowHeight, holdsPlace, onScrolledTo, onEndReached }: Options): DrawnRows {
  const frame = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const [{ drawn, urgent }, setDrawing] = useState({ drawn: new Set<string>(), urgent: false });
  const [heights] = useState(() => new Map<string, number>());
  const measures = useRef<Measures>({ keys: [], places: [], screen: 0, length: 0 });
  const { current: last } = useRef({ offset: 0, lookedAt: 0, asked: drawn, countAtEnd: 0, sought: '' });
  const heightOf = (key: string): number => heights.get(key) ?? rowHeight;
  const keyOf = (row: HTMLElement | null | undefined): string | undefined => keys[Number(row?.dataset.row)];

  function look(offset: number, heading = 0): void {
    const { places, screen, length } = measures.current;
    last.offset = last.lookedAt = offset;
    const next = chooseRows(places, { offset, screen }, { drawn, asked: last.asked, heading });
    if (next) {
      // The row with the focus stays, or the keyboard would lose its place.
      const focused = keyOf(body.current?.querySelector<HTMLElement>(':scope > :focus-within'));
      last.asked = new Set(next.keys.concat(focused ?? []));
      const draw = (): void => setDrawing({ drawn: last.asked, urgent: next.urgent });
      if (next.urgent) return draw();
      startTransition(draw);
    }

    if (length - offset - screen > (heading > 0 ? FAR : SCREENS_BEFORE_END) * screen) return;
    if (keys.length > 0 && keys.length !== last.countAtEnd) onEndReached?.();
    last.countAtEnd = keys.length;
  }

  function measure(): void {
    const scroller = frame.current;
    // A tab that is not showing has no size.
    if (!scroller?.clientHeight || !body.current) return;
    for (const row of body.current.children as HTMLCollectionOf<HTMLElement>) {
      const key = keyOf(row);
      if (key !== undefined) heights.set(key, row.getBoundingClientRect().height);
    }
    const before = measures.current;
    const places = stackUp(keys, body.current.offsetTop, heightOf);
    const { clientHeight: screen, scrollHeight: length, scrollTop } = scroller;
    measures.current = { keys, places, screen, length };

    if (holdsPlace || keys === before.keys) {
      // When a list shrinks while its end is showing, the browser has already pulled it back.
      const offset = last.offset > length - screen ? last.offset : scrollTop;
      const shift = shiftOf(before.places, places, { offset, screen }, last.sought);
      if (Math.abs(shift) >= 1) scroller.scrollTop = offset + shift;
    }
    look(scroller.scrollTop);
  }

  // What may leave a hole is measured before it is painted. Rows drawn ahead wait for the frame's own layout.
  useLayoutEffect(() => {
    if (urgent || keys !== measures.current.keys) measure();
  });

  const onResize = useEffectEvent(measure);
  const onScroll = useEffectEvent((offset: number) => {
    onScrolledTo?.(offset);
    last.offset = offset;
    const moved = offset - last.lookedAt;
    if (Math.abs(moved) >= STEP * measures.current.screen) look(offset, moved);
  });
  useEffect(() => {
    const scroller = frame.current;
    if (!scroller) return;
    const observer = new ResizeObserver(() => onResize());
    for (const element of [scroller, ...scroller.children]) observer.observe(element);
    // React's `onScroll` would walk the whole tree of components once more in every frame.
    scroller.onscroll = () => onScroll(scroller.scrollTop);
    return () => observer.disconnect();
  }, []);

  function scrollTo(offset: number): void {
    frame.current?.scrollTo(0, offset);
    look(frame.current?.scrollTop ?? 0);
  }

  function scrollToRow(index: number, viewPosition: number): void {
    const { places, screen } = measures.current;
    const { key = '', top = 0, bottom = 0 } = places[index] ?? {};
    // It is the one to hold still, however tall those above it turn out to be.
    last.sought = key;
    scrollTo(top - viewPosition * (screen - (bottom - top)));
  }

  return { frame, body, drawn, heightOf, scrollTo, scrollToRow };
}
