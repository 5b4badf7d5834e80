import { act, fireEvent, screen } from '@testing-library/react-native';

import { ChatScreen, ChatsScreen } from '@/components/chat/screens';
import { ChirpPreview } from '@/components/chirps/ChirpPreview';
import { WhySheet } from '@/components/feed/WhySheet';
import { MutesScreen } from '@/components/mutes/MutesScreen';
import { NewsCard } from '@/components/news/NewsCard';
import { rankFactors } from '@/domain/feed/ranking';
import { HOUR_MS } from '@/domain/time';
import { chat } from '@/lib/chat/feature';
import { pretendGroup } from '@/tests/support/chatSamples';
import { accountMuting } from '@/tests/support/muteSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, aUser } from '@/tests/support/samples';

const press = (name: string, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('Settings says why a mute can’t be made, keeps what was typed, and lists one that is', async () => {
  await renderScreen(<MutesScreen />, { calls: { settleMute: () => null } });
  await press('Add a mute');
  await press('Hashtag', 'tab');
  fireEvent.changeText(screen.getByPlaceholderText('#transfers'), 'heavy rain');
  await press('Mute');
  expect(screen.getByText(/A hashtag is one word/)).toBeTruthy();
  await press('Word', 'tab');
  await press('Mute');
  expect(screen.getByTestId('mute')).toHaveTextContent(/“heavy rain”Muted for good/);
});

test('a shared Chirp with a muted word is folded, not called unavailable', async () => {
  await renderScreen(<ChirpPreview chirpId="c" />, {
    account: accountMuting({ kind: 'word', value: 'rain' }),
    bundle: { chirps: [aChirp('c', { text: 'Rain again' })], users: [aUser('ada')] },
  });
  expect(screen.queryByText(/Rain again|unavailable/)).toBeNull();
  await press('Show');
  expect(screen.getByText('Rain again')).toBeTruthy();
});

test.each([
  ['another’s headline', async () => [{ id: 'i', clusterId: 'n', domain: 'post.example', title: 'Theirs' }], 'Theirs'],
  ['plain words when that can’t be had', () => Promise.reject(new Error('Offline')), 'A story from post.example'],
])('a story led by a muted outlet is drawn with %s', async (_, list, title) => {
  await renderScreen(<NewsCard clusterId="n" />, {
    account: accountMuting({ kind: 'source', value: 'herald.example' }),
    bundle: { clusters: [aCluster('n', { publishers: ['herald.example', 'post.example'] })] },
    documents: { list: list as never },
  });
  expect(await screen.findByText(title)).toBeTruthy();
  expect(screen.queryByText(/herald|Story n/)).toBeNull();
});

test.each([
  ['folded in a group', <ChatScreen key="chat" chatId="crew" />, 'From someone you muted'],
  ['kept out of the chats list', <ChatsScreen key="chats" />, 'Ada: Muted message'],
])('a muted person’s message is %s', async (_, element, shown) => {
  const server = pretendGroup();
  server.say(1);
  const account = accountMuting({ kind: 'person', value: 'ada' });
  const { store } = await renderScreen(element, { account, documents: server.documents });
  const stop = await act(async () => store.dispatch(chat.watch!('viewer')));
  expect(await screen.findByText(shown)).toBeTruthy();
  expect(screen.queryByText(/Message 1/)).toBeNull();
  stop();
});

test('the explanation gives the counts that were ranked, admits a lift, and keeps 3 interests', async () => {
  const chirp = aChirp('c', { topics: ['weather'], likeCount: 3, repostCount: 2 });
  const taste = { interests: new Set(chirp.topics), following: new Set<string>() };
  const factors = rankFactors(chirp, taste, chirp.createdAt + 6 * HOUR_MS);
  await renderScreen(<WhySheet row={{ kind: 'chirp', id: 'c', factors, onTop: 'new' }} onDone={jest.fn()} />, {
    bundle: { chirps: [{ ...chirp, likeCount: 99 }], users: [aUser('ada')] },
  });
  expect(screen.getByTestId('factor-recency')).toHaveTextContent(/6 hours old.*×0.5$/);
  expect(screen.getByTestId('factor-engagement')).toHaveTextContent(/3 likes and 2 reposts.*×3.08$/);
  expect(screen.getByTestId('factor-follow')).toHaveTextContent(/You don’t follow @ada.*×1$/);
  expect(screen.getByTestId('score')).toHaveTextContent('2.31');
  expect(screen.getByText(/you asked to see what’s new/)).toBeTruthy();
  expect(screen.queryByText('Drop Weather')).toBeNull();
  expect(screen.getByText('Swap Weather')).toBeTruthy();
});
