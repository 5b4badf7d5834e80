import { addChirp } from '@/dev/harness/chirps';
import { publishArticle, setOutage } from '@/dev/publishers/controls';

import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures';

// Each test has a part of the world to itself, away from the sample community.
const DUNDEE = { townId: 2650752, lat: 56.46913, lng: -2.97489 };
const at = (latitude, longitude) => ({ permissions: ['geolocation'], geolocation: { latitude, longitude } });
const item = (page, text) => page.getByTestId('local-item').filter({ hasText: text });

async function pickTown(page, typed, name) {
  await page.getByRole('searchbox', { name: 'Town or city' }).fill(typed);
  await page.getByRole('button', { name, exact: true }).click();
}

test('check 12: with the news sources down, Local shows saved news and still loads Chirps @news', async ({
  server,
  member,
  open,
}) => {
  const reader = await member();
  await publishArticle({ title: 'Jute museum unveils a restored steam loom', point: DUNDEE });
  await setOutage(true);
  try {
    await addChirp(server, { authorId: reader.id, text: 'Ice on the footbridge', townId: DUNDEE.townId });
    const page = await open(reader, '/local', at(56.4, -3.43));

    await expect(page.getByText('News temporarily unavailable')).toBeVisible();
    await expect(item(page, 'restored steam loom')).toContainText('Dundee · 29 km away');
    await expect(item(page, 'Ice on the footbridge')).toContainText('Dundee · 29 km away');
  } finally {
    await setOutage(false);
  }
});

test('a report goes from Compose to Local, also when written offline @news', async ({ member, open }) => {
  const page = await open(await member(), '/local', at(52.63217, 1.29541));
  async function report(text) {
    await page.getByRole('link', { name: 'Report something' }).click();
    await expect(page.getByRole('button', { name: /^Norwich, .* Change town$/ })).toBeVisible();
    await page.getByRole('textbox', { name: 'Chirp text' }).fill(text);
    await page.getByRole('button', { name: 'Post', exact: true }).click();
    await expect(item(page, text)).toContainText('Norwich · In town');
  }

  await expect(page.getByText('All quiet around Norwich')).toBeVisible();
  await report('Swans on the ring road');
  await goOffline(page);
  await page.reload();
  await report('Market lights are out');
  await goOnline(page);

  const neighbour = await open(await member(), '/local');
  await pickTown(neighbour, 'cromer uk', 'Cromer, England, United Kingdom');
  await expect(async () => {
    await neighbour.getByRole('button', { name: 'Refresh' }).click();
    await expect(neighbour.getByTestId('local-item')).toHaveText([/Market lights/, /Swans/], { timeout: 1000 });
  }).toPass();
  await expect(item(neighbour, 'Swans')).toContainText('Norwich · 34 km away');
});

test('Local and its picker are accessible, and its items are there offline @news @a11y', async ({ member, open }) => {
  const page = await open(await member(), '/local');
  await expect(page.getByText('Location is off for Wrenwire')).toBeVisible();
  await expectAccessible(page);
  await pickTown(page, 'Bath', 'Bath, England, United Kingdom');
  await expect(page.getByTestId('local-item').first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Within 50 km of/i }).click();
  await page.getByRole('searchbox').fill('Springfield');
  await expect(page.getByRole('button', { name: 'Springfield, Illinois, United States' })).toBeVisible();
  await expectAccessible(page);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline — showing saved items').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('local-item').first()).toContainText(/In town|km\saway/);
});
