import type { Page } from '@playwright/test';

import { DESKTOP } from '@/dev/harness/browser';
import { addGroup, addMessage } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { addFollow, type Member } from '@/dev/harness/members';
import { addReel } from '@/dev/harness/reels';
import { addStory } from '@/dev/harness/stories';
import { createLogin } from '@/dev/signIn/logins';
import { routes } from '@/domain/routes';
import type { ServerContext } from '@/functions/src/core/feature';

import { expect, expectAccessible, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

const SMALL_PHONE = { width: 320, height: 640 };
const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysilio';
const ARABIC = 'النهر مرتفع هذا الصباح #نهر';
/** axe is slow, so it looks again at a wide screen only where there is more to it than the sidebar. */
const OTHER_PARTS_WHEN_WIDE = /^\/($|search|reels|story|chat)/;

type Screen = [path: string, title: string];
type MemberRoute = Exclude<keyof typeof routes, 'signIn' | 'onboarding'>;

/** Fills every screen with awkward text. A new route fails the type check until it is listed here. */
async function screensOf(server: ServerContext, viewer: Member, other: Member): Promise<Record<MemberRoute, Screen>> {
  const [chirpId, chatId, reelId, stories] = await Promise.all([
    addChirp(server, { authorId: viewer.id, text: LONG_WORD }),
    addGroup(server, LONG_WORD, [viewer.id, other.id, 'owen']),
    addReel(server, other.id, { caption: LONG_WORD }),
    server.db.collection('clusters').orderBy('breaking.at').limit(1).get(),
    addStory(server, other.id),
    addFollow(server, viewer.id, other.id),
    addFollow(server, other.id, viewer.id),
  ]);
  await addChirp(server, { authorId: other.id, text: ARABIC, replyToId: chirpId });
  await addMessage(server, chatId, other.id, LONG_WORD);
  return {
    feed: [routes.feed, 'Feed'],
    reels: [routes.reels, 'Reels'],
    chats: [routes.chats, 'Chats'],
    notifications: [routes.notifications, 'Notifications'],
    ownProfile: [routes.ownProfile, 'Profile'],
    local: [routes.local, 'Local'],
    search: [routes.search(), 'Search'],
    compose: [routes.compose(), 'New Chirp'],
    chirp: [routes.chirp(chirpId), 'Chirp'],
    hashtag: [routes.hashtag('نهر'), '#نهر'],
    topic: [routes.topic('weather'), 'Weather'],
    news: [routes.news(stories.docs[0]!.id), 'News'],
    profile: [routes.profile(other.handle), `${other.displayName} (@${other.handle})`],
    followers: [routes.followers(viewer.handle), `Followers · @${viewer.handle}`],
    following: [routes.following(other.handle), `Following · @${other.handle}`],
    newChat: [routes.newChat, 'New chat'],
    chat: [routes.chat(chatId), LONG_WORD],
    chatInfo: [routes.chatInfo(chatId), 'Chat info'],
    newStory: [routes.newStory, 'New Story'],
    newReel: [routes.newReel(), 'New Reel'],
    reel: [routes.reel(reelId), 'Reels'],
    settings: [routes.settings, 'Settings'],
    editProfile: [routes.editProfile, 'Edit profile'],
    notificationSettings: [routes.notificationSettings, 'Notification settings'],
    followedEvents: [routes.followedEvents, 'Followed events'],
    blocked: [routes.blocked, 'Blocked accounts'],
    mutes: [routes.mutes, 'Mutes'],
    deleteAccount: [routes.deleteAccount, 'Delete account'],
    terms: [routes.terms, 'Terms of use'],
    privacy: [routes.privacy, 'Privacy notice'],
    guidelines: [routes.guidelines, 'Community guidelines'],
    // Last, because it records a view. Leaving mid-write has the next page repeat it, and the browser logs that 403.
    stories: [routes.stories(other.id), 'Stories'],
  };
}

async function inspect(page: Page, [path, title]: Screen) {
  const errors: string[] = [];
  page.on(
    'console',
    (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
  );
  await page.setViewportSize(SMALL_PHONE);
  await page.goto(path);
  await expect(page).toHaveTitle(`${title} · Wrenwire`);
  // A Story would end, and close itself, while it is looked at.
  if (title === 'Stories') await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);

  for (const size of [SMALL_PHONE, DESKTOP]) {
    await page.setViewportSize(size);
    await expect.poll(() => layoutFaults(page)).toEqual([]);
    if (size === SMALL_PHONE || OTHER_PARTS_WHEN_WIDE.test(path)) await expectAccessible(page);
  }
  expect.soft(errors, path).toEqual([]);
  page.removeAllListeners('console');
}

test('every screen opens by its link, with a title, a clean console and a layout that fits @a11y', async ({
  page: signedOut,
  server,
  member,
  open,
}) => {
  test.slow();
  const viewer = await member({ displayName: LONG_WORD, bio: LONG_WORD, badge: 'journalist' });
  const other = await member({ displayName: 'عبد الرحمن بن محمد بن خلدون الحضرمي', bio: ARABIC });
  const newcomer = { id: `new${viewer.id}` };
  await createLogin(server, newcomer.id);

  await inspect(signedOut, [routes.signIn, 'Sign in']);
  await inspect(await open(newcomer, 'about:blank'), [routes.onboarding, 'Set up your profile']);
  const page = await open(viewer, 'about:blank');
  for (const [name, screen] of Object.entries(await screensOf(server, viewer, other)))
    await test.step(name, () => inspect(page, screen));
});
