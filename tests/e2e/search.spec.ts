import { addChirp } from '@/dev/harness/chirps';
import { breakStory } from '@/dev/publishers/controls';
import { routes } from '@/domain/routes';
import { runCall, runJob } from '@/functions/src/core/run';

import { expect, expectAccessible, goOffline, test } from './fixtures';

test('a hashtag in use trends, and trends lead to their pages', { tag: '@news' }, async ({ member, open, server }) => {
  const ada = await member();
  const tag = `hot${ada.id}`;
  for (let i = 0; i < 4; i++)
    await addChirp(server, { authorId: ada.id, text: `Sighting ${i} #${tag}`, topics: ['science'] });
  await expect
    .poll(async () => (await runCall(server, ada.id, 'searchHashtags', { query: tag, cursor: null })).items)
    .toEqual([{ tag, count: 4 }]);
  await runJob(server, 'updateTrends');

  const page = await open(ada, routes.search());
  await page.getByRole('link', { name: `#${tag} 4 Chirps` }).click();
  await expect(page.getByText('Sighting 3')).toBeVisible();
  await page.goBack();
  await page.getByRole('link', { name: /^Science \d+ Chirps/ }).click();
  await expect(page).toHaveURL(routes.topic('science'));
});

test(
  'each tab finds its kind, and the address keeps the search',
  { tag: '@news' },
  async ({ member, open, server }) => {
    const zoe = await member({ displayName: 'Zoë Quökka' });
    await addChirp(server, { authorId: zoe.id, text: 'A QUOKKA in the café! #QuokkaWatch 短尾矮袋鼠来了' });
    await breakStory({
      town: 'Perth',
      headlines: ['Escaped quokka stows away on Perth island ferry', 'Perth island ferry crew nab escaped quokka'],
    });
    await expect
      .poll(async () => (await runCall(server, zoe.id, 'searchNews', { query: 'quokka nab', cursor: null })).ids)
      .toHaveLength(1);

    const page = await open(await member(), routes.search());
    const search = async (query: string, tab: string) => {
      await page.getByRole('searchbox').fill(query);
      await page.getByRole('searchbox').press('Enter');
      await page.getByRole('tab', { name: tab }).click();
    };
    await search('cafe 袋鼠 quokka', 'Chirps');
    await expect(page.getByText('A QUOKKA in the café!')).toBeVisible();
    await search('quok zo', 'People');
    await expect(page.getByText(`@${zoe.handle}`)).toBeVisible();
    for (const query of ['quokka', 'nab crew quokka']) {
      await search(query, 'News');
      await expect(page.getByRole('article')).toHaveText([/Escaped quokka stows away/]);
    }
    await search('#quok', 'Hashtags');
    await expect(page).toHaveURL(/q=%23quok/);
    await page.reload();
    await expect(page.getByRole('searchbox')).toHaveValue('#quok');
    await page.getByRole('link', { name: '#quokkawatch 1 Chirp' }).click();
    await expect(page).toHaveURL(routes.hashtag('quokkawatch'));
  },
);

test(
  'what is typed stays as typed: through an input method, and through the address',
  { tag: '@news' },
  async ({ member, open }) => {
    const page = await open(await member(), routes.search());
    const field = page.getByRole('searchbox');
    await field.click();
    const session = await page.context().newCDPSession(page);
    await session.send('Input.imeSetComposition', { text: '避難', selectionStart: 2, selectionEnd: 2 });
    await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
    await session.send('Input.insertText', { text: '避難' });
    await expect(field).toHaveValue('避難');
    await expect(field).toBeFocused();

    const awkward = 'C++ & 50%25 #a?b=/';
    await field.fill(awkward);
    await expect(page).toHaveURL((url) => url.searchParams.get('q') === awkward);
    await expect(field).toHaveValue(awkward);
    await page.reload();
    await expect(field).toHaveValue(awkward);
  },
);

test(
  'after a restart with no connection, the saved feed is searched',
  { tag: '@news' },
  async ({ member, open, server }) => {
    const ada = await member();
    await addChirp(server, { authorId: ada.id, text: 'Sandbags at the lighthouse' });
    const page = await open(ada);
    await page.getByRole('tab', { name: 'Following' }).click();
    const chirp = page.getByText('Sandbags at the lighthouse').filter({ visible: true });
    await expect(chirp).toBeVisible();
    await goOffline(page);
    await page.goto(routes.search('lighthose sandbags'));
    await expect(chirp).toBeVisible();
    await expect(page.getByText('Offline — showing saved items').filter({ visible: true })).toBeVisible();
  },
);

test('trends and every search tab are accessible', { tag: '@a11y' }, async ({ member, open }) => {
  const page = await open(await member(), routes.search());
  await expect(page.getByRole('link', { name: /^1 #/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('river');
  for (const name of ['Chirps', 'People', 'News', 'Hashtags']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    await expectAccessible(page);
  }
});
