import type { Page } from '@playwright/test';

import { DESKTOP } from '@/dev/harness/browser';
import { addBacklog, addDirectChat, addGroup, addMessage } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { samplePath } from '@/dev/harness/media';
import { addFollow, type Member } from '@/dev/harness/members';
import { withoutEmulatedTriggers } from '@/dev/run/emulators';
import type { Message } from '@/domain/chat/message';
import { MINUTE_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';

import { test as base, expect, expectAccessible, goOffline, goOnline } from './fixtures';
import { button } from './locators';

interface Pair {
  ada: Member;
  ben: Member;
  chatId: string;
  path: string;
  stored(): Promise<Message[]>;
}

const test = base.extend<{ pair: Pair }>({
  pair: async ({ member, server }, use) => {
    const [ada, ben] = await Promise.all([member({ displayName: 'Ada' }), member({ displayName: 'Ben' })]);
    const chatId = await addDirectChat(server, ada.id, ben.id);
    const stored = () =>
      readQuery<Message>(server.db.collection(`conversations/${chatId}/messages`).orderBy('createdAt'));
    await use({ ada, ben, chatId, path: `/chat/${chatId}`, stored });
  },
});

const box = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page: Page, text: string) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });
const tick = (page: Page, text: string, name: string) => bubble(page, text).getByRole('img', { name, exact: true });
const topOf = async (page: Page, text: string) => (await bubble(page, text).boundingBox())!.y;

async function say(page: Page, text: string) {
  await box(page).fill(text);
  await box(page).press('Enter');
}

async function holdMic(page: Page) {
  await button(page, 'Record a voice message').hover();
  await page.mouse.down();
}

async function openMenuOf(page: Page, text: string) {
  await bubble(page, text).getByRole('button', { name: 'Message actions' }).click();
}

/** Headless Chromium keeps every page visible, so this says what a locked phone would. */
const setVisibility = (page: Page, value: 'visible' | 'hidden') =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('check 6: typing shows within 2 s, and the tick goes to read once the message is viewed', async ({
  open,
  pair,
}) => {
  const [ada, ben] = await Promise.all([open(pair.ada, pair.path), open(pair.ben, pair.path)]);
  await ben.evaluate(`{ const now = Date.now; Date.now = () => now() - ${10 * MINUTE_MS}; }`);
  await expect(ben.getByText('Say hello')).toBeVisible();

  await box(ada).fill('Are you');
  await expect(ben.getByText('Ada is typing…')).toBeVisible({ timeout: 2000 });

  await setVisibility(ben, 'hidden');
  await say(ada, 'Are you safe?');
  await expect(tick(ada, 'Are you safe?', 'Delivered')).toBeVisible();
  await setVisibility(ben, 'visible');
  await expect(tick(ada, 'Are you safe?', 'Read')).toBeVisible();
  await expect(ben.getByText('Ada is typing…')).toBeHidden();

  // Enter that accepts an input method's candidate sends nothing.
  await box(ben).fill('避難');
  await box(ben).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await expect(box(ben)).toHaveValue('避難');
  await box(ben).press('Enter');
  await expect(tick(ben, '避難', 'Read')).toBeVisible();
  for (const page of [ada, ben]) expect(await topOf(page, '避難')).toBeGreaterThan(await topOf(page, 'Are you safe?'));
});

test('check 7: messages sent offline show as sending, survive a restart, and arrive once and in order', async ({
  open,
  pair,
  server,
}) => {
  await addMessage(server, pair.chatId, pair.ben.id, 'Where are you?');
  const ada = await open(pair.ada, pair.path);
  await expect
    .poll(async () => (await server.db.doc(`conversations/${pair.chatId}/receipts/${pair.ada.id}`).get()).get('read'))
    .toBeTruthy();

  await goOffline(ada);
  for (const text of ['one', 'two', 'three']) await say(ada, text);
  await box(ada).pressSequentially('A draft, still being typed at the restart', { delay: 20 });
  await expect(tick(ada, 'three', 'Sending')).toBeVisible();
  await ada.reload();
  await expect(ada.getByText('Offline — showing saved items')).toBeVisible();
  await expect(bubble(ada, 'Where are you?')).toBeVisible();
  await expect(tick(ada, 'one', 'Sending')).toBeVisible();
  await expect(box(ada)).toHaveValue(/^A draft/);

  await goOnline(ada);
  await expect(tick(ada, 'three', 'Sent')).toBeVisible();
  expect((await pair.stored()).map(({ text }) => text)).toEqual(['Where are you?', 'one', 'two', 'three']);
  await expect(bubble(await open(pair.ben, pair.path), 'three')).toBeVisible();
});

