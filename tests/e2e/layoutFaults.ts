import type { Page } from '@playwright/test';

/** What sticks out of the window sideways, and what is too small for a thumb. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TARGET_POINTS = 44;
    const CONTROLS = 'a, button, input, textarea, [role=tab], [role=switch], [role=checkbox], [role=radio]';

    const visible = (selector: string) =>
      [...document.body.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
      );

    function fitsThumb(element: Element) {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) >= TARGET_POINTS;
    }

    /** WCAG's two exceptions apply: a link in a sentence, and one with a large enough twin, as a name has its avatar. */
    function isTooSmall(element: Element) {
      if (getComputedStyle(element).display === 'inline') return false;
      const twins = element.parentElement!.querySelectorAll(`:scope > [href="${element.getAttribute('href')}"]`);
      return ![element, ...twins].some(fitsThumb);
    }

    const isInRail = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isInRail(element.parentElement));

    function sticksOut(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInRail(element.parentElement);
    }

    const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
    const small = visible(CONTROLS).filter(isTooSmall);
    // Every text has a `dir`.
    const outside = visible(`${CONTROLS}, [dir]`).filter(sticksOut);
    return [
      ...small.map((element) => `Too small: ${nameOf(element)}`),
      ...outside.map((element) => `Sticks out: ${nameOf(element)}`),
      ...(document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : []),
    ];
  });
}
