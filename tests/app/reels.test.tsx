import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NewReelScreen } from '@/components/reels/NewReelScreen';
import { AuthorReels, SavedReels } from '@/components/reels/ReelGrids';
import { ReelPreview } from '@/components/reels/ReelPreview';
import { ReelsScreen } from '@/components/reels/ReelsScreen';
import { deviceChanged } from '@/lib/store/deviceSlice';
import { renderScreen } from '@/tests/support/renderScreen';
import { aUser } from '@/tests/support/samples';

const aReel = (id: string, fields = {}) => ({
  id,
  authorId: 'ada',
  videoKey: `ada/reel/${id}`,
  thumbKey: `ada/thumb/${id}`,
  durationSec: 5,
  portrait: true,
  caption: `Caption ${id}`,
  tags: ['weather'],
  likeCount: 2,
  commentCount: 0,
  status: 'ready',
  createdAt: Date.now(),
  ...fields,
});
const pageOf =
  (...reels) =>
  () => ({ items: reels.map(({ id }) => id), cursor: null, bundle: { reels, users: [aUser('ada')] } });
const services = { media: { urlFor: async (key: string) => `https://media.example/${key}` } };
const playing = () => screen.getAllByTestId('video', { hidden: true }).map(({ props }) => props.player.playing);

test('the current Reel plays and the next only loads, and none plays in the background or behind another screen', async () => {
  const { store } = await renderScreen(<ReelsScreen />, {
    services,
    calls: { recommendReels: pageOf(aReel('a'), aReel('b'), aReel('c')) },
  });
  await waitFor(() => expect(playing()).toEqual([true, false]));
  for (const foreground of [false, true]) {
    await act(async () => store.dispatch(deviceChanged({ foreground })));
    expect(playing()).toEqual([foreground, false]);
  }
  fireEvent.press(screen.getByText('Ada'));
  await waitFor(() => expect(playing()).toEqual([false, false]));
});

test('a comment shows at once, and is counted when it has gone', async () => {
  const getReelComments = () => ({ items: [], cursor: null, bundle: {} });
  await renderScreen(<ReelsScreen />, { services, calls: { recommendReels: pageOf(aReel('a')), getReelComments } });
  fireEvent.press(await screen.findByRole('button', { name: 'Comments, 0' }));
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Lovely');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByTestId('comment')).toHaveTextContent(/Lovely/);
  expect(await screen.findByLabelText('Comments, 1', { hidden: true })).toBeOnTheScreen();
});

test('a comment’s menu and its question lead back to the comments as they were, unless the Reel has gone', async () => {
  const items = ['ada', 'bea'].map((id) => ({
    id,
    reelId: 'a',
    authorId: id,
    text: `Said by ${id}`,
    likeCount: 0,
    createdAt: 1,
  }));
  const getReelComments = jest.fn(() => ({ items, cursor: null, bundle: { users: [aUser('bea')] } }));
  await renderScreen(<ReelsScreen />, { services, calls: { recommendReels: pageOf(aReel('a')), getReelComments } });
  async function press(...names: string[]) {
    for (const name of names) {
      const buttons = await screen.findAllByRole('button', { name });
      await act(async () => fireEvent.press(buttons.at(-1)!));
    }
  }
  await press('Comments, 0', 'More about this comment');
  expect(screen.queryAllByTestId('comment')).toHaveLength(0);
  await press('Close');
  expect(screen.getAllByTestId('comment')).toHaveLength(2);
  await press('More about this comment', 'Block @bea', 'Block');
  expect(screen.getByTestId('comment')).toHaveTextContent(/Said by ada/);
  expect(getReelComments).toHaveBeenCalledTimes(1);

  await press('More about this comment', 'Block @ada', 'Block');
  expect(screen.queryByLabelText('Add a comment', { hidden: true })).toBeNull();
});

test('a failed Reel’s retry has its caption and tags', async () => {
  await renderScreen(<NewReelScreen retryId="a" />, {
    services,
    calls: { getReel: pageOf(aReel('a', { status: 'failed' })) },
  });
  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Caption a');
  expect(screen.getByRole('checkbox', { name: 'Weather' })).toBeChecked();
});

test.each([
  ['a link to a Reel that has gone', <ReelsScreen reelId="a" />, 'This Reel isn’t available'],
  ['a shared Reel that has gone', <ReelPreview reelId="a" />, 'This Reel isn’t available.'],
  ['an empty Saved tab', <SavedReels />, 'Save Reels to see them here'],
  ['a failed Reel on its author’s profile', <AuthorReels userId="viewer" />, 'Upload failed. Retry'],
])('%s says so', async (_name, element, text) => {
  await renderScreen(element, {
    calls: { getReel: pageOf(), getSavedReels: pageOf(), getAuthorReels: pageOf(aReel('a', { status: 'failed' })) },
  });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