test('check 8: holding a refused microphone shows the settings link and records nothing', async ({ open, pair }) => {
  const ada = await open(pair.ada, pair.path, { permissions: [] });
  await holdMic(ada);
  await expect(button(ada, 'Open settings')).toBeVisible();
  await expect(ada.getByRole('timer')).toBeHidden();
  await ada.mouse.up();
  await button(ada, 'Open settings').click();
  await expect(ada.getByText('Allow the microphone in your browser')).toBeVisible();
  expect(await pair.stored()).toEqual([]);
});

test('check 11: someone who is blocked cannot message the blocker, and no longer sees their Chirps', async ({
  open,
  pair,
  server,
}) => {
  const text = `The lock gates are shut, says ${pair.ben.handle}`;
  await addFollow(server, pair.ada.id, pair.ben.id);
  await addChirp(server, { authorId: pair.ben.id, text, topics: ['weather'] });
  await expect.poll(async () => (await server.db.doc(`circles/${pair.ada.id}`).get()).get('following')).toHaveLength(1);
  const [ada, ben] = await Promise.all([open(pair.ada), open(pair.ben, `${pair.path}/info`)]);
  await ada.getByRole('tab', { name: 'Following' }).click();
  const chirp = ada.getByText(text).filter({ visible: true });
  await expect(chirp).toBeVisible();

  await button(ben, `Block @${pair.ada.handle}`).click();
  await button(ben, 'Block').click();
  await expect(chirp).toBeHidden();

  await ada.goto(pair.path);
  await expect(ada.getByText('You can’t message this account.')).toBeVisible();
  await expect(box(ada)).toBeHidden();
  await ada.getByRole('link', { name: 'Chat info' }).click();
  await ada.getByRole('link', { name: 'View profile' }).click();
  await expect(button(ada, 'More about this account')).toBeVisible();
  await expect(button(ada, 'Message')).toBeHidden();
});

