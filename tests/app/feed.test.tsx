import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { FeedScreen } from '@/components/feed/FeedScreen';
import { NewsCard } from '@/components/news/NewsCard';
import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import type { FeedPage } from '@/domain/feed/calls';
import { BREAKING_LASTS_MS } from '@/domain/news/breaking';
import { chirpPosted } from '@/lib/chirps/ownChirpsSlice';
import { CHECK_EVERY_MS } from '@/lib/feed/useNewCount';
import { bundleReceived } from '@/lib/store/actions';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, aUser } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

const OFFLINE = 'Offline — showing saved items';

const pageOf = (ids: string[], fields: Partial<FeedPage> = {}): FeedPage => ({
  rows: ids.map((id) => ({ kind: 'chirp', id })),
  bundle: { chirps: ids.map((id) => aChirp(id)), users: [aUser('ada')] },
  next: null,
  loadedAt: 1000,
  newCount: 0,
  ...fields,
});

// The list reuses its cells, so the order on screen is its data's and not the tree's.
const listedIds = () => screen.UNSAFE_getAllByProps({ testID: 'feed-list' })[0].props.items.map(({ id }) => id);
const nextCheck = () => act(() => jest.advanceTimersByTimeAsync(CHECK_EVERY_MS));

async function deviceThatSaved(id: string) {
  const database = memoryDatabase();
  const { rows, bundle } = pageOf([id]);
  await createTestApp({ database }).runtime.local.writeList('feed:forYou', [{ row: rows[0], bundle }]);
  return database;
}

describe('Feed', () => {
  test('new items raise a pill, and come only when it is pressed', async () => {
    const readFeed = ({ check, newSince }: { check?: object; newSince?: number }) =>
      check ? pageOf([], { newCount: 5 }) : pageOf(newSince === 1000 ? ['fresh', 'old'] : ['old']);
    await renderScreen(<FeedScreen />, { calls: { readFeed } });
    await screen.findByText('Chirp old');
    await nextCheck();
    expect(listedIds()).toEqual(['old']);

    fireEvent.press(screen.getByRole('button', { name: '5 new' }));
    await screen.findByText('Chirp fresh');
    expect(screen.queryByText('5 new')).toBeNull();
  });

  test('the viewer’s new Chirp sits on top until they pull to refresh', async () => {
    const readFeed = jest.fn(() => pageOf(['popular', 'mine'])).mockReturnValueOnce(pageOf(['popular']));
    const { store } = await renderScreen(<FeedScreen />, { calls: { readFeed }, bundle: pageOf(['mine']).bundle });
    await screen.findByText('Chirp popular');
    await act(async () => store.dispatch(chirpPosted('mine')));
    expect(listedIds()).toEqual(['mine', 'popular']);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(listedIds()).toEqual(['popular', 'mine']);
  });

  test('saved rows stand in while the server is unreachable, and give way when it answers', async () => {
    const readFeed = jest.fn(async () => pageOf(['fresh'])).mockRejectedValueOnce(new Error('Network Error'));
    await renderScreen(<FeedScreen />, { calls: { readFeed }, database: await deviceThatSaved('saved') });
    await screen.findByText('Chirp saved');
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();

    await nextCheck();
    expect(listedIds()).toEqual(['fresh']);
    expect(screen.queryByText(OFFLINE)).toBeNull();
  });

  test('a late first page does not replace saved rows that are being read', async () => {
    let answer: (page: FeedPage) => void;
    const readFeed = () => new Promise<FeedPage>((resolve) => (answer = resolve));
    await renderScreen(<FeedScreen />, { calls: { readFeed }, database: await deviceThatSaved('saved') });
    await screen.findByText('Chirp saved');
    fireEvent.scroll(screen.getByTestId('feed-list'), { nativeEvent: { contentOffset: { x: 0, y: 400 } } });

    await act(async () => answer(pageOf(['fresh', 'saved'])));
    expect(listedIds()).toEqual(['saved', 'fresh']);
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });

  test('with nothing saved a failure offers a retry, and an empty Following says what to do', async () => {
    const readFeed = jest.fn(async () => pageOf([])).mockRejectedValueOnce(new Error('Network Error'));
    await renderScreen(<FeedScreen />, { calls: { readFeed } });
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    await screen.findByText('All quiet on the wire');
    fireEvent.press(screen.getByRole('tab', { name: 'Following' }));
    expect(await screen.findByRole('link', { name: 'Find people' })).toBeOnTheScreen();
  });

  test('the banner has the newest breaking story for six hours, and a dismissal outlasts a merge', async () => {
    const broke = (id: string, agoMs: number, fields = {}) =>
      aCluster(id, { breaking: { at: Date.now() - agoMs, sourceCount: 5, spanMs: 0 }, ...fields });
    const { store } = await renderScreen(<FeedScreen />, {
      bundle: { clusters: [broke('stale', BREAKING_LASTS_MS + 3_600_000)] },
      documents: { watchList: () => () => undefined },
    });
    const arrive = (...clusters) => act(async () => store.dispatch(bundleReceived({ clusters })));
    expect(screen.queryByTestId('breaking-banner')).toBeNull();

    await arrive(broke('flood', 1000), broke('fire', 9000));
    expect(within(screen.getByTestId('breaking-banner')).getByText('Story flood')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss breaking news' }));
    await arrive(broke('floods', 500, { formerIds: ['flood'] }));
    expect(screen.queryByTestId('breaking-banner')).toBeNull();
  });
});

describe('News', () => {
  test('a card gives the source, count and place, and drops a picture that fails', async () => {
    const place = { city: 'Bath', country: 'United Kingdom', lat: 51.4, lng: -2.4 };
    const story = aCluster('n', {
      place,
      publishers: ['a.example', 'b.example'],
      imageUrl: 'https://a.example/gone.jpg',
    });
    await renderScreen(<NewsCard clusterId="n" note="12 km away" />, { bundle: { clusters: [story] } });
    for (const text of ['Story n', 'herald.example', '2 sources', 'Bath · 12 km away'])
      expect(screen.getByText(text)).toBeOnTheScreen();

    act(() => screen.UNSAFE_getByType(Image).props.onError({ error: '404' }));
    expect(screen.queryByTestId('news-picture', { includeHiddenElements: true })).toBeNull();
  });
});
