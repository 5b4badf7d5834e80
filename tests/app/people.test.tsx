import { fireEvent, screen } from '@testing-library/react-native';

import { BlockedScreen } from '@/components/people/BlockedScreen';
import { FollowsScreen } from '@/components/people/FollowsScreen';
import { OwnProfileScreen, ProfileScreen } from '@/components/people/ProfileScreen';
import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { blockPath } from '@/domain/marks';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { renderScreen } from '@/tests/support/renderScreen';
import { anAccount, aUser } from '@/tests/support/samples';

const ada = aUser('ada', { bio: 'Counts things.', badge: 'journalist', followerCount: 4 });
const profileOf = (user, marks = {}) => ({
  getProfile: () => ({ userId: user?.id ?? null, bundle: { users: user ? [user] : [], marks } }),
});
const listed =
  (marks = {}) =>
  () => ({ ids: ['ada'], cursor: null, bundle: { users: [ada], marks } });
const acrossBlock = anAccount('viewer', { circle: { ...EMPTY_CIRCLE, blocked: ['ada'] } });
const ownBlock = { [blockPath('viewer', 'ada')]: true };

test('a profile shows the person, and Follow moves the count at once', async () => {
  await renderScreen(<ProfileScreen handle="@ADA" />, { calls: profileOf(ada) });
  expect(screen.getByText('Counts things.')).toBeTruthy();
  expect(screen.getByLabelText('Journalist')).toBeTruthy();
  expect(screen.queryByRole('tab', { name: 'Saved' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Follow @ada' }));
  expect(screen.getByRole('link', { name: '5 Followers' })).toBeTruthy();
  expect(await screen.findByRole('button', { name: 'Unfollow @ada' })).toBeTruthy();
});

test('one’s own profile leads to Edit profile and Settings', async () => {
  const { currentPath } = await renderScreen(<OwnProfileScreen />);
  expect(screen.getByRole('link', { name: 'Settings' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  fireEvent.press(screen.getByText('Edit profile'));
  expect(currentPath()).toBe('/settings/profile');
});

test.each([
  ['Nobody has this handle', { calls: profileOf(null) }],
  ['Deleted user', { calls: profileOf({ ...ada, deleted: true }) }],
  ['You blocked @ada', { calls: profileOf(ada, ownBlock), account: acrossBlock }],
  ['This account isn’t available', { calls: profileOf(ada), account: acrossBlock }],
  ['That didn’t load', {}],
])('a profile can say only “%s”', async (title, options) => {
  await renderScreen(<ProfileScreen handle="ada" />, options);
  expect(screen.getByText(title)).toBeTruthy();
  expect([screen.queryByText('Counts things.'), screen.queryByText('Message')]).toEqual([null, null]);
});

test('followers and suggestions offer Follow', async () => {
  const calls = { ...profileOf(aUser('bob')), listFollows: listed(), suggestPeople: listed() };
  await renderScreen(
    <>
      <FollowsScreen handle="bob" side="followers" />
      <SuggestedPeople />
    </>,
    { calls },
  );
  expect(await screen.findByText('@ada · 4 followers')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: 'Follow @ada' })).toHaveLength(2);
});

test('unblocking takes a person off the Blocked list', async () => {
  await renderScreen(<BlockedScreen />, {
    account: acrossBlock,
    calls: { listBlocked: listed(ownBlock), settleBlock: () => ({ blocked: false }) },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Unblock @ada' }));
  await screen.findByText('Unblock @ada?');
  fireEvent.press(screen.getAllByText('Unblock').at(-1)!);
  expect(await screen.findByText('You haven’t blocked anyone')).toBeTruthy();
});
