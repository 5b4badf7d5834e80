import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const press = (page: Page, name: string) => button(page, name).click();

/** Screens that are behind the one in front stay in the page, so their text would match too. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