test('a group is made, renamed and changed by its admin @chat', async ({ member, open, pair, server }) => {
  const [cy, di] = await Promise.all([member({ displayName: 'Cy' }), member({ displayName: 'Di' })]);
  for (const { id } of [pair.ben, cy, di]) await addFollow(server, pair.ada.id, id);
  await expect.poll(async () => (await server.db.doc(`circles/${pair.ada.id}`).get()).get('following')).toHaveLength(3);
  const [ada, ben] = await Promise.all([open(pair.ada, '/chats'), open(pair.ben, '/chats')]);
  await expect(ben.getByText('Start a conversation')).toBeVisible();

  await ada.getByRole('link', { name: 'New chat' }).click();
  for (const { handle } of [pair.ben, cy]) await ada.getByRole('checkbox', { name: handle }).click();
  await expect(button(ada, 'Create group')).toBeDisabled();
  await ada.getByRole('textbox', { name: 'Group name' }).fill('Weir crew');
  await button(ada, 'Create group').click();
  await say(ada, 'Before Di came');

  await expect(ben.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await ben.getByRole('link', { name: 'Ada in Weir crew: Before Di came' }).click();
  await expect(bubble(ben, 'Before Di came')).toBeVisible();
  await openMenuOf(ada, 'Before Di came');
  await button(ada, 'Who has read it').click();
  await expect(ada.getByTestId('person-row').filter({ hasText: pair.ben.handle })).toContainText('Read');
  await button(ada, 'Close').click();
  await expect(tick(ada, 'Before Di came', 'Sent')).toBeVisible();

  await ada.getByRole('link', { name: 'Group info' }).click();
  await button(ada, 'Rename group').click();
  await ada.getByRole('textbox', { name: 'Group name' }).fill('Lock crew');
  await button(ada, 'Save').click();
  await expect(ben.getByRole('heading', { name: 'Lock crew' })).toBeVisible();
  await button(ada, 'Add members').click();
  await ada.getByRole('checkbox', { name: di.handle }).click();
  await button(ada, 'Add 1 person').click();
  await button(ada, 'Remove Ben').click();
  await button(ada, 'Remove').click();
  await expect(ben.getByText('You’re not in this chat')).toBeVisible();

  const newcomer = await open(di, '/chats');
  await newcomer.getByTestId('chat-row').click();
  await expect(newcomer.getByText('Ada added you')).toBeVisible();
  await expect(newcomer.getByText('Before Di came')).toBeHidden();
});

test('a voice message and a photo open on the other device @chat', async ({ open, pair }) => {
  const [ada, ben] = await Promise.all([
    open(pair.ada, pair.path, { permissions: ['microphone'] }),
    open(pair.ben, pair.path),
  ]);
  await holdMic(ada);
  await expect(ada.getByText('Slide to cancel')).toBeVisible();
  await ada.mouse.move(150, 810, { steps: 3 });
  await expect(ada.getByText('Slide to cancel')).toBeHidden();
  await ada.mouse.up();

  await button(ada, 'Attach a photo or video').click();
  const [chooser] = await Promise.all([ada.waitForEvent('filechooser'), button(ada, 'Choose from library').click()]);
  await goOffline(ada);
  await chooser.setFiles(samplePath('photos/harbour.jpg'));
  await expect(ada.getByText('Uploads need a connection')).toBeVisible();
  await goOnline(ada);
  await expect(ada.getByText('Offline — showing saved items')).toBeHidden();
  await button(ada, 'Retry').click();
  await button(ben, 'Open photo').click();
  await expect(ben.getByRole('dialog').getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 900);
  await button(ben, 'Close').click();

  await holdMic(ada);
  await expect(ada.getByRole('timer')).toContainText(/^0:(0[2-9]|1)/);
  await ada.mouse.up();
  await button(ben, 'Play voice message').click();
  await expect(ben.getByRole('progressbar', { name: 'Played' })).not.toHaveAttribute('aria-valuenow', '0');
  expect(await pair.stored()).toMatchObject([
    { kind: 'image', status: 'sent' },
    { kind: 'voice', status: 'sent' },
  ]);
});

test('a long history pages back without a jump or a hole @chat', async ({ open, pair, server }) => {
  await withoutEmulatedTriggers(() => addBacklog(server, pair.chatId, pair.ada.id, [1, 120]));
  const ada = await open(pair.ada, pair.path);
  await expect(bubble(ada, 'Message 120')).toBeInViewport();

  // Scrolls up in steps, and notes any message that moves by more than the step.
  const { seen, jumps } = await ada.getByTestId('messages').evaluate(async (list) => {
    const scroller = [...list.querySelectorAll('div')].find((div) =>
      /auto|scroll/.test(getComputedStyle(div).overflowY),
    )!;
    const places = () =>
      new Map(
        [...list.querySelectorAll('[data-testid=message] [dir]')]
          .map((node) => [node.textContent, node.getBoundingClientRect().top] as const)
          .filter(([text, top]) => /^Message \d+$/.test(text) && top > 0 && top < innerHeight),
      );
    const found = { seen: new Set(places().keys()), jumps: [] as string[] };
    while (!found.seen.has('Message 1')) {
      const [before, step] = [places(), Math.min(200, scroller.scrollTop)];
      scroller.scrollTop -= step;
      for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
      for (const [text, top] of places()) {
        found.seen.add(text);
        const off = top - step - (before.get(text) ?? top - step);
        if (Math.abs(off) > 2) found.jumps.push(`${text} by ${off}`);
      }
    }
    return { seen: found.seen.size, jumps: found.jumps };
  });
  expect({ seen, jumps }).toEqual({ seen: 120, jumps: [] });

  await addMessage(server, pair.chatId, pair.ben.id, 'Leaving now');
  await button(ada, 'Go to 1 new').click();
  await expect(bubble(ada, 'Leaving now')).toBeInViewport();
});

test('a chat starts from a profile, takes a shared Chirp, and lets a message be deleted @chat', async ({
  member,
  open,
  server,
}) => {
  const [ada, ben] = await Promise.all([member({ displayName: 'Ada' }), member({ displayName: 'Ben' })]);
  const chirpId = await addChirp(server, { authorId: ben.id, text: 'Otters under the footbridge' });
  const [sender, recipient] = await Promise.all([open(ada, `/u/${ben.handle}`), open(ben, '/chats')]);
  await button(sender, 'Message').click();
  await say(sender, 'Wrong chat');
  await expect(recipient.getByTestId('chat-row')).toContainText('Wrong chat');
  await expect(tick(sender, 'Wrong chat', 'Delivered')).toBeVisible();

  await openMenuOf(sender, 'Wrong chat');
  await button(sender, 'Delete message').click();
  await button(sender, 'Delete').click();
  await expect(recipient.getByTestId('chat-row')).toContainText('Message deleted');

  await sender.goto(`/chirp/${chirpId}`);
  await sender.getByRole('button', { name: /^Share/ }).click();
  await button(sender, 'Share to chat').click();
  await sender.getByRole('checkbox', { name: ben.handle }).click();
  await sender.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await recipient.getByTestId('chat-row').click();
  await expect(recipient.getByTestId('chirp-preview')).toContainText('Otters under the footbridge');
});

test('the chat screens and sheets are accessible @a11y', async ({ open, pair, server }) => {
  const groupId = await addGroup(server, 'Weir crew', [pair.ada.id, pair.ben.id, 'moderator']);
  await addMessage(server, groupId, pair.ben.id, 'See #flood');
  await addMessage(server, groupId, pair.ada.id, 'Will do, @ben');
  const page = await open(pair.ada, `/chat/${groupId}`, { viewport: DESKTOP, permissions: ['microphone'] });
  await button(page, 'Record a voice message').press('Enter');
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await button(page, 'Send recording').press('Enter');
  await expect(button(page, 'Play voice message')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Group info' }).click();
  await expect(button(page, 'Remove Ben')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add members').click();
  await page.getByRole('searchbox').fill('maya');
  await page.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await expectAccessible(page);
});
