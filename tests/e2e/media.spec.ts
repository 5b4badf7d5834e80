import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pathOf, storedKeys } from '@/dev/media/disk';

import { expect, goOffline, goOnline, test } from './fixtures';
import { button } from './locators';
import { pickFromLibrary, shareStory, storiesOf } from './storySteps';

/** How the browser draws a stored file. The test files are red above blue when upright. */
function drawn(page: Page, url: string, mediaType: string) {
  return page.evaluate(
    async ([src, type]) => {
      const element = document.createElement(type === 'photo' ? 'img' : 'video');
      await new Promise((resolve, reject) => {
        Object.assign(element, { onload: resolve, onseeked: resolve, onerror: reject });
        Object.assign(element, { crossOrigin: 'anonymous', src, currentTime: 0.1 });
      });
      const bitmap = await createImageBitmap(element);
      const canvas = new OffscreenCanvas(4, 4).getContext('2d')!;
      canvas.drawImage(bitmap, 0, 0, 4, 4);
      const colourAt = (x: number, y: number) => (canvas.getImageData(x, y, 1, 1).data[0] > 128 ? 'red' : 'blue');
      return { shape: bitmap.width / bitmap.height, topRight: colourAt(3, 0), bottomLeft: colourAt(0, 3) };
    },
    [url, mediaType],
  );
}

test('stored photos and videos hold no position, and stay upright @media', async ({ server, member, open }) => {
  const person = await member();
  const page = await open(person);
  const samples = ['rotated-gps.jpg', 'rotated-gps.mp4', 'apple-gps.mov', 'streamed-gps.webm'];
  for (const sample of samples) await shareStory(page, `checks/${sample}`);

  const stories = await storiesOf(server, person);
  expect(stories.map(({ durationSec }) => durationSec)).toEqual([null, 3, 3, 3]);
  for (const { mediaKey, mediaType, expiresAt } of stories) {
    const stored = readFileSync(pathOf(mediaKey));
    expect(stored.toString('latin1')).not.toMatch(/Exif|10\.1234|loci|location/i);
    const url = await server.media!.urlFor(mediaKey, expiresAt);
    expect(await drawn(page, url, mediaType)).toEqual({
      shape: mediaType === 'photo' ? 1 : 9 / 16,
      topRight: 'red',
      bottomLeft: 'blue',
    });
  }
});

test('bad files are refused before any upload, and a failed upload is retried with the same file @media', async ({
  server,
  member,
  open,
}) => {
  const person = await member();
  const page = await open(person, '/story/new');
  const made = (name: string, mimeType: string, bytes: number) => ({ name, mimeType, buffer: Buffer.alloc(bytes, 7) });
  const refusals = [
    ['checks/long-16s.mp4', 'That video is 16 seconds long. The limit is 15 seconds'],
    ['checks/corrupt.mp4', 'That video can’t be read'],
    [made('broken.jpg', 'image/jpeg', 500), 'That photo can’t be read'],
    [made('notes.pdf', 'application/pdf', 500), 'That file can’t be opened. Choose a photo or a video.'],
  ] as const;
  for (const [file, message] of refusals) {
    await pickFromLibrary(page, file);
    await expect(page.getByText(message)).toBeVisible();
  }

  await pickFromLibrary(page, 'photos/buns.jpg');
  await goOffline(page);
  await button(page, 'Share to your Story').click();
  await expect(page.getByText('Uploads need a connection')).toBeVisible();
  expect(await storedKeys(person.id)).toEqual([]);

  await goOnline(page);
  await button(page, 'Try again').click();
  await expect(page.getByRole('link', { name: 'View your Story' })).toBeVisible();
  expect((await storiesOf(server, person)).map(({ mediaKey }) => mediaKey)).toEqual(await storedKeys(person.id));
});

test('a refused camera turns capture off with a way to settings, and the library still works @media', async ({
  member,
  open,
}) => {
  // Granting one permission denies all the others.
  const page = await open(await member(), '/story/new', { permissions: ['geolocation'] });
  await expect(button(page, 'Take a photo')).toBeDisabled();
  await expect(button(page, 'Record a video')).toBeDisabled();
  await button(page, 'Open settings').click();
  await expect(page.getByText('Set the camera to Allow')).toBeVisible();
  await button(page, 'Done').click();

  await pickFromLibrary(page, 'photos/moon.jpg');
  await expect(button(page, 'Share to your Story')).toBeVisible();
});
