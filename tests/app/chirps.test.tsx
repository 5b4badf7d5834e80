import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AuthorChirps } from '@/components/chirps/AuthorChirps';
import { HashtagScreen, TopicScreen } from '@/components/chirps/ChirpListScreens';
import { ChirpPreview } from '@/components/chirps/ChirpPreview';
import { ChirpRow } from '@/components/chirps/ChirpRow';
import { ComposeScreen } from '@/components/chirps/ComposeScreen';
import { ThreadScreen } from '@/components/chirps/ThreadScreen';
import type { Chirp } from '@/domain/chirps/chirp';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { connectionChanged } from '@/lib/store/watchDevice';
import { renderApp, renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, anAccount, aUser } from '@/tests/support/samples';

const users = [aUser('ada'), aUser('bea'), aUser('troll'), aUser('gone', { deleted: true })];
const account = anAccount('viewer', { circle: { ...EMPTY_CIRCLE, blocked: ['troll'] } });

/** A server that answers any list of Chirps with `listed`, and also knows `others`. */
function serving(listed: Chirp[], others: Chirp[] = []) {
  const get = jest.fn().mockImplementation(async (path) => others.find(({ id }) => path === `chirps/${id}`) ?? null);
  const list = jest.fn().mockImplementation(async ({ orderBy }) => (orderBy ? listed : []));
  return { account, bundle: { users }, documents: { get, list } };
}

describe('a row', () => {
  test('shows a like at once, and no other row draws again', async () => {
    const otherDrew = jest.fn();
    const { store } = await renderScreen(
      <>
        <ChirpRow chirpId="a" />
        <Profiler id="other" onRender={otherDrew}>
          <ChirpRow chirpId="b" />
        </Profiler>
      </>,
      { bundle: { users, chirps: [aChirp('a', { likeCount: 2 }), aChirp('b')] } },
    );
    act(() => store.dispatch(connectionChanged(false)));
    otherDrew.mockClear();
    fireEvent.press(screen.getByLabelText('Like, 2 likes'));
    expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
    expect(otherDrew).not.toHaveBeenCalled();
  });

  test('aligns text by its first letter, and opens its hashtags', async () => {
    const chirps = [aChirp('a', { text: '🚨 12 الطريق مغلق #Flood' })];
    const { currentPath } = await renderScreen(<ChirpRow chirpId="a" />, { bundle: { users, chirps } });
    expect(screen.getByText(/الطريق/)).toHaveStyle({ textAlign: 'right' });
    fireEvent.press(screen.getByText('\u2068#Flood\u2069'));
    expect(currentPath()).toBe('/tag/flood');
  });

  test.each([
    [{ status: 'removed' }, 'Chirp deleted'],
    [{ status: 'hidden' }, 'Chirp hidden by moderators'],
    [{ status: 'removed', authorId: 'gone' }, 'Chirp by a deleted user'],
    [{ authorId: 'troll' }, 'Chirp unavailable'],
  ] as const)('of a repost of %j says "%s"', async (fields, words) => {
    const chirps = [aChirp('a', fields), aChirp('bea_a', { authorId: 'bea', repostOfId: 'a' })];
    await renderScreen(<ChirpRow chirpId="bea_a" />, { account, bundle: { users, chirps } });
    expect(screen.getByText('Bea reposted')).toBeOnTheScreen();
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.queryByText('Chirp a')).toBeNull();
  });
});

test('Compose queues a Chirp with its link card and topics once, however often Post is pressed', async () => {
  const { store } = await renderScreen(<ComposeScreen news="n" />, { bundle: { clusters: [aCluster('n')] } });
  act(() => store.dispatch(connectionChanged(false)));
  expect(await screen.findByText('Story n')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Chirp text'), 'Read this');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Weather' }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled());
  await act(async () => [1, 2].forEach(() => fireEvent.press(screen.getByRole('button', { name: 'Post' }))));
  expect(store.getState().outbox).toMatchObject([
    { payload: { text: 'Read this', topics: ['weather'], newsRef: { id: 'n' } } },
  ]);
  expect(await store.runtime.local.readValue('chirpDrafts')).toBeNull();
});

test('a thread shows its ancestors and replies, but none by a blocked person', async () => {
  const replies = [aChirp('kind', { replyToId: 'b' }), aChirp('rude', { replyToId: 'b', authorId: 'troll' })];
  const above = [aChirp('a', { status: 'removed' }), aChirp('b', { replyToId: 'a' })];
  await renderScreen(<ThreadScreen chirpId="b" />, serving(replies, above));
  for (const text of ['Chirp deleted', 'Chirp b', 'Chirp kind'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Chirp rude')).toBeNull();
  expect(screen.getByPlaceholderText('Reply to @ada')).toBeOnTheScreen();
});

test.each(['missing', 'a/b', '__x__'])('a link to the Chirp "%s" says that there is none', async (id) => {
  await renderScreen(<ThreadScreen chirpId={id} />);
  expect(await screen.findByText('This Chirp doesn’t exist')).toBeOnTheScreen();
});

test.each([
  ['hashtag', <HashtagScreen typed="#FLOOD" />, ['hashtags', 'array-contains', 'flood']],
  ['topic', <TopicScreen typed="Weather" />, ['topics', 'array-contains', 'weather']],
  ['Replies', <AuthorChirps userId="ada" replies />, ['isReply', '==', true]],
])('the %s list shows its Chirps through the lens', async (_name, element, filter) => {
  const options = serving([aChirp('a'), aChirp('b', { authorId: 'troll' })]);
  await renderScreen(element, options);
  expect(await screen.findByText('Chirp a')).toBeOnTheScreen();
  expect(screen.queryByText('Chirp b')).toBeNull();
  expect(options.documents.list.mock.calls[0][0].where).toContainEqual(filter);
});

test('a shared Chirp that has since been deleted loses its text', async () => {
  const options = serving([], [aChirp('a', { status: 'removed', text: '' })]);
  await renderScreen(<ChirpPreview chirpId="a" />, { ...options, bundle: { users, chirps: [aChirp('a')] } });
  expect(await screen.findByText('Chirp deleted')).toBeOnTheScreen();
});

describe('"Write a Chirp" on an empty page', () => {
  test('fills in the hashtag', async () => {
    await renderApp('/tag/Flood');
    fireEvent.press(await screen.findByText('Write a Chirp'));
    expect(await screen.findByLabelText('Chirp text')).toHaveDisplayValue('#flood ');
  });

  test('chooses the topic', async () => {
    await renderApp('/topic/weather');
    fireEvent.press(await screen.findByText('Write a Chirp'));
    expect(await screen.findByRole('checkbox', { name: 'Weather' })).toBeChecked();
  });
});
