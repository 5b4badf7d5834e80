import type { FileChooser, Page } from '@playwright/test';

import { samplePath } from '@/dev/harness/media';
import type { Story } from '@/domain/stories/story';
import { readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

import { expect } from './fixtures';
import { button } from './locators';

/** `file` is a sample's name, or a file made by the test. */
export async function pickFromLibrary(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles(typeof file === 'string' ? samplePath(file) : file);
}

export async function shareStory(page: Page, sample: string) {
  await page.getByRole('link', { name: 'Add to your Story' }).click();
  await pickFromLibrary(page, sample);
  await button(page, 'Share to your Story').click();
  await expect(page.getByRole('link', { name: 'View your Story' })).toBeVisible();
}

export function storiesOf({ db }: ServerContext, author: { id: string }) {
  return readQuery<Story>(db.collection('stories').where('authorId', '==', author.id).orderBy('expiresAt'));
}
