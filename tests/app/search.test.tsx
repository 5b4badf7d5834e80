import { act, fireEvent, screen } from '@testing-library/react-native';

import SearchRoute from '@/app/(member)/search';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { connectionChanged } from '@/lib/store/watchDevice';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, anAccount, aUser } from '@/tests/support/samples';

async function search(text: string) {
  fireEvent.changeText(await screen.findByPlaceholderText(/^Chirps, people/), text);
  await act(() => jest.advanceTimersByTimeAsync(300));
}

const chooseTab = (name: string) => act(async () => fireEvent.press(screen.getByRole('tab', { name })));

test('the empty query shows trending hashtags and topics', async () => {
  const trend = (tag: string) => ({ tag, count24h: 7, score: 9, activity: [6, 0, 0, 0, 0, 0, 0, 1] });
  const get = async () => ({ hashtags: [trend('flood')], topics: [trend('weather')], updatedAt: 0 });
  const { currentPath } = await renderScreen(<SearchRoute />, { documents: { get } });
  expect(await screen.findByRole('link', { name: '#flood' })).toHaveTextContent(/7 Chirps/);
  fireEvent.press(screen.getByText('Weather'));
  expect(currentPath()).toBe('/topic/weather');
});

test('a late answer never replaces a newer one, and the address follows the query and tab', async () => {
  const answer = {};
  const searchChirps = ({ query }) =>
    new Promise((resolve) => {
      answer[query] = () =>
        resolve({ ids: [query], cursor: null, bundle: { chirps: [aChirp(query)], users: [aUser('ada')] } });
    });
  const { currentPath } = await renderScreen(<SearchRoute />, { calls: { searchChirps } });
  await search('old');
  await search('new');
  await act(async () => answer['new']());
  await act(async () => answer['old']());
  expect(await screen.findByText('Chirp new')).toBeTruthy();
  expect(screen.queryByText('Chirp old')).toBeNull();
  await chooseTab('News');
  expect(currentPath()).toBe('/?q=new&tab=news');
});

test('offline, every tab searches what the device holds, through the lens', async () => {
  const bundle = {
    users: [aUser('ada', { displayName: 'Ada Hárbour' }), aUser('troll', { displayName: 'Harbour Troll' })],
    chirps: [
      aChirp('a', { text: 'The harbour is über full', hashtags: ['harbourside'] }),
      aChirp('b', { text: 'The harbour is calm' }),
      aChirp('c', { text: 'Uber harbour insult', authorId: 'troll' }),
    ],
    clusters: [aCluster('n', { title: 'Harbour wall holds' })],
  };
  const account = anAccount('viewer', { circle: { ...EMPTY_CIRCLE, blocked: ['troll'] } });
  const { store } = await renderScreen(<SearchRoute />, { bundle, account });
  act(() => store.dispatch(connectionChanged(false)));

  await search('UBER harbor');
  expect(await screen.findByText('The harbour is über full')).toBeTruthy();
  expect(screen.queryByText(/calm|insult/)).toBeNull();
  expect(screen.getByText('Offline — showing saved items')).toBeTruthy();

  await search('harbour');
  for (const [tab, result] of [
    ['People', 'Ada Hárbour'],
    ['News', 'Harbour wall holds'],
    ['Hashtags', '#harbourside'],
  ]) {
    await chooseTab(tab);
    expect(await screen.findByText(result)).toBeTruthy();
    expect(screen.queryByText('Harbour Troll')).toBeNull();
  }
});

test('a query past the limit is refused without asking the server', async () => {
  const searchChirps = jest.fn();
  await renderScreen(<SearchRoute />, { calls: { searchChirps } });
  await search('word '.repeat(50));
  expect(screen.getByText(/too long/)).toBeTruthy();
  expect(searchChirps).not.toHaveBeenCalled();
});
