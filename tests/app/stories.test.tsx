import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { NewStoryScreen } from '@/components/stories/NewStoryScreen';
import { StoryRings } from '@/components/stories/StoryRings';
import { StoryViewerScreen } from '@/components/stories/StoryViewerScreen';
import { NO_MEDIA_STORE } from '@/domain/media/limits';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { PHOTO_SHOWN_MS } from '@/domain/stories/story';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { isRefused } from '@/lib/device/capturePermissions';
import { deviceChanged } from '@/lib/store/deviceSlice';
import { ringsChanged, storiesSeen } from '@/lib/stories/storiesSlice';
import { renderScreen } from '@/tests/support/renderScreen';
import { anAccount, aUser } from '@/tests/support/samples';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('@/lib/device/capturePermissions', () => ({ isRefused: jest.fn(async () => false) }));
jest.mock('@/lib/media/pickMedia', () => ({
  pickMedia: async () => ({ type: 'photo', uri: 'file:///photo.jpg', bytes: 900, durationSec: null }),
}));

const AUTHORS = ['ada', 'bram', 'cleo'];
const people = {
  account: anAccount('viewer', { circle: { ...EMPTY_CIRCLE, following: AUTHORS } }),
  bundle: { users: AUTHORS.map((id) => aUser(id)) },
};

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const aRing = (authorId: string, leftMs: number, ids = [authorId]) => ({
  viewerId: 'viewer',
  authorId,
  stories: ids.map((id) => ({ id, expiresAt: Date.now() + leftMs })),
});

function watch(...mediaTypes: string[]) {
  const served = mediaTypes.map((mediaType, index) => ({
    id: `s${index}`,
    authorId: 'ada',
    mediaType,
    url: `https://media.example/${index}`,
    createdAt: Date.now() - HOUR_MS + index,
    expiresAt: Date.now() + (index + 1) * MINUTE_MS,
    viewCount: null,
  }));
  return renderScreen(<StoryViewerScreen authorId="ada" />, { ...people, calls: { getStories: () => served } });
}

test('rings are unseen first and then newest first, only of people followed, and drop at expiry', async () => {
  const { store } = await renderScreen(<StoryRings />, people);
  const rings = [aRing('ada', MINUTE_MS), aRing('bram', HOUR_MS), aRing('cleo', 2 * HOUR_MS), aRing('left', HOUR_MS)];
  await act(async () => [ringsChanged(rings), storiesSeen(['cleo'])].forEach(store.dispatch));
  const shown = () => screen.getAllByText(/^(Ada|Bram|Cleo|…)$/).map(({ props }) => props.children);
  expect(shown()).toEqual(['Bram', 'Ada', 'Cleo']);
  expect(screen.getByLabelText('Cleo’s Story, seen')).toBeTruthy();

  await pass(MINUTE_MS + 5000);
  expect(shown().sort()).toEqual(['Bram', 'Cleo']);
});

test('a photo’s time and view start when it shows, and a pause stops the time', async () => {
  const { store } = await watch('photo', 'photo');
  const queue = jest.spyOn(store.runtime.outbox, 'add').mockResolvedValue(true);
  await pass(8000);
  expect(queue).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('story-photo'), 'load', { nativeEvent: {} });
  await pass(PHOTO_SHOWN_MS - 1000);
  await press('Pause');
  await pass(10_000);
  expect(screen.getByLabelText('Story 1 of 2')).toBeTruthy();
  expect(queue.mock.calls).toMatchObject([[{ payload: { storyId: 's0', viewerId: 'viewer' } }]]);

  await press('Play');
  await pass(1000);
  expect(screen.getByLabelText('Story 2 of 2')).toBeTruthy();
});

test('only the current video plays, and not behind a sheet or in the background', async () => {
  const { store } = await watch('video', 'video');
  const players = () => screen.getAllByTestId('video', { hidden: true }).map(({ props }) => props.player);
  const playing = () => players().map((player) => player.playing);
  expect(playing()).toEqual([true, false]);

  await press('Story options');
  expect(playing()).toEqual([false, false]);
  await press('Close');
  act(() => players()[0].emit('playToEnd'));
  expect(players()).toMatchObject([{ source: 'https://media.example/1', playing: true }]);

  act(() => void store.dispatch(deviceChanged({ foreground: false })));
  expect(playing()).toEqual([false]);
});

test('a Story that expires or is deleted leaves the screen', async () => {
  const { store } = await watch('video', 'video', 'video');
  const onScreen = () => screen.getByTestId('video').props.player.source;
  await pass(MINUTE_MS + 5000);
  expect(onScreen()).toBe('https://media.example/1');

  for (const ids of [['s1', 's2'], ['s2']]) act(() => void store.dispatch(ringsChanged([aRing('ada', HOUR_MS, ids)])));
  expect(onScreen()).toBe('https://media.example/2');
});

test('with no store, capture is off and says why', async () => {
  await renderScreen(<NewStoryScreen />);
  expect(await screen.findByText(NO_MEDIA_STORE)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
});

test('with the microphone refused the library works, and a retry after a lost answer uploads nothing twice', async () => {
  jest.mocked(isRefused).mockImplementation(async (device) => device === 'microphone');
  const upload = jest.fn(async () => 'viewer/story/abc');
  const createStory = jest
    .fn(async () => ({ id: 's', expiresAt: Date.now() }))
    .mockRejectedValueOnce(new Error('Lost'));
  await renderScreen(<NewStoryScreen />, { services: { media: { upload } }, calls: { createStory } });

  await screen.findByText(/The microphone is blocked/);
  expect(screen.getByRole('button', { name: 'Record a video' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Choose from library');
  await press('Share to your Story');
  await press('Try again');
  expect(screen.getByText('Added to your Story')).toBeTruthy();
  expect([upload.mock.calls.length, createStory.mock.calls.length]).toEqual([1, 2]);
});
