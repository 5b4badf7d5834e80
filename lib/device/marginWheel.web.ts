import type { WheelEvent } from 'react';

function scrollerAround(element: Element | null): Element | null {
  if (!element || getComputedStyle(element).overflowY === 'auto') return element;
  return scrollerAround(element.parentElement);
}

/** For the view around a centred column: a wheel turned over the empty margins scrolls the column, as on any web page. */
export const marginWheelProps = {
  onWheel({ target, currentTarget, deltaY }: WheelEvent): void {
    if (target !== currentTarget) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    scrollerAround(document.elementFromPoint(left + width / 2, top + height / 2))?.scrollBy(0, deltaY);
  },
};
