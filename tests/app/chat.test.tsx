import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, requestRecordingPermissionsAsync } from 'expo-audio';
import type { ReactElement } from 'react';

import { ChatInfoScreen, ChatScreen, ChatsScreen, NewChatScreen, ShareToChatSheet } from '@/components/chat/screens';
import { chat } from '@/lib/chat/feature';
import { aGroup, pretendGroup } from '@/tests/support/chatSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { anAccount } from '@/tests/support/samples';
import type { TestAppOptions } from '@/tests/support/testApp';

let server: ReturnType<typeof pretendGroup>;
let stop: () => void;

async function show(element: ReactElement, options: TestAppOptions = {}) {
  const media = { upload: jest.fn(), urlFor: jest.fn(), remove: jest.fn() };
  const shown = await renderScreen(element, { documents: server.documents, services: { media }, ...options });
  await act(async () => {
    stop = shown.store.dispatch(chat.watch!('viewer'));
    await jest.advanceTimersByTimeAsync(0);
  });
  return shown;
}

beforeEach(() => void (server = pretendGroup()));
afterEach(() => stop());

test('the list shows the last message and the unread count, and then its empty state', async () => {
  server.say(2);
  await show(<ChatsScreen />);
  expect(await screen.findByLabelText(/^Weir crew, [^,]+, Ada: Message 2, 2 unread$/)).toBeTruthy();
  await act(async () => server.change({ memberIds: [] }));
  expect(await screen.findByText('Start a conversation')).toBeTruthy();
});

test('a conversation sends tidied text and plays a voice message', async () => {
  server.say(1, { kind: 'voice', text: undefined, mediaKey: 'ada/chat/a1', durationSec: 65, waveform: '5'.repeat(32) });
  const getMessageUrls = () => ({ url: 'https://media.example/a1', thumbUrl: null, lastsMs: 1000 });
  await show(<ChatScreen chatId="crew" />, { calls: { getMessageUrls } });
  expect(await screen.findByText('1:05')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Play voice message'));
  expect(await screen.findByLabelText('Pause voice message')).toBeTruthy();
  expect(createAudioPlayer).toHaveBeenCalledWith({ uri: 'https://media.example/a1' }, expect.anything());

  fireEvent.changeText(screen.getByLabelText('Message'), '  On my way\n');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByLabelText('Sent')).toBeTruthy();
  expect(server.texts().at(-1)).toBe('On my way');
});

test('holding a refused microphone offers the settings', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await show(<ChatScreen chatId="crew" />);
  fireEvent(screen.getByLabelText('Record a voice message'), 'responderGrant', { nativeEvent: { pageX: 360 } });
  expect(await screen.findByText('Open settings')).toBeTruthy();
});

test('a link that names no chat says so', async () => {
  await show(<ChatScreen chatId="a/b" />);
  expect(screen.getByText('You’re not in this chat')).toBeTruthy();
});

test('group info offers changes only to the admin', async () => {
  await show(<ChatInfoScreen chatId="crew" />);
  expect(await screen.findByLabelText('Remove Ben')).toBeTruthy();
  await act(async () => server.change({ adminId: 'ada' }));
  expect([screen.queryByLabelText('Remove Ben'), screen.queryByText('Rename group')]).toEqual([null, null]);
  expect(screen.getByText('Leave group')).toBeTruthy();
});

test('choosing two people asks for a name and makes a group', async () => {
  const createGroup = jest.fn(({ conversationId }) => aGroup({ id: conversationId }));
  const account = anAccount('viewer', { circle: { ...anAccount().circle, following: ['ada', 'ben'] } });
  const { currentPath } = await show(<NewChatScreen />, { account, calls: { createGroup } });
  fireEvent.press(await screen.findByText('@ada'));
  fireEvent.press(screen.getByText('@ben'));
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Lock crew');
  fireEvent.press(screen.getByText('Create group'));
  await waitFor(() => expect(currentPath()).toMatch(/^\/chat\/\w{32}/));
  expect(createGroup.mock.calls).toMatchObject([[{ name: 'Lock crew', userIds: ['ada', 'ben'] }]]);
});

test('the share sheet sends to the chosen chat', async () => {
  await show(<ShareToChatSheet body={{ kind: 'chirpShare', sharedId: 'c1' }} onSent={jest.fn()} />);
  fireEvent.press(await screen.findByText('Weir crew'));
  fireEvent.press(screen.getByText('Send'));
  await waitFor(() =>
    expect(server.documents.createOnce.mock.lastCall?.[1]).toMatchObject({ conversationId: 'crew', sharedId: 'c1' }),
  );
});
